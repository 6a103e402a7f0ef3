import type { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';

import type { KeyValueStorage } from '@/models/dependencies';
import { readRecord, writeRecord } from '@/services/storage/records';

/**
 * A store that starts from the record at `key` and writes every change to it synchronously. Each
 * field of `schema` gives its default with `catch`, so that a damaged field resets no other.
 */
export function createPersistedStore<State>(
  storage: KeyValueStorage,
  key: string,
  schema: z.ZodType<State>,
): StoreApi<State> {
  const store = createStore(() => schema.parse({}));
  store.setState(readRecord(storage, key, schema) ?? {});
  store.subscribe((state) => writeRecord(storage, key, state));
  return store;
}

export function resetStore<State>(store: StoreApi<State>): void {
  store.setState(store.getInitialState(), true);
}
