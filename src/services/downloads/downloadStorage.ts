import { z } from 'zod';

import type { CaseSummary } from '@/models/case';
import type { KeyValueStorage } from '@/models/dependencies';
import type { DownloadContent, DownloadedPlace, DownloadIndex } from '@/models/download';
import { normalizeSearchText, toSearchableCase } from '@/utils/searchText';

import type { CaseCache } from '../storage/caseCache';
import { createPartialSchema, createRecordTable } from '../storage/records';

/** Keeps each download's full cases in `caseCache`, and its index in a record of its own. */
export interface DownloadStorage {
  /** Parses the index on first use, and keeps it in memory. */
  getIndex: (downloadId: string) => DownloadIndex;
  getCaseIds: (downloadId: string) => string[];
  writeContent: (downloadId: string, content: DownloadContent) => void;
  removeContent: (downloadId: string) => void;
}

// Checking each of thousands of items would delay the first query.
const indexSchema = createPartialSchema<DownloadIndex>({
  cases: z.custom(Array.isArray),
  places: z.custom(Array.isArray),
});

function getOwner(downloadId: string): string {
  return `downloads/${downloadId}`;
}

function createIndex(cases: CaseSummary[], places: DownloadedPlace[]): DownloadIndex {
  return {
    cases: cases.map(toSearchableCase),
    places: places.map((place) => ({ ...place, searchText: normalizeSearchText(place.name) })),
  };
}

export function createDownloadStorage(
  storage: KeyValueStorage,
  caseCache: CaseCache,
): DownloadStorage {
  const storedIndexes = createRecordTable(storage, 'download-indexes', indexSchema);
  const loadedIndexes = new Map<string, DownloadIndex>();

  function getCaseIds(downloadId: string): string[] {
    return caseCache.getReferences(getOwner(downloadId));
  }

  /** Stands in for a damaged index. The place names return with the next refresh. */
  function rebuildIndex(downloadId: string): DownloadIndex {
    const cases = getCaseIds(downloadId).flatMap((caseId) => caseCache.getCase(caseId) ?? []);
    return createIndex(cases, []);
  }

  function getIndex(downloadId: string): DownloadIndex {
    const index =
      loadedIndexes.get(downloadId) ?? storedIndexes.get(downloadId) ?? rebuildIndex(downloadId);
    loadedIndexes.set(downloadId, index);
    return index;
  }

  function writeContent(downloadId: string, { cases, places }: DownloadContent): void {
    const caseIds = cases.map(({ id }) => id);
    // References come first, so that an interrupted write leaves no case without an owner.
    caseCache.setReferences(getOwner(downloadId), [...getCaseIds(downloadId), ...caseIds]);
    cases.forEach(caseCache.putCase);
    storedIndexes.set(downloadId, createIndex(cases, places));
    loadedIndexes.delete(downloadId);
    caseCache.setReferences(getOwner(downloadId), caseIds);
  }

  function removeContent(downloadId: string): void {
    storedIndexes.remove(downloadId);
    loadedIndexes.delete(downloadId);
    caseCache.setReferences(getOwner(downloadId), []);
  }

  return { getIndex, getCaseIds, writeContent, removeContent };
}
