import { ApiError } from '../../common/apiError.js';
import type { Database } from '../../db/database.js';
import { recordAchievementProgress } from '../achievements/achievements.service.js';
import { findCaseForUpdate, updateCase, type StoredCase } from '../cases/cases.repository.js';
import type { Case } from '../cases/cases.schemas.js';
import { createCaseNotFoundError, getVisibleCase } from '../cases/cases.service.js';
import { findCaseReports } from '../reports/reports.repository.js';
import { findPossibleDuplicates } from '../submissions/duplicates.repository.js';
import { countSubmissions } from '../submissions/submissions.repository.js';
import { runWithUserLock } from '../users/userLock.js';
import { findUserForUpdate } from '../users/users.repository.js';
import { recordModerationAction } from './actionLog.repository.js';
import type { CaseDecision } from './caseDecisions.js';
import type { CaseReview } from './moderation.schemas.js';
import { findCaseForReview } from './queues.repository.js';
import { hasFlaggedWords } from './wordFilter.js';

export async function getCaseReview(db: Database, caseId: string): Promise<CaseReview> {
  const review = await findCaseForReview(db, caseId);
  if (!review) throw createCaseNotFoundError(caseId);
  const { title, story, accessNote, safetyNote, lat, lng } = review.case;
  return {
    ...review,
    isFlagged: [title, story, accessNote, safetyNote ?? ''].some(hasFlaggedWords),
    reports: await findCaseReports(db, caseId),
    duplicates: await findPossibleDuplicates(db, { title, lat, lng, excludeId: caseId }),
  };
}

/** Applies and records `decision`. Of two conflicting decisions, the second gets 409. */
export function decideCase(
  db: Database,
  moderatorId: string,
  caseId: string,
  decision: CaseDecision,
): Promise<Case> {
  return runWithUserLock(db, moderatorId, async (transaction, moderator) => {
    // The author is locked before the case, as in the author's own requests, to avoid a deadlock.
    const { authorId } = await getVisibleCase(transaction, caseId, moderator);
    const author = authorId ? await findUserForUpdate(transaction, authorId) : undefined;
    const stored = await lockExpectedCase(transaction, caseId, decision);

    const { type, reason, changes, apply } = decision;
    await apply?.(transaction, stored, moderator);
    // moderatedAt stops seeding from updating the case, which closing a report must not do.
    if (changes) await updateCase(transaction, caseId, { ...changes, moderatedAt: new Date() });
    await recordModerationAction(transaction, { type, reason, caseId, moderatorId });
    if (author) await recordApprovalProgress(transaction, author.id);
    return getVisibleCase(transaction, caseId, moderator);
  });
}

async function lockExpectedCase(
  transaction: Database,
  caseId: string,
  { expectedStatus, expectedRevision }: CaseDecision,
): Promise<StoredCase> {
  const stored = await findCaseForUpdate(transaction, caseId);
  if (!stored) throw createCaseNotFoundError(caseId);
  if (expectedStatus && stored.status !== expectedStatus) {
    throw new ApiError('already_decided', `status is ${stored.status}, expected ${expectedStatus}`);
  }
  if (expectedRevision !== undefined && stored.revision !== expectedRevision) {
    throw new ApiError(
      'case_changed',
      `revision is ${stored.revision}, expected ${expectedRevision}`,
    );
  }
  return stored;
}

async function recordApprovalProgress(transaction: Database, authorId: string): Promise<void> {
  const approvedCount = await countSubmissions(transaction, authorId, 'approved');
  await recordAchievementProgress(transaction, authorId, 'submitted_approved', approvedCount);
}
