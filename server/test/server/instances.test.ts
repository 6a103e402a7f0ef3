import { countBy, range } from 'es-toolkit';
import { beforeEach, describe, expect, it } from 'vitest';
import { countRows } from '../../src/common/countRows.js';
import { advanceClock } from '../support/clock.js';
import {
  buildCaseForm,
  createTestComment,
  createTestImage,
  postPhoto,
} from '../support/community.js';
import {
  createTestCase,
  createTestCases,
  createTestUser,
  TEST_POINT,
} from '../support/factories.js';
import { setUpTestServer, startExtraServer } from '../support/setUp.js';
import { createStopIds, createTestTrip } from '../support/tripFactories.js';

const server = await setUpTestServer();
const { db } = server;

let apis;
let user;

beforeEach(async () => {
  apis = [server.api, (await startExtraServer(server.databaseUrl)).api];
  user = await createTestUser(db);
});

/** Sends the requests at once, alternating instances, and counts them by error code or "ok". */
async function countOutcomes(requestCount, sendRequest) {
  const responses = await Promise.all(
    range(requestCount).map((index) => sendRequest(apis[index % 2], index)),
  );
  return countBy(responses, (response) => (response.ok ? 'ok' : response.body.code));
}

function createUsers(userCount, overrides) {
  return Promise.all(range(userCount).map(() => createTestUser(db, overrides)));
}

async function requestCredentials() {
  await server.api.post('/auth/request-code').send({ email: user.email });
  return { email: user.email, code: server.findLastMail(user.email).code };
}

describe('two instances on one database', () => {
  it('accept 5 pending cases from a user', async () => {
    const outcomes = await countOutcomes(20, (api) =>
      api.post('/cases').set(user.headers).send(buildCaseForm()),
    );

    expect(outcomes).toEqual({ ok: 5, pending_limit_reached: 15 });
  });

  it('accept one trip from a free user', async () => {
    const outcomes = await countOutcomes(10, (api) =>
      api.post('/trips').set(user.headers).send({ name: 'Loop' }),
    );

    expect(outcomes).toEqual({ ok: 1, free_trip_limit: 9 });
  });

  it('accept one addition to the 4-stop trip of a free user', async () => {
    const stopIds = await createStopIds(db, 4);
    const addedIds = await createStopIds(db, 6);
    const { owner, path } = await createTestTrip(server, { stopIds });

    const outcomes = await countOutcomes(6, (api, index) =>
      api
        .patch(path)
        .set(owner.headers)
        .send({ version: 1, stopIds: [...stopIds, addedIds[index]] }),
    );

    expect(outcomes).toEqual({ ok: 1, stale_version: 5 });
  });

  it('accept 30 comments an hour from a user', async () => {
    const { id } = await createTestCase(db);

    const outcomes = await countOutcomes(34, (api) =>
      api.post(`/cases/${id}/comments`).set(user.headers).send({ text: 'Boo' }),
    );

    expect(outcomes).toEqual({ ok: 30, rate_limited: 4 });
  });

  it('accept 30 reports an hour from a user', async () => {
    const cases = await createTestCases(db, Array(34).fill({}));

    const outcomes = await countOutcomes(34, (api, index) =>
      api.post(`/cases/${cases[index].id}/report`).set(user.headers).send({ reason: 'other' }),
    );

    expect(outcomes).toEqual({ ok: 30, rate_limited: 4 });
  });

  it('accept 60 photos an hour from a user', async () => {
    const content = await createTestImage().jpeg().toBuffer();

    const outcomes = await countOutcomes(64, (api) => postPhoto(api, user, content));

    expect(outcomes).toEqual({ ok: 60, rate_limited: 4 });
  });

  it('calculate 120 routes a minute for a user', async () => {
    const body = { points: [TEST_POINT, TEST_POINT] };

    const outcomes = await countOutcomes(124, (api) =>
      api.post('/route').set(user.headers).send(body),
    );

    expect(outcomes).toEqual({ ok: 120, rate_limited: 4 });
  });

  it('send one code a minute to an email address', async () => {
    const outcomes = await countOutcomes(4, (api) =>
      api.post('/auth/request-code').send({ email: user.email }),
    );

    expect(outcomes).toEqual({ ok: 1, rate_limited: 3 });
  });

  it('send 10 codes a day to an email address', async () => {
    const statuses = [];

    for (const index of range(11)) {
      const response = await apis[index % 2].post('/auth/request-code').send({ email: user.email });
      statuses.push(response.status);
      advanceClock(61);
    }

    expect(statuses).toEqual([...Array(10).fill(204), 429]);
  });

  it('send 100 codes an hour for an IP address', async () => {
    const outcomes = await countOutcomes(104, (api, index) =>
      api.post('/auth/request-code').send({ email: `driver${index}@lorepike.test` }),
    );

    expect(outcomes).toEqual({ ok: 100, rate_limited: 4 });
  });

  it('accept a code once', async () => {
    const credentials = await requestCredentials();

    const outcomes = await countOutcomes(4, (api) => api.post('/auth/verify').send(credentials));

    expect(outcomes).toEqual({ ok: 1, invalid_code: 3 });
  });

  it('reject a code after 5 wrong attempts between them', async () => {
    const credentials = await requestCredentials();
    const code = credentials.code === '000000' ? '000001' : '000000';
    await countOutcomes(5, (api) => api.post('/auth/verify').send({ ...credentials, code }));

    const outcomes = await countOutcomes(2, (api) => api.post('/auth/verify').send(credentials));

    expect(outcomes).toEqual({ invalid_code: 2 });
  });

  it('give Premium to one of the accounts that send a receipt', async () => {
    const users = await createUsers(8);
    const receipt = 'fake:store-1:2099-01-01T00:00:00Z';

    await countOutcomes(8, (api, index) =>
      api.post('/premium/receipts').set(users[index].headers).send({ receipt, intent: 'claim' }),
    );

    expect(await countRows(db.selectFrom('users').where('premiumExpiresAt', 'is not', null))).toBe(
      1,
    );
  });

  it('accept one decision on a case', async () => {
    const moderators = await createUsers(4, { role: 'moderator' });
    const { id } = await createTestCase(db, { status: 'pending', authorId: user.id });

    const outcomes = await countOutcomes(4, (api, index) =>
      api.post(`/moderation/cases/${id}/approve`).set(moderators[index].headers),
    );

    expect(outcomes).toEqual({ ok: 1, already_decided: 3 });
  });

  it('hide a comment at the third report', async () => {
    const reporters = await createUsers(3);
    const { id, caseId } = await createTestComment(db);

    await countOutcomes(3, (api, index) =>
      api.post(`/comments/${id}/report`).set(reporters[index].headers),
    );

    expect((await server.api.get(`/cases/${caseId}/comments`)).body.items).toEqual([]);
  });
});
