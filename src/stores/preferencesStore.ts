import type { StoreApi } from 'zustand';

import type { Place } from '@/models/case';
import type { KeyValueStorage } from '@/models/dependencies';

import { createPersistedStore } from './createPersistedStore';

export type Appearance = 'system' | 'light' | 'dark';

export interface PreferencesState {
  onboardingStep: 'disclaimer' | 'location' | 'done';
  appearance: Appearance;
  /** Where Map and Nearby start when the phone gives no position. */
  startPlace: Place | null;
  nearbyRadiusMi: number;
}

export function createPreferencesStore(storage: KeyValueStorage): StoreApi<PreferencesState> {
  return createPersistedStore<PreferencesState>(storage, 'preferences', () => ({
    onboardingStep: 'disclaimer',
    appearance: 'system',
    startPlace: null,
    nearbyRadiusMi: 50,
  }));
}
