import type { Page } from '../../common/pagination.js';
import type { Database } from '../../db/database.js';
import { findUserAchievements, upsertUserAchievements } from './achievements.repository.js';
import type { Achievement, AchievementMetric } from './achievements.schemas.js';
import { ACHIEVEMENT_DEFINITIONS } from './definitions.js';

/**
 * Sets the progress of every achievement of `metric` from the user's current `totalCount`.
 * Count and call inside the action's `runWithUserLock`, so that concurrent actions are all counted.
 */
export async function recordAchievementProgress(
  transaction: Database,
  userId: string,
  metric: AchievementMetric,
  totalCount: number,
): Promise<void> {
  const definitions = ACHIEVEMENT_DEFINITIONS.filter((definition) => definition.metric === metric);
  const achievements = definitions.map(({ code, threshold }) => ({
    code,
    progress: Math.min(totalCount, threshold),
    unlockedAt: totalCount >= threshold ? new Date() : null,
  }));
  await upsertUserAchievements(transaction, userId, achievements);
}

export async function listAchievements(db: Database, userId: string): Promise<Page<Achievement>> {
  const userAchievements = await findUserAchievements(db, userId);
  const items = ACHIEVEMENT_DEFINITIONS.map((definition) => {
    const stored = userAchievements.find(({ code }) => code === definition.code);
    return {
      ...definition,
      progress: stored?.progress ?? 0,
      unlockedAt: stored?.unlockedAt ?? null,
    };
  });
  return { items, nextCursor: null };
}
