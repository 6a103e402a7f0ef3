import { randomUUID } from 'node:crypto';
import { ApiError } from '../../common/apiError.js';
import type { TimeCursor } from '../../common/pagination.js';
import type { Database } from '../../db/database.js';
import type { Dependencies } from '../../dependencies.js';
import { recordAchievementProgress } from '../achievements/achievements.service.js';
import { getApprovedCase, getVisibleCase } from '../cases/cases.service.js';
import { hasFlaggedWords } from '../moderation/wordFilter.js';
import { runAsContributor, runWithUserLock } from '../users/userLock.js';
import type { User } from '../users/users.schemas.js';
import {
  countCommentsByAuthor,
  deleteComment,
  findComment,
  findCommentForUpdate,
  findVisibleComments,
  insertComment,
  type StoredComment,
} from './comments.repository.js';
import type { Comment, CommentPage, NewComment } from './comments.schemas.js';

const COMMENT_LIMIT = { name: 'comments', maxCount: 30, windowS: 3600 };

export async function listComments(
  db: Database,
  caseId: string,
  viewer: User | undefined,
  cursor: TimeCursor | undefined,
): Promise<CommentPage> {
  await getVisibleCase(db, caseId, viewer);
  return findVisibleComments(db, caseId, viewer?.id, cursor);
}

export async function postComment(
  { db, rateLimiter }: Dependencies,
  authorId: string,
  caseId: string,
  { id = randomUUID(), text }: NewComment,
): Promise<Comment> {
  // A retry uses none of the limit, and succeeds whatever has changed since the first request.
  const storedComment = await findComment(db, id);
  if (storedComment?.authorId === authorId && storedComment.caseId === caseId) return storedComment;

  await rateLimiter.consume(COMMENT_LIMIT, authorId);
  const queuedAt = hasFlaggedWords(text) ? new Date() : null;
  return runAsContributor(db, authorId, async (transaction) => {
    await getApprovedCase(transaction, caseId);
    await insertComment(transaction, { id, caseId, authorId, text, queuedAt });
    const comment = await findComment(transaction, id);
    if (comment?.authorId !== authorId || comment.caseId !== caseId) {
      throw new ApiError('id_conflict', `Another comment has id ${id}`);
    }
    await recordCommentProgress(transaction, authorId);
    return comment;
  });
}

/** Succeeds when the comment is already gone, so that a retry does too. */
export function deleteOwnComment(db: Database, userId: string, commentId: string): Promise<void> {
  return runWithUserLock(db, userId, async (transaction) => {
    await deleteComment(transaction, commentId, userId);
    if (await findComment(transaction, commentId)) throw createCommentNotFoundError(commentId);
    await recordCommentProgress(transaction, userId);
  });
}

export async function lockComment(
  transaction: Database,
  commentId: string,
): Promise<StoredComment> {
  const comment = await findCommentForUpdate(transaction, commentId);
  if (!comment) throw createCommentNotFoundError(commentId);
  return comment;
}

async function recordCommentProgress(transaction: Database, userId: string): Promise<void> {
  const commentCount = await countCommentsByAuthor(transaction, userId);
  await recordAchievementProgress(transaction, userId, 'comments', commentCount);
}

function createCommentNotFoundError(commentId: string): ApiError {
  return new ApiError('comment_not_found', `No accessible comment has id ${commentId}`);
}
