import { deleteExpiredRateLimits } from './common/rateLimiter.js';
import type { Dependencies } from './dependencies.js';
import { deleteExpiredSessions } from './modules/auth/sessions.service.js';
import { deleteExpiredSignInCodes } from './modules/auth/signInCodes.repository.js';
import { deleteExpiredPhotos } from './modules/photos/photoCleanup.service.js';

/** Every instance runs these, so each must be safe to run concurrently with itself. */
const CLEANUP_JOBS: ((dependencies: Dependencies) => Promise<unknown>)[] = [
  ({ db }) => deleteExpiredRateLimits(db),
  ({ db }) => deleteExpiredSessions(db),
  ({ db }) => deleteExpiredSignInCodes(db),
  deleteExpiredPhotos,
];

/** Deletes expired data. A job that fails is logged and does not stop the others. */
export async function runCleanupJobs(dependencies: Dependencies): Promise<void> {
  for (const runJob of CLEANUP_JOBS) {
    try {
      await runJob(dependencies);
    } catch (error) {
      dependencies.logger.error({ err: error }, 'Cleanup job failed');
    }
  }
}
