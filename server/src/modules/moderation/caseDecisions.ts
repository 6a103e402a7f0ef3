import { ApiError } from '../../common/apiError.js';
import type { Database } from '../../db/database.js';
import type { CaseStatus, ModerationActionType } from '../../db/tables.js';
import type { CaseChanges, StoredCase } from '../cases/cases.repository.js';
import { deleteCaseReports } from '../reports/reports.repository.js';
import { updateCaseFromForm } from '../submissions/caseForm.service.js';
import type { User } from '../users/users.schemas.js';
import type { Approval, CaseEdit, Rejection } from './moderation.schemas.js';

/** What a moderator does to a case, and the state that the case must be in. */
export interface CaseDecision {
  type: ModerationActionType;
  expectedStatus?: CaseStatus;
  expectedRevision?: number;
  reason?: string;
  changes?: CaseChanges;
  /** Further writes, in the same transaction. */
  apply?: (transaction: Database, stored: StoredCase, moderator: User) => Promise<unknown>;
}

export function createApproval({ verification, revision }: Approval): CaseDecision {
  return {
    type: 'approve_case',
    expectedStatus: 'pending',
    expectedRevision: revision,
    changes: { status: 'approved', verification },
  };
}

export function createRejection({ reason, revision }: Rejection): CaseDecision {
  return {
    type: 'reject_case',
    expectedStatus: 'pending',
    expectedRevision: revision,
    reason,
    changes: { status: 'rejected', rejectReason: reason },
  };
}

export function createEdit({ verification, revision, ...form }: CaseEdit): CaseDecision {
  return {
    type: 'edit_case',
    expectedRevision: revision,
    changes: { verification },
    apply: (transaction, stored, moderator) =>
      updateCaseFromForm(transaction, stored, form, moderator.id),
  };
}

export function createAccessCheck(): CaseDecision {
  return { type: 'check_access', changes: { accessCheckedAt: new Date() } };
}

export function createUnpublication(): CaseDecision {
  return {
    type: 'unpublish_case',
    expectedStatus: 'approved',
    changes: { status: 'unpublished' },
    apply: (transaction, stored) => deleteCaseReports(transaction, stored.id),
  };
}

export function createRepublication(): CaseDecision {
  return { type: 'republish_case', expectedStatus: 'unpublished', changes: { status: 'approved' } };
}

/** Closes only `reportIds`, so that a report made during the review stays in the queue. */
export function createReportClosure({ reportIds }: { reportIds: string[] }): CaseDecision {
  return {
    type: 'close_reports',
    apply: async (transaction, stored) => {
      const closedCount = await deleteCaseReports(transaction, stored.id, reportIds);
      if (closedCount === 0) throw new ApiError('already_decided', 'None of reportIds is open');
    },
  };
}
