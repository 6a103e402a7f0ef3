import { describe, expect, it } from 'vitest';
import type { TestUser } from '../support/community.js';
import { createTestCase, createTestUser, offsetNorth, TEST_POINT } from '../support/factories.js';
import { setUpTestServer } from '../support/setUp.js';

const { api, db } = await setUpTestServer();

async function findDuplicates(user: TestUser, query: object = {}) {
  const response = await api
    .get('/cases/duplicates')
    .query({ title: 'The Lantern at Mill Creek', ...TEST_POINT, ...query })
    .set(user.headers);
  return response.body.items;
}

describe('GET /cases/duplicates', () => {
  it.each([
    ["Devil's Cañon", 'DEVILS CANON!'],
    ["Devil's Tower", 'Devil’s Tower'],
    ['U.F.O. Watchtower', 'UFO watchtower'],
  ])('matches %s with %s', async (storedTitle, title) => {
    const { id } = await createTestCase(db, { title: storedTitle });

    const duplicates = await findDuplicates(await createTestUser(db), { title });

    expect(duplicates).toMatchObject([{ id }]);
  });

  it.each([
    [199, 1],
    [201, 0],
  ])('at %i m finds %i', async (distanceM, expectedCount) => {
    await createTestCase(db, offsetNorth(TEST_POINT, distanceM));

    expect(await findDuplicates(await createTestUser(db))).toHaveLength(expectedCount);
  });

  it('ignores another title on the same spot', async () => {
    await createTestCase(db, { title: 'Mothman Statue' });

    expect(await findDuplicates(await createTestUser(db))).toEqual([]);
  });

  it("includes the caller's pending case and not another user's", async () => {
    const user = await createTestUser(db);
    const otherUser = await createTestUser(db);
    const ownCase = await createTestCase(db, { status: 'pending', authorId: user.id });
    await createTestCase(db, { status: 'pending', authorId: otherUser.id });

    expect(await findDuplicates(user)).toMatchObject([{ id: ownCase.id }]);
  });

  it('leaves out excludeId', async () => {
    const { id } = await createTestCase(db);

    expect(await findDuplicates(await createTestUser(db), { excludeId: id })).toEqual([]);
  });
});
