import { z } from 'zod';
import type { StoreApi } from 'zustand';

import type { KeyValueStorage } from '@/models/dependencies';
import { USER_KEY_PREFIX } from '@/services/storage/records';

import { createPersistedStore } from './createPersistedStore';

/** Maps the id of each started trip to the ids of the stops that the user has visited. */
export type TripProgressState = Record<string, string[] | undefined>;

const stateSchema: z.ZodType<TripProgressState> = z.record(
  z.string(),
  z.array(z.string()).optional().catch(undefined),
);

export function createTripProgressStore(storage: KeyValueStorage): StoreApi<TripProgressState> {
  return createPersistedStore(storage, `${USER_KEY_PREFIX}trip-progress`, stateSchema);
}
