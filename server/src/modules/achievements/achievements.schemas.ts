import { z } from 'zod';
import { nameSchema } from '../../common/namedSchemas.js';
import { timestampSchema } from '../../common/schemas.js';

const achievementMetricSchema = nameSchema(
  'AchievementMetric',
  z.enum(['found', 'submitted_approved', 'comments', 'trips']),
);

export const achievementSchema = nameSchema(
  'Achievement',
  z.object({
    code: z.string(),
    title: z.string(),
    description: z.string(),
    metric: achievementMetricSchema,
    threshold: z.int(),
    progress: z.int().describe('From 0 to threshold. It stays at threshold after the unlock.'),
    unlockedAt: timestampSchema.nullable(),
  }),
);

export type AchievementMetric = z.output<typeof achievementMetricSchema>;
export type Achievement = z.output<typeof achievementSchema>;
export type AchievementDefinition = Omit<Achievement, 'progress' | 'unlockedAt'>;
export type UserAchievement = Pick<Achievement, 'code' | 'progress' | 'unlockedAt'>;
