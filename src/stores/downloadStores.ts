import { createStore, type StoreApi } from 'zustand';

import type { KeyValueStorage } from '@/models/dependencies';
import type { DownloadJobsState, DownloadsState } from '@/models/download';

import { createPersistedStore } from './createPersistedStore';

/** Not under `USER_KEY_PREFIX`, because area downloads survive sign-out. */
export function createDownloadsStore(storage: KeyValueStorage): StoreApi<DownloadsState> {
  return createPersistedStore<DownloadsState>(storage, 'downloads', () => ({
    downloads: [],
    uncommittedIds: [],
  }));
}

export function createDownloadJobsStore(): StoreApi<DownloadJobsState> {
  return createStore<DownloadJobsState>(() => ({ jobs: [] }));
}
