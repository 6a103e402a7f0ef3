import { randomUUID } from 'node:crypto';
import { ApiError } from '../../common/apiError.js';
import type { TimeCursor } from '../../common/pagination.js';
import type { Database } from '../../db/database.js';
import {
  deleteCase,
  findCaseForUpdate,
  updateCase,
  type StoredCase,
} from '../cases/cases.repository.js';
import type { Case } from '../cases/cases.schemas.js';
import { createCaseNotFoundError, getVisibleCase } from '../cases/cases.service.js';
import { runAsContributor, runWithUserLock } from '../users/userLock.js';
import { createCaseFromForm, updateCaseFromForm } from './caseForm.service.js';
import { countSubmissions, findSubmissions } from './submissions.repository.js';
import {
  MAX_PENDING_COUNT,
  type CaseForm,
  type NewSubmission,
  type SubmissionPage,
} from './submissions.schemas.js';

export async function listSubmissions(
  db: Database,
  userId: string,
  cursor: TimeCursor | undefined,
): Promise<SubmissionPage> {
  return {
    ...(await findSubmissions(db, userId, cursor)),
    pendingCount: await countSubmissions(db, userId, 'pending'),
    maxPendingCount: MAX_PENDING_COUNT,
  };
}

export function submitCase(
  db: Database,
  authorId: string,
  { id = randomUUID(), ...form }: NewSubmission,
): Promise<Case> {
  return runAsContributor(db, authorId, async (transaction, author) => {
    const stored = await findCaseForUpdate(transaction, id);
    if (stored?.authorId !== authorId) {
      await assertBelowPendingLimit(transaction, authorId);
      await createCaseFromForm(transaction, form, authorId, { id, authorId, source: 'submitted' });
    } else if (stored.status === 'pending') {
      // After a lost reply, the author may have edited the form before sending it again.
      await applyAuthorEdit(transaction, stored, form, authorId);
    }
    return getVisibleCase(transaction, id, author);
  });
}

/** Edits a pending case, or edits a rejected one and puts it at the end of the queue. */
export function editSubmission(
  db: Database,
  authorId: string,
  caseId: string,
  form: CaseForm,
): Promise<Case> {
  return runAsContributor(db, authorId, async (transaction, author) => {
    const stored = await findCaseForUpdate(transaction, caseId);
    if (!stored) throw createCaseNotFoundError(caseId);
    assertEditableBy(stored, authorId);
    await applyAuthorEdit(transaction, stored, form, authorId);
    if (stored.status === 'rejected') {
      await assertBelowPendingLimit(transaction, authorId);
      await updateCase(transaction, caseId, {
        status: 'pending',
        rejectReason: null,
        createdAt: new Date(),
      });
    }
    return getVisibleCase(transaction, caseId, author);
  });
}

/** Succeeds when the case is already gone, so that a retry does too. */
export function withdrawSubmission(db: Database, authorId: string, caseId: string): Promise<void> {
  return runWithUserLock(db, authorId, async (transaction) => {
    const stored = await findCaseForUpdate(transaction, caseId);
    if (!stored) return;
    assertEditableBy(stored, authorId);
    await deleteCase(transaction, caseId);
  });
}

/** A moderator's verification and access check do not carry over to the author's new text. */
async function applyAuthorEdit(
  transaction: Database,
  stored: StoredCase,
  form: CaseForm,
  authorId: string,
): Promise<void> {
  await updateCaseFromForm(transaction, stored, form, authorId);
  await updateCase(transaction, stored.id, { verification: 'unverified', accessCheckedAt: null });
}

function assertEditableBy({ id, authorId, status }: StoredCase, userId: string): void {
  if (authorId !== userId) throw createCaseNotFoundError(id);
  if (status !== 'pending' && status !== 'rejected') {
    throw new ApiError('already_decided', `Case ${id} has status ${status}`);
  }
}

async function assertBelowPendingLimit(transaction: Database, authorId: string): Promise<void> {
  if ((await countSubmissions(transaction, authorId, 'pending')) >= MAX_PENDING_COUNT) {
    throw new ApiError(
      'pending_limit_reached',
      `A user may have at most ${MAX_PENDING_COUNT} pending cases`,
    );
  }
}
