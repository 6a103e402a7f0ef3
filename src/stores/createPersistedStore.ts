import { createStore, type StateCreator, type StoreApi } from 'zustand';

import type { KeyValueStorage } from '@/models/dependencies';
import { readRecord, writeRecord } from '@/services/storage/records';

/** A store that starts from the record at `key` and writes every change to it synchronously. */
export function createPersistedStore<State>(
  storage: KeyValueStorage,
  key: string,
  createState: StateCreator<State>,
): StoreApi<State> {
  const store = createStore(createState);
  store.setState(readRecord<Partial<State>>(storage, key) ?? {});
  store.subscribe((state) => writeRecord(storage, key, state));
  return store;
}

export function resetStore<State>(store: StoreApi<State>): void {
  store.setState(store.getInitialState(), true);
}
