import { z } from 'zod';
import type { StoreApi } from 'zustand';

import { NEARBY_RADII_MI } from '@/constants/limits';
import type { Place } from '@/models/case';
import type { KeyValueStorage } from '@/models/dependencies';
import { createPartialSchema } from '@/services/storage/records';

import { createPersistedStore } from './createPersistedStore';

export interface PreferencesState {
  onboardingStep: 'disclaimer' | 'location' | 'done';
  appearance: 'system' | 'light' | 'dark';
  /** Where Map and Nearby start when the phone gives no position. */
  startPlace: Place | null;
  nearbyRadiusMi: number;
}

const stateSchema: z.ZodType<PreferencesState> = z.object({
  onboardingStep: z.enum(['disclaimer', 'location', 'done']).catch('disclaimer'),
  appearance: z.enum(['system', 'light', 'dark']).catch('system'),
  startPlace: createPartialSchema<Place>({ lat: z.number(), lng: z.number() })
    .nullable()
    .catch(null),
  nearbyRadiusMi: z.literal(NEARBY_RADII_MI).catch(50),
});

export function createPreferencesStore(storage: KeyValueStorage): StoreApi<PreferencesState> {
  return createPersistedStore(storage, 'preferences', stateSchema);
}
