import { compact } from 'es-toolkit/array';
import { isEqual } from 'es-toolkit/predicate';
import { z } from 'zod';

import { VERIFICATION_DETAILS } from '@/constants/caseLabels';
import { CATEGORIES } from '@/constants/categories';
import type { Case, CaseSummary } from '@/models/case';
import type { KeyValueStorage } from '@/models/dependencies';
import { isFullCase, isListedCase, toCaseSummary } from '@/utils/case';

import { createPartialSchema, createRecordTable, USER_KEY_PREFIX } from './records';

const VIEWED_CASE_LIMIT = 100;

// Viewed cases can include the user's own pending ones, so sign-out releases them.
const VIEWED_OWNER = `${USER_KEY_PREFIX}viewed`;

type CaseRecord = Case | CaseSummary;

const caseRecordSchema = createPartialSchema<CaseRecord>({
  title: z.string(),
  category: z.enum(CATEGORIES),
  verification: z.enum(Object.keys(VERIFICATION_DETAILS)),
  locality: z.string(),
  lat: z.number(),
  lng: z.number(),
  accessLat: z.number(),
  accessLng: z.number(),
});

/**
 * The phone's one copy of each case. A case stays, without expiry, for as long as an owner
 * (the viewed list, the library, the trips or a download) references it.
 */
export interface CaseCache {
  /** Returns a summary when the full case has never loaded. */
  getCase: (caseId: string) => CaseRecord | undefined;
  /** Stores a case that the server has just sent. A summary keeps a full case's other fields. */
  putCase: (caseRecord: CaseRecord) => void;
  /** Like `putCase`, for those of `caseRecords` that are already cached. */
  updateCases: (caseRecords: CaseRecord[]) => void;
  /** Stores a screen's copy, which may be out of date, unless the case is already cached. */
  addCase: (caseRecord: CaseRecord) => void;
  /** Marks a cached, approved case as one that the server no longer lists. */
  markUnlisted: (caseId: string) => void;
  /** Adds the case as the most recently viewed one. */
  recordView: (caseRecord: CaseRecord) => void;
  getReferences: (owner: string) => string[];
  /** Replaces the references of `owner`, and removes the cases that lose their last one. */
  setReferences: (owner: string, caseIds: string[]) => void;
  /** The cases of every owner under `USER_KEY_PREFIX`. What has not changed keeps its identity. */
  getUserCases: () => CaseRecord[];
  /** Returns the function that unsubscribes. */
  subscribeToUserCases: (listener: () => void) => () => void;
  /** Clears the references of every owner that starts with `USER_KEY_PREFIX`. */
  releaseUserReferences: () => void;
}

/** Only approved cases are served as summaries, so a summary also lists an unlisted case again. */
function mergeSummary(cachedCase: CaseRecord | undefined, summary: CaseSummary): CaseRecord {
  const mergedCase = { ...cachedCase, ...toCaseSummary(summary) };
  return isListedCase(mergedCase) ? mergedCase : { ...mergedCase, status: 'approved' };
}

export function createCaseCache(storage: KeyValueStorage): CaseCache {
  const cases = createRecordTable(storage, 'cases', caseRecordSchema);
  const references = createRecordTable(storage, 'case-references', z.array(z.string()));
  const listeners = new Set<() => void>();
  let parsedUserCases = new Map<string, CaseRecord | undefined>();
  let userCases: CaseRecord[] | undefined;

  function invalidateUserCases(): void {
    userCases = undefined;
    listeners.forEach((listener) => listener());
  }

  function writeCase(caseRecord: CaseRecord): void {
    cases.set(caseRecord.id, caseRecord);
    if (parsedUserCases.delete(caseRecord.id)) invalidateUserCases();
  }

  function replaceCase(cachedCase: CaseRecord | undefined, caseRecord: CaseRecord): void {
    const newCase = isFullCase(caseRecord) ? caseRecord : mergeSummary(cachedCase, caseRecord);
    if (!isEqual(cachedCase, newCase)) writeCase(newCase);
  }

  function updateCases(caseRecords: CaseRecord[]): void {
    for (const caseRecord of caseRecords) {
      const cachedCase = cases.get(caseRecord.id);
      if (cachedCase) replaceCase(cachedCase, caseRecord);
    }
  }

  function addCase(caseRecord: CaseRecord): void {
    if (!cases.get(caseRecord.id)) replaceCase(undefined, caseRecord);
  }

  function markUnlisted(caseId: string): void {
    const cachedCase = cases.get(caseId);
    if (cachedCase && isListedCase(cachedCase)) writeCase({ ...cachedCase, status: 'unpublished' });
  }

  function getReferences(owner: string): string[] {
    return references.get(owner) ?? [];
  }

  function removeUnreferencedCases(caseIds: string[]): void {
    const referencedIds = new Set(references.getIds().flatMap(getReferences));
    caseIds.filter((id) => !referencedIds.has(id)).forEach(cases.remove);
  }

  function setReferences(owner: string, caseIds: string[]): void {
    const keptIds = new Set(caseIds);
    const releasedIds = getReferences(owner).filter((id) => !keptIds.has(id));
    if (keptIds.size > 0) references.set(owner, [...keptIds]);
    else references.remove(owner);
    if (releasedIds.length > 0) removeUnreferencedCases(releasedIds);
    if (owner.startsWith(USER_KEY_PREFIX)) invalidateUserCases();
  }

  function recordView(caseRecord: CaseRecord): void {
    const otherIds = getReferences(VIEWED_OWNER).filter((id) => id !== caseRecord.id);
    addCase(caseRecord);
    setReferences(VIEWED_OWNER, [caseRecord.id, ...otherIds].slice(0, VIEWED_CASE_LIMIT));
  }

  function getUserOwners(): string[] {
    return references.getIds().filter((owner) => owner.startsWith(USER_KEY_PREFIX));
  }

  function readUserCases(): CaseRecord[] {
    const caseIds = [...new Set(getUserOwners().flatMap(getReferences))];
    parsedUserCases = new Map(caseIds.map((id) => [id, parsedUserCases.get(id) ?? cases.get(id)]));
    return compact([...parsedUserCases.values()]);
  }

  function releaseUserReferences(): void {
    for (const owner of getUserOwners()) setReferences(owner, []);
    parsedUserCases.clear();
  }

  return {
    getCase: cases.get,
    putCase: (caseRecord) => replaceCase(cases.get(caseRecord.id), caseRecord),
    updateCases,
    addCase,
    markUnlisted,
    recordView,
    getReferences,
    setReferences,
    getUserCases: () => (userCases ??= readUserCases()),
    subscribeToUserCases: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    releaseUserReferences,
  };
}
