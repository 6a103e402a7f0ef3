import { ApiError } from '../../common/apiError.js';
import type { Database } from '../../db/database.js';
import type { User } from '../users/users.schemas.js';
import { findCase, isSavedOrFound } from './cases.repository.js';
import type { Case } from './cases.schemas.js';

/** Returns a case that `viewer` may read, or throws `case_not_found`. */
export async function getVisibleCase(
  db: Database,
  caseId: string,
  viewer: User | undefined,
): Promise<Case> {
  const caseRecord = await findCase(db, caseId);
  if (caseRecord && (await isVisibleTo(db, caseRecord, viewer))) return caseRecord;
  throw createCaseNotFoundError(caseId);
}

/** Returns an approved case, or throws `case_not_found`. */
export function getApprovedCase(db: Database, caseId: string): Promise<Case> {
  return getVisibleCase(db, caseId, undefined);
}

/**
 * Returns a case that the user may save or mark Found: an approved one, or an unpublished one that
 * is already in their lists, so that a queued action still succeeds after a takedown.
 */
export async function getCollectibleCase(db: Database, caseId: string, user: User): Promise<Case> {
  const caseRecord = await getVisibleCase(db, caseId, user);
  if (caseRecord.status === 'approved' || caseRecord.status === 'unpublished') return caseRecord;
  throw createCaseNotFoundError(caseId);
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
  return caseRecord.status === 'unpublished' && isSavedOrFound(db, caseRecord.id, viewer.id);
}
