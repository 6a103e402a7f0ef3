import type { StoreApi } from 'zustand';

import type { CaseFilter } from '@/models/case';
import type { KeyValueStorage } from '@/models/dependencies';
import type { LibraryState } from '@/models/library';
import type { CaseCache } from '@/services/storage/caseCache';

import { type ConnectivityState, createConnectivityStore } from './connectivityStore';
import { resetStore } from './createPersistedStore';
import { createDeferredActionStore, type DeferredActionState } from './deferredActionStore';
import { createDraftStore, type DraftState } from './draftStore';
import { createFilterStore } from './filterStore';
import { createLibraryStore } from './libraryStore';
import { createPreferencesStore, type PreferencesState } from './preferencesStore';
import { createSessionStore, type SessionState } from './sessionStore';
import { createToastStore, type ToastState } from './toastStore';

export interface AppStores {
  afterSignIn: StoreApi<DeferredActionState>;
  connectivity: StoreApi<ConnectivityState>;
  drafts: StoreApi<DraftState>;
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
    drafts: createDraftStore(storage),
    filter: createFilterStore(),
    library: createLibraryStore(storage, caseCache),
    preferences: createPreferencesStore(storage),
    session: createSessionStore(storage),
    toast: createToastStore(),
  };
}

/** Resets every store that holds data of the signed-in user. */
export function resetUserStores(stores: AppStores): void {
  resetStore(stores.drafts);
  resetStore(stores.library);
  resetStore(stores.session);
  resetStore(stores.toast);
}
