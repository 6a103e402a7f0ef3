import { describe, expect, it } from 'vitest';
import { recordAchievementProgress } from '../../src/modules/achievements/achievements.service.js';
import { advanceClock } from '../support/clock.js';
import { createTestUser } from '../support/factories.js';
import { setUpTestServer } from '../support/setUp.js';

const { api, db } = await setUpTestServer();

async function getAchievementsByCode(user) {
  const response = await api.get('/me/achievements').set(user.headers).expect(200);
  return Object.fromEntries(response.body.items.map((item) => [item.code, item]));
}

describe('GET /me/achievements', () => {
  it('lists 14 locked achievements over four metrics for a new user', async () => {
    const user = await createTestUser(db);

    const achievements = Object.values(await getAchievementsByCode(user));

    expect(achievements).toMatchObject(Array(14).fill({ progress: 0, unlockedAt: null }));
    expect(new Set(achievements.map((item) => item.metric)).size).toBe(4);
  });
});

describe('recordAchievementProgress', () => {
  it('advances only the achievements of the metric', async () => {
    const user = await createTestUser(db);

    await recordAchievementProgress(db, user.id, 'trips', 3);

    expect(await getAchievementsByCode(user)).toMatchObject({
      first_trip: { progress: 1, unlockedAt: expect.any(String) },
      back_roads: { progress: 3, unlockedAt: null },
      first_found: { progress: 0, unlockedAt: null },
    });
  });

  it('lowers the progress of a locked achievement', async () => {
    const user = await createTestUser(db);
    await recordAchievementProgress(db, user.id, 'trips', 3);

    await recordAchievementProgress(db, user.id, 'trips', 2);

    expect((await getAchievementsByCode(user)).back_roads.progress).toBe(2);
  });

  it.each([0, 2])('leaves an unlock unchanged when totalCount becomes %i', async (totalCount) => {
    const user = await createTestUser(db);
    await recordAchievementProgress(db, user.id, 'trips', 1);
    const expectedAchievement = (await getAchievementsByCode(user)).first_trip;
    advanceClock(60);

    await recordAchievementProgress(db, user.id, 'trips', totalCount);

    expect((await getAchievementsByCode(user)).first_trip).toEqual(expectedAchievement);
  });
});
