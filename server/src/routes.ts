import type { Route } from './http/defineRoute.js';
import { achievementRoutes } from './modules/achievements/achievements.routes.js';
import { caseRoutes } from './modules/cases/cases.routes.js';
import { healthRoutes } from './modules/health/health.routes.js';
import { userRoutes } from './modules/users/users.routes.js';

/** Every route, in matching order: a fixed path under /cases must precede `caseRoutes`. */
export const routes: Route[] = [
  ...healthRoutes,
  // Holds GET /cases/:id.
  ...caseRoutes,
  ...userRoutes,
  ...achievementRoutes,
];
