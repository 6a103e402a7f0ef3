import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';

import type { KeyValueStorage } from '@/models/dependencies';
import type { Download, DownloadJobsState, DownloadsState } from '@/models/download';
import { createPartialSchema } from '@/services/storage/records';

import { createPersistedStore } from './createPersistedStore';

const downloadSchema = createPartialSchema<Download>({
  id: z.string(),
  boxes: z.array(z.array(z.number())),
  estimate: z.object({ caseCount: z.number(), placeCount: z.number() }),
  updatedAt: z.iso.datetime(),
});

const stateSchema: z.ZodType<DownloadsState> = z.object({
  downloads: z.array(downloadSchema).catch([]),
  uncommittedIds: z.array(z.string()).catch([]),
});

/** Not under `USER_KEY_PREFIX`, because area downloads survive sign-out. */
export function createDownloadsStore(storage: KeyValueStorage): StoreApi<DownloadsState> {
  return createPersistedStore(storage, 'downloads', stateSchema);
}

export function createDownloadJobsStore(): StoreApi<DownloadJobsState> {
  return createStore<DownloadJobsState>(() => ({ jobs: [] }));
}
