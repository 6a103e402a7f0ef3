import { format } from 'node:util';
import { partition } from 'es-toolkit';
import fc from 'fast-check';
import { beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { createTestImage } from '../support/community.js';
import { setUpSharedServer } from '../support/setUp.js';
import { createRequestArbitrary } from './arbitraries.js';
import { createFixture } from './fixture.js';
import { findContractViolation, operations } from './openApiDocument.js';

const server = await setUpSharedServer();

const SEED = 1966;
const BATCHES = [
  { requestCount: 20, weights: { known: 1, allowed: 0, invalid: 0 } },
  { requestCount: 10, weights: { known: 1, allowed: 1, invalid: 0 } },
  { requestCount: 10, weights: { known: 4, allowed: 0, invalid: 1 } },
];
const JPEG = await createTestImage().jpeg().toBuffer();

function generateRequests(operation, { owner, freeUser, suspendedUser, knownValues }) {
  const headers = fc.oneof(
    { weight: 4, arbitrary: fc.constant(owner.headers) },
    { weight: 1, arbitrary: fc.constantFrom(freeUser.headers, suspendedUser.headers, {}) },
  );
  const fileLength = fc.oneof(fc.constant(JPEG.length), fc.nat(JPEG.length));

  return BATCHES.flatMap(({ requestCount, weights }) => {
    const input = createRequestArbitrary(operation, { knownValues, weights });
    return fc.sample(fc.record({ headers, input, fileLength }), {
      seed: SEED,
      numRuns: requestCount,
    });
  });
}

function sendRequest({ method, path, requestBody }, { headers, input, fileLength }) {
  // An empty segment would address another operation.
  const segment = format('%s', input.pathParameter) || ' ';
  const url = path.replace(/\{\w+\}/, encodeURIComponent(segment));
  const request = server.api[method](url).set(headers).query(input.query);
  return requestBody?.content['multipart/form-data']
    ? request.attach('photo', JPEG.subarray(0, fileLength), 'photo.jpg')
    : request.type('json').send(JSON.stringify(input.body));
}

const [reads, writes] = partition(operations, ({ method }) => method === 'get');

// The reads can share one fixture, which takes longer to create than an operation takes to test.
describe.each([
  ['read', reads, beforeAll],
  ['write', writes, beforeEach],
])('the %s operation', (_kind, operationsOfKind, registerSetUp) => {
  let fixture;

  registerSetUp(async () => {
    await server.reset();
    fixture = await createFixture(server);
  });

  it.each(operationsOfKind)('$operationId answers as openapi.json declares', async (operation) => {
    let successCount = 0;

    for (const request of generateRequests(operation, fixture)) {
      const response = await sendRequest(operation, request);

      const description = JSON.stringify(request.input);
      expect(response.status, description).toBeLessThan(500);
      expect(findContractViolation(operation, response), description).toBeUndefined();
      if (response.ok) successCount += 1;
    }
    expect(successCount, 'successCount, given the known values of createFixture').toBeGreaterThan(
      0,
    );
  });
});
