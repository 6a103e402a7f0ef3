import { ApiError } from '../../common/apiError.js';
import type { Database } from '../../db/database.js';
import type { User } from '../users/users.schemas.js';
import { findCase, isReferencedByUser } from './cases.repository.js';
import type { Case } from './cases.schemas.js';

/** Returns a case that `viewer` may read, or throws `case_not_found`. */
export async function getVisibleCase(
  db: Database,
  caseId: string,
  viewer: User | undefined,
): Promise<Case> {
  const caseRecord = await findCase(db, caseId);
  if (!caseRecord) throw createCaseNotFoundError(caseId);
  await assertCaseVisible(db, caseRecord, viewer);
  return caseRecord;
}

/** Returns an approved case, or throws `case_not_found`. */
export function getApprovedCase(db: Database, caseId: string): Promise<Case> {
  return getVisibleCase(db, caseId, undefined);
}

/** Returns a case that is or once was public, or throws `case_not_found`. */
export async function getEverApprovedCase(db: Database, caseId: string): Promise<Case> {
  const caseRecord = await findCase(db, caseId);
  if (caseRecord?.status === 'approved' || caseRecord?.status === 'unpublished') return caseRecord;
  throw createCaseNotFoundError(caseId);
}

export async function assertCaseVisible(
  db: Database,
  caseRecord: Case,
  viewer: User | undefined,
): Promise<void> {
  if (!(await isVisibleTo(db, caseRecord, viewer))) throw createCaseNotFoundError(caseRecord.id);
}

/** A hidden case gets the same error as a missing one, so that its existence stays private. */
export function createCaseNotFoundError(caseId: string): ApiError {
  return new ApiError('case_not_found', `No visible case has id ${caseId}`);
}

async function isVisibleTo(
  db: Database,
  caseRecord: Case,
  viewer: User | undefined,
): Promise<boolean> {
  if (caseRecord.status === 'approved') return true;
  if (!viewer) return false;
  if (viewer.role === 'moderator' || viewer.id === caseRecord.authorId) return true;
  return caseRecord.status === 'unpublished' && isReferencedByUser(db, caseRecord.id, viewer.id);
}
