import { z } from 'zod';
import type { StoreApi } from 'zustand';

import type { KeyValueStorage } from '@/models/dependencies';
import type { Library, LibraryState } from '@/models/library';
import type { CaseCache } from '@/services/storage/caseCache';
import { USER_KEY_PREFIX } from '@/services/storage/records';
import { applySyncAction } from '@/utils/library';

import { createPersistedStore } from './createPersistedStore';

const LIBRARY_KEY = `${USER_KEY_PREFIX}library`;

/** What screens show: the server's state with the queue applied over it. */
export function getVisibleLibrary({ confirmed, queue }: LibraryState): Library {
  return queue.reduce(applySyncAction, confirmed);
}

/** Newest first. */
export function getVisibleCaseIds(state: LibraryState, list: keyof Library): string[] {
  return Object.entries(getVisibleLibrary(state)[list])
    .sort(([, firstTime], [, secondTime]) => Date.parse(secondTime) - Date.parse(firstTime))
    .map(([caseId]) => caseId);
}

const timesSchema = z.record(z.string(), z.string());
const actionSchema = z.object({ caseId: z.string(), createdAt: z.string() });
const queueSchema = z.array(
  z.discriminatedUnion('type', [
    actionSchema.extend({ type: z.literal(['save', 'unsave']) }),
    actionSchema.extend({
      type: z.literal('found'),
      position: z.object({ lat: z.number(), lng: z.number() }),
    }),
  ]),
);

const stateSchema: z.ZodType<LibraryState> = z.object({
  confirmed: z.object({ saved: timesSchema, found: timesSchema }).catch({ saved: {}, found: {} }),
  queue: queueSchema.catch([]),
});

export function createLibraryStore(
  storage: KeyValueStorage,
  caseCache: CaseCache,
): StoreApi<LibraryState> {
  const store = createPersistedStore(storage, LIBRARY_KEY, stateSchema);
  store.subscribe(({ confirmed, queue }) =>
    caseCache.setReferences(LIBRARY_KEY, [
      ...Object.keys(confirmed.saved),
      ...Object.keys(confirmed.found),
      ...queue.map((action) => action.caseId),
    ]),
  );
  return store;
}
