import { ApiError } from '../../common/apiError.js';
import type { Database } from '../../db/database.js';
import { runWithUserLock } from '../users/userLock.js';
import { findUserForUpdate, updateUser } from '../users/users.repository.js';
import { recordModerationAction } from './actionLog.repository.js';

export function setSuspension(
  db: Database,
  moderatorId: string,
  userId: string,
  isSuspended: boolean,
): Promise<void> {
  return runWithUserLock(db, moderatorId, async (transaction) => {
    const user = await findUserForUpdate(transaction, userId);
    if (!user) throw new ApiError('user_not_found', `No user has id ${userId}`);
    if (isSuspended && user.role === 'moderator') {
      throw new ApiError('moderator_not_suspendable', `User ${userId} has the moderator role`);
    }
    if (user.isSuspended === isSuspended) {
      throw new ApiError('already_decided', `isSuspended is already ${isSuspended}`);
    }
    await updateUser(transaction, userId, { suspendedAt: isSuspended ? new Date() : null });
    const type = isSuspended ? 'suspend_user' : 'reinstate_user';
    await recordModerationAction(transaction, { type, moderatorId, userId });
  });
}
