import { ApiError } from '../../common/apiError.js';
import type { Database } from '../../db/database.js';
import { updateComment } from '../comments/comments.repository.js';
import { lockComment } from '../comments/comments.service.js';
import { clearCommentReports } from '../reports/reports.repository.js';
import { runWithUserLock } from '../users/userLock.js';
import { recordModerationAction } from './actionLog.repository.js';

/** A decision stands until a new report puts the comment back in the queue. */
export function decideComment(
  db: Database,
  moderatorId: string,
  commentId: string,
  type: 'hide_comment' | 'keep_comment',
): Promise<void> {
  return runWithUserLock(db, moderatorId, async (transaction) => {
    const { moderatedAt, queuedAt, authorId } = await lockComment(transaction, commentId);
    if (moderatedAt && !queuedAt) {
      throw new ApiError('already_decided', `A moderator has already decided comment ${commentId}`);
    }
    await updateComment(transaction, commentId, {
      hidden: type === 'hide_comment',
      queuedAt: null,
      moderatedAt: new Date(),
    });
    await clearCommentReports(transaction, commentId);
    await recordModerationAction(transaction, { type, moderatorId, commentId, userId: authorId });
  });
}
