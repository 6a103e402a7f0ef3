import type { StoreApi } from 'zustand';

import type { CaseFilter } from '@/models/case';
import type { KeyValueStorage } from '@/models/dependencies';
import type { LibraryState } from '@/models/library';
import type { CaseCache } from '@/services/storage/caseCache';

import { createConnectivityStore, type ConnectivityState } from './connectivityStore';
import { resetStore } from './createPersistedStore';
import { createDeferredActionStore, type DeferredActionState } from './deferredActionStore';
import { createFilterStore } from './filterStore';
import { createLibraryStore } from './libraryStore';
import { createPreferencesStore, type PreferencesState } from './preferencesStore';
import { createSessionStore, type SessionState } from './sessionStore';
import { createToastStore, type ToastState } from './toastStore';

export interface AppStores {
  afterSignIn: StoreApi<DeferredActionState>;
  connectivity: StoreApi<ConnectivityState>;
  filter: StoreApi<CaseFilter>;
  library: StoreApi<LibraryState>;
  preferences: StoreApi<PreferencesState>;
  session: StoreApi<SessionState>;
  toast: StoreApi<ToastState>;
}

export function createAppStores(storage: KeyValueStorage, caseCache: CaseCache): AppStores {
  return {
    afterSignIn: createDeferredActionStore(),
    connectivity: createConnectivityStore(),
    filter: createFilterStore(),
    library: createLibraryStore(storage, caseCache),
    preferences: createPreferencesStore(storage),
    session: createSessionStore(storage),
    toast: createToastStore(),
  };
}

/** Resets every store that holds data of the signed-in user. */
export function resetUserStores(stores: AppStores): void {
  resetStore(stores.library);
  resetStore(stores.session);
  resetStore(stores.toast);
}
