import { createPageSchema } from '../../common/pagination.js';
import { defineRoute } from '../../http/defineRoute.js';
import { achievementSchema } from './achievements.schemas.js';
import { listAchievements } from './achievements.service.js';

export const achievementRoutes = [
  defineRoute({
    operationId: 'listAchievements',
    summary: "List every achievement with the user's progress",
    method: 'get',
    path: '/me/achievements',
    access: 'user',
    response: createPageSchema(achievementSchema),
    handler: ({ user }, { db }) => listAchievements(db, user.id),
  }),
];
