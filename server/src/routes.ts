import type { Route } from './http/defineRoute.js';
import { achievementRoutes } from './modules/achievements/achievements.routes.js';
import { authRoutes } from './modules/auth/auth.routes.js';
import { blockRoutes } from './modules/blocks/blocks.routes.js';
import { caseRoutes } from './modules/cases/cases.routes.js';
import { commentRoutes } from './modules/comments/comments.routes.js';
import { discoveryRoutes } from './modules/discovery/discovery.routes.js';
import { downloadRoutes } from './modules/downloads/downloads.routes.js';
import { draftRoutes } from './modules/drafts/drafts.routes.js';
import { foundRoutes } from './modules/found/found.routes.js';
import { healthRoutes } from './modules/health/health.routes.js';
import { caseModerationRoutes } from './modules/moderation/caseModeration.routes.js';
import { moderationRoutes } from './modules/moderation/moderation.routes.js';
import { photoRoutes } from './modules/photos/photos.routes.js';
import { premiumRoutes } from './modules/premium/premium.routes.js';
import { reportRoutes } from './modules/reports/reports.routes.js';
import { routingRoutes } from './modules/routing/routing.routes.js';
import { saveRoutes } from './modules/saves/saves.routes.js';
import { searchRoutes } from './modules/search/search.routes.js';
import { submissionRoutes } from './modules/submissions/submissions.routes.js';
import { tripRoutes } from './modules/trips/trips.routes.js';
import { userRoutes } from './modules/users/users.routes.js';

/** Every route, in matching order: a fixed path under /cases must precede `caseRoutes`. */
export const routes: Route[] = [
  ...healthRoutes,
  ...discoveryRoutes,
  ...searchRoutes,
  ...submissionRoutes,
  ...caseRoutes,
  ...authRoutes,
  ...userRoutes,
  ...saveRoutes,
  ...foundRoutes,
  ...achievementRoutes,
  ...photoRoutes,
  ...commentRoutes,
  ...blockRoutes,
  ...reportRoutes,
  ...draftRoutes,
  ...moderationRoutes,
  ...caseModerationRoutes,
  ...routingRoutes,
  ...tripRoutes,
  ...premiumRoutes,
  ...downloadRoutes,
];
