import type { StoreApi } from 'zustand';

import type { CaseFilter } from '@/models/case';
import type { KeyValueStorage } from '@/models/dependencies';
import type { DownloadJobsState, DownloadsState } from '@/models/download';
import type { LibraryState } from '@/models/library';
import type { CaseCache } from '@/services/storage/caseCache';
import { createTripCache } from '@/services/storage/tripCache';

import { type ConnectivityState, createConnectivityStore } from './connectivityStore';
import { resetStore } from './createPersistedStore';
import { createDeferredActionStore, type DeferredActionState } from './deferredActionStore';
import { createDownloadJobsStore, createDownloadsStore } from './downloadStores';
import { createDraftStore, type DraftState } from './draftStore';
import { createFilterStore } from './filterStore';
import { createLibraryStore } from './libraryStore';
import { createModalStore, type ModalState } from './modalStore';
import { createPreferencesStore, type PreferencesState } from './preferencesStore';
import { createSessionEndStore, type SessionEndState } from './sessionEndStore';
import { createSessionStore, type SessionState } from './sessionStore';
import { createToastStore, type ToastState } from './toastStore';
import { createTripProgressStore, type TripProgressState } from './tripProgressStore';
import { createTripStore, type TripState } from './tripStore';

export interface AppStores {
  afterPurchase: StoreApi<DeferredActionState>;
  afterSignIn: StoreApi<DeferredActionState>;
  connectivity: StoreApi<ConnectivityState>;
  drafts: StoreApi<DraftState>;
  downloadJobs: StoreApi<DownloadJobsState>;
  downloads: StoreApi<DownloadsState>;
  filter: StoreApi<CaseFilter>;
  library: StoreApi<LibraryState>;
  modals: StoreApi<ModalState>;
  preferences: StoreApi<PreferencesState>;
  session: StoreApi<SessionState>;
  sessionEnd: StoreApi<SessionEndState>;
  toast: StoreApi<ToastState>;
  tripProgress: StoreApi<TripProgressState>;
  trips: StoreApi<TripState>;
}

export function createAppStores(storage: KeyValueStorage, caseCache: CaseCache): AppStores {
  return {
    afterPurchase: createDeferredActionStore(),
    afterSignIn: createDeferredActionStore(),
    connectivity: createConnectivityStore(),
    drafts: createDraftStore(storage),
    downloadJobs: createDownloadJobsStore(),
    downloads: createDownloadsStore(storage),
    filter: createFilterStore(),
    library: createLibraryStore(storage, caseCache),
    modals: createModalStore(),
    preferences: createPreferencesStore(storage),
    session: createSessionStore(storage),
    sessionEnd: createSessionEndStore(),
    toast: createToastStore(),
    tripProgress: createTripProgressStore(storage),
    trips: createTripStore(createTripCache(storage, caseCache)),
  };
}

/** Resets every store that holds data of the signed-in user. */
export function resetUserStores(stores: AppStores): void {
  resetStore(stores.afterPurchase);
  resetStore(stores.afterSignIn);
  resetStore(stores.drafts);
  resetStore(stores.library);
  resetStore(stores.session);
  resetStore(stores.toast);
  resetStore(stores.tripProgress);
  resetStore(stores.trips);
}
