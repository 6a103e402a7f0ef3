import { format } from 'node:util';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { createTestImage } from '../support/community.js';
import { setUpTestServer } from '../support/setUp.js';
import { createRequestArbitrary } from './arbitraries.js';
import { createFixture } from './fixture.js';
import { findContractViolation, operations } from './openApiDocument.js';

const server = await setUpTestServer();

const SEED = 1966;
const REQUESTS_PER_WEIGHTING = 20;
const WEIGHTINGS = [
  { known: 1, allowed: 0, invalid: 0 },
  { known: 1, allowed: 1, invalid: 0 },
  { known: 4, allowed: 0, invalid: 1 },
];
const JPEG = await createTestImage().jpeg().toBuffer();

function generateRequests(operation, { owner, freeUser, suspendedUser, knownValues }) {
  const headers = fc.oneof(
    { weight: 4, arbitrary: fc.constant(owner.headers) },
    { weight: 1, arbitrary: fc.constantFrom(freeUser.headers, suspendedUser.headers, {}) },
  );
  const fileLength = fc.oneof(fc.constant(JPEG.length), fc.nat(JPEG.length));

  return WEIGHTINGS.flatMap((weights) => {
    const input = createRequestArbitrary(operation, { knownValues, weights });
    return fc.sample(fc.record({ headers, input, fileLength }), {
      seed: SEED,
      numRuns: REQUESTS_PER_WEIGHTING,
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

it.each(operations)(
  '$operationId answers generated requests as openapi.json declares',
  async (operation) => {
    const requests = generateRequests(operation, await createFixture(server));
    let successCount = 0;

    for (const request of requests) {
      const response = await sendRequest(operation, request);

      const description = JSON.stringify(request.input);
      expect(response.status, description).toBeLessThan(500);
      expect(findContractViolation(operation, response), description).toBeUndefined();
      if (response.ok) successCount += 1;
    }
    expect(successCount).toBeGreaterThan(0);
  },
);
