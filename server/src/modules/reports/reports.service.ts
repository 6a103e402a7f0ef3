import { ApiError } from '../../common/apiError.js';
import type { Dependencies } from '../../dependencies.js';
import { getApprovedCase } from '../cases/cases.service.js';
import { updateComment } from '../comments/comments.repository.js';
import { lockComment } from '../comments/comments.service.js';
import { runAsContributor } from '../users/userLock.js';
import {
  countCommentReports,
  hasCaseReport,
  hasCommentReport,
  insertCommentReport,
  upsertCaseReport,
} from './reports.repository.js';
import type { NewCaseReport } from './reports.schemas.js';

// A retry of a stored report is not counted.
const REPORT_LIMIT = { name: 'reports', maxCount: 30, windowS: 3600 };
const AUTO_HIDE_REPORT_COUNT = 3;

export async function reportComment(
  { db, rateLimiter }: Dependencies,
  reporterId: string,
  commentId: string,
  reason: string = '',
): Promise<void> {
  if (await hasCommentReport(db, commentId, reporterId)) return;

  await rateLimiter.consume(REPORT_LIMIT, reporterId);
  await runAsContributor(db, reporterId, async (transaction) => {
    const comment = await lockComment(transaction, commentId);
    if (comment.authorId === reporterId) {
      throw new ApiError('forbidden', `The caller is the author of comment ${commentId}`);
    }
    const isNew = await insertCommentReport(transaction, { commentId, reporterId, reason });
    if (!isNew || comment.hidden) return;

    const reportCount = await countCommentReports(transaction, commentId);
    await updateComment(transaction, commentId, {
      hidden: reportCount >= AUTO_HIDE_REPORT_COUNT,
      queuedAt: comment.queuedAt ?? new Date(),
    });
  });
}

export async function reportCase(
  { db, rateLimiter }: Dependencies,
  reporterId: string,
  caseId: string,
  { reason, note = '' }: NewCaseReport,
): Promise<void> {
  const report = { caseId, reporterId, reason, note };
  if (await hasCaseReport(db, report)) return;

  await rateLimiter.consume(REPORT_LIMIT, reporterId);
  await runAsContributor(db, reporterId, async (transaction) => {
    await getApprovedCase(transaction, caseId);
    await upsertCaseReport(transaction, report);
  });
}
