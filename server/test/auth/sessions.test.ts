import { describe, expect, it } from 'vitest';
import { createSession } from '../../src/modules/auth/sessions.service.js';
import { advanceClock } from '../support/clock.js';
import { createTestUser } from '../support/factories.js';
import { setUpTestServer } from '../support/setUp.js';
import { findTablesContaining } from '../support/tables.js';

const { api, db } = await setUpTestServer();

const DAY_S = 86_400;

describe('a bearer token', () => {
  it('is not stored in clear text', async () => {
    const { token } = await createTestUser(db);

    expect(await findTablesContaining(db, token)).toEqual([]);
  });

  it('expires after 90 days unused', async () => {
    const user = await createTestUser(db);
    advanceClock(90 * DAY_S + 60);

    const response = await api.get('/me').set(user.headers);

    expect(response.body).toMatchObject({ status: 401, code: 'unauthenticated' });
  });

  it('lasts another 90 days from each use', async () => {
    const user = await createTestUser(db);
    advanceClock(89 * DAY_S);
    await api.get('/me').set(user.headers).expect(200);
    advanceClock(89 * DAY_S);

    const response = await api.get('/me').set(user.headers);

    expect(response.status).toBe(200);
  });
});

describe('POST /auth/sign-out', () => {
  it('revokes the token', async () => {
    const user = await createTestUser(db);

    await api.post('/auth/sign-out').set(user.headers).expect(204);

    expect((await api.get('/me').set(user.headers)).status).toBe(401);
  });

  it("keeps the user's other tokens", async () => {
    const user = await createTestUser(db);
    const otherToken = await createSession(db, user.id);

    await api.post('/auth/sign-out').set(user.headers);

    expect((await api.get('/me').auth(otherToken, { type: 'bearer' })).status).toBe(200);
  });
});
