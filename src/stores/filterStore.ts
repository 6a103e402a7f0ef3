import { createStore, type StoreApi } from 'zustand';

import type { CaseFilter } from '@/models/case';

export const EMPTY_FILTER: CaseFilter = { categories: [], isOpenAnyTime: false };

export function isFilterActive({ categories, isOpenAnyTime }: CaseFilter): boolean {
  return categories.length > 0 || isOpenAnyTime;
}

/** The filter that Map and Nearby share. It is not persisted, so no launch starts filtered. */
export function createFilterStore(): StoreApi<CaseFilter> {
  return createStore<CaseFilter>(() => EMPTY_FILTER);
}
