import { createStore, type StoreApi } from 'zustand';

/** Holds the action that opened a gate screen, such as sign-in, until the user has passed it. */
export interface DeferredActionState {
  action: (() => void) | null;
}

export function createDeferredActionStore(): StoreApi<DeferredActionState> {
  return createStore<DeferredActionState>(() => ({ action: null }));
}
