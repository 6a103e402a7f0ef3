import type { Database } from '../../db/database.js';
import type { UserAchievement } from './achievements.schemas.js';

export function findUserAchievements(db: Database, userId: string): Promise<UserAchievement[]> {
  return db
    .selectFrom('userAchievements')
    .select(['code', 'progress', 'unlockedAt'])
    .where('userId', '=', userId)
    .execute();
}

/** Leaves unlocked rows unchanged, so that an unlock is never taken back. */
export async function upsertUserAchievements(
  db: Database,
  userId: string,
  achievements: UserAchievement[],
): Promise<void> {
  await db
    .insertInto('userAchievements')
    .values(achievements.map((achievement) => ({ ...achievement, userId })))
    .onConflict((conflict) =>
      conflict
        .columns(['userId', 'code'])
        .doUpdateSet((eb) => ({
          progress: eb.ref('excluded.progress'),
          unlockedAt: eb.ref('excluded.unlockedAt'),
        }))
        .where('userAchievements.unlockedAt', 'is', null),
    )
    .execute();
}
