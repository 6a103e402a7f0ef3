import { describe, expect, it } from 'vitest';
import {
  createTestCase,
  createTestCases,
  createTestUser,
  TEST_POINT,
} from '../support/factories.js';
import { setUpTestServer } from '../support/setUp.js';
import { findTablesContaining } from '../support/tables.js';

const { api, db } = await setUpTestServer();

describe('GET /me', () => {
  it.each([
    { premiumExpiresAt: null, isPremium: false },
    { premiumExpiresAt: '2020-01-01T00:00:00.000Z', isPremium: false },
    { premiumExpiresAt: '2099-01-01T00:00:00.000Z', isPremium: true },
  ])(
    'derives isPremium $isPremium from premiumExpiresAt $premiumExpiresAt',
    async (expectedFields) => {
      const user = await createTestUser(db, { premiumExpiresAt: expectedFields.premiumExpiresAt });

      const response = await api.get('/me').set(user.headers);

      expect(response.body).toMatchObject(expectedFields);
    },
  );

  it('reports a suspension', async () => {
    const user = await createTestUser(db, { suspendedAt: new Date() });

    const response = await api.get('/me').set(user.headers);

    expect(response.body.isSuspended).toBe(true);
  });
});

describe('PATCH /me', () => {
  it.each([
    ['  Night Driver ', 'Night Driver'],
    ['<b>O\'Neil & "Co"</b>', '<b>O\'Neil & "Co"</b>'],
    ['👻'.repeat(30), '👻'.repeat(30)],
  ])('stores displayName %j as %j', async (displayName, expectedName) => {
    const user = await createTestUser(db);

    await api.patch('/me').set(user.headers).send({ displayName }).expect(200);

    expect((await api.get('/me').set(user.headers)).body.displayName).toBe(expectedName);
  });

  it.each([' x ', '👻', 'x'.repeat(31), 'a\0b', 'ab\ud83d'])(
    'rejects displayName %j',
    async (displayName) => {
      const user = await createTestUser(db);

      const response = await api.patch('/me').set(user.headers).send({ displayName });

      expect(response.body).toMatchObject({ status: 400, fieldErrors: [{ field: 'displayName' }] });
    },
  );

  it('ignores role, isPremium and premiumExpiresAt', async () => {
    const user = await createTestUser(db);
    const body = {
      displayName: 'Night Driver',
      role: 'moderator',
      isPremium: true,
      premiumExpiresAt: '2099-01-01T00:00:00Z',
    };

    const response = await api.patch('/me').set(user.headers).send(body);

    expect(response.body).toMatchObject({ role: 'user', isPremium: false, premiumExpiresAt: null });
  });
});

describe('DELETE /me', () => {
  it('leaves no row that names the user', async () => {
    const user = await createTestUser(db, { displayName: 'Night Driver' });
    const { id: caseId } = await createTestCase(db, { authorId: user.id });
    const mark = { caseId, foundLat: TEST_POINT.lat, foundLng: TEST_POINT.lng };
    await api.post('/auth/request-code').send({ email: user.email }).expect(204);
    await api.post('/saves').set(user.headers).send({ caseId }).expect(200);
    await api.post('/found').set(user.headers).send(mark).expect(200);

    await api.delete('/me').set(user.headers).expect(204);

    for (const text of [user.id, user.email, user.displayName]) {
      expect(await findTablesContaining(db, text)).toEqual([]);
    }
  });

  it('credits an approved case to "former member"', async () => {
    const user = await createTestUser(db);
    const { id } = await createTestCase(db, { authorId: user.id });

    await api.delete('/me').set(user.headers);

    expect((await api.get(`/cases/${id}`)).body).toMatchObject({
      credit: 'former member',
      authorId: null,
    });
  });

  it('deletes the pending and rejected cases of that user only', async () => {
    const user = await createTestUser(db);
    const otherUser = await createTestUser(db);
    await createTestCases(db, [
      { authorId: user.id, status: 'pending' },
      { authorId: user.id, status: 'rejected' },
      { authorId: otherUser.id, status: 'pending' },
    ]);

    await api.delete('/me').set(user.headers);

    expect(await db.selectFrom('cases').select('authorId').execute()).toEqual([
      { authorId: otherUser.id },
    ]);
  });
});
