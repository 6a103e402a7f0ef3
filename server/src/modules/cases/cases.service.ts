import { ApiError } from '../../common/apiError.js';
import type { Database } from '../../db/database.js';
import type { User } from '../users/users.schemas.js';
import { findCase } from './cases.repository.js';
import type { Case } from './cases.schemas.js';

/** Returns a case that `viewer` may read, or throws `case_not_found`. */
export async function getVisibleCase(
  db: Database,
  caseId: string,
  viewer: User | undefined,
): Promise<Case> {
  const caseRecord = await findCase(db, caseId);
  if (!caseRecord || !isVisibleTo(caseRecord, viewer)) throw createCaseNotFoundError(caseId);
  return caseRecord;
}

/** Returns an approved case, or throws `case_not_found`. */
export function getApprovedCase(db: Database, caseId: string): Promise<Case> {
  return getVisibleCase(db, caseId, undefined);
}

/** A hidden case gets the same error as a missing one, so that its existence stays private. */
export function createCaseNotFoundError(caseId: string): ApiError {
  return new ApiError('case_not_found', `No visible case has id ${caseId}`);
}

function isVisibleTo(caseRecord: Case, viewer: User | undefined): boolean {
  if (caseRecord.status === 'approved') return true;
  if (!viewer) return false;
  return viewer.role === 'moderator' || viewer.id === caseRecord.authorId;
}
