import { uniq } from 'es-toolkit/array';

import type { Case, CaseSummary } from '@/models/case';
import type { KeyValueStorage } from '@/models/dependencies';
import { isFullCase } from '@/utils/case';

import { createRecordTable, USER_KEY_PREFIX } from './records';

export const VIEWED_CASE_LIMIT = 100;

// Viewed cases can include the user's own pending ones, so sign-out releases them.
const VIEWED_OWNER = `${USER_KEY_PREFIX}viewed`;

/**
 * The phone's one copy of each case. A case stays, without expiry, for as long as an owner
 * (the viewed list, the library, the trips or a download) references it.
 */
export interface CaseCache {
  /** Returns a summary when the full case has never loaded. */
  getCase: (caseId: string) => Case | CaseSummary | undefined;
  /** A summary updates a full case and keeps its other fields. */
  putCase: (caseRecord: Case | CaseSummary) => void;
  /** Marks a cached case as one that the server no longer lists. */
  markUnlisted: (caseId: string) => void;
  /** Stores the case as the most recently viewed one. */
  recordView: (caseRecord: Case | CaseSummary) => void;
  getReferences: (owner: string) => string[];
  /** Replaces the references of `owner`, and removes the cases that lose their last one. */
  setReferences: (owner: string, caseIds: string[]) => void;
  /** The cases of every owner under `USER_KEY_PREFIX`, as the same array until the next write. */
  getUserCases: () => (Case | CaseSummary)[];
  /** Clears the references of every owner that starts with `USER_KEY_PREFIX`. */
  releaseUserReferences: () => void;
}

export function createCaseCache(storage: KeyValueStorage): CaseCache {
  const cases = createRecordTable<Case | CaseSummary>(storage, 'cases');
  const references = createRecordTable<string[]>(storage, 'case-references');
  let userCases: (Case | CaseSummary)[] | undefined;

  function putCase(caseRecord: Case | CaseSummary): void {
    userCases = undefined;
    cases.set(
      caseRecord.id,
      isFullCase(caseRecord) ? caseRecord : { ...cases.get(caseRecord.id), ...caseRecord },
    );
  }

  function markUnlisted(caseId: string): void {
    userCases = undefined;
    const cachedCase = cases.get(caseId);
    if (cachedCase) cases.set(caseId, { ...cachedCase, status: 'unpublished' });
  }

  function getReferences(owner: string): string[] {
    return references.get(owner) ?? [];
  }

  function setReferences(owner: string, caseIds: string[]): void {
    userCases = undefined;
    const keptIds = new Set(caseIds);
    const releasedIds = getReferences(owner).filter((id) => !keptIds.has(id));
    if (keptIds.size > 0) references.set(owner, [...keptIds]);
    else references.remove(owner);
    if (releasedIds.length === 0) return;

    const referencedIds = new Set(references.getIds().flatMap(getReferences));
    releasedIds.filter((id) => !referencedIds.has(id)).forEach(cases.remove);
  }

  function recordView(caseRecord: Case | CaseSummary): void {
    const otherIds = getReferences(VIEWED_OWNER).filter((id) => id !== caseRecord.id);
    putCase(caseRecord);
    setReferences(VIEWED_OWNER, [caseRecord.id, ...otherIds].slice(0, VIEWED_CASE_LIMIT));
  }

  function getUserOwners(): string[] {
    return references.getIds().filter((owner) => owner.startsWith(USER_KEY_PREFIX));
  }

  function getUserCases(): (Case | CaseSummary)[] {
    userCases ??= uniq(getUserOwners().flatMap(getReferences)).flatMap((id) => cases.get(id) ?? []);
    return userCases;
  }

  function releaseUserReferences(): void {
    for (const owner of getUserOwners()) setReferences(owner, []);
  }

  return {
    getCase: cases.get,
    putCase,
    markUnlisted,
    recordView,
    getReferences,
    setReferences,
    getUserCases,
    releaseUserReferences,
  };
}
