import { useIsFocused } from '@react-navigation/native';
import { type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import { QUERY_KEYS } from '@/constants/queryKeys';
import type { Trip } from '@/models/trip';
import { getPendingEdits, getVisibleTrips } from '@/stores/tripStore';

import { useUserSync } from '../account/useUserSync';
import { useRuntime, useStores } from '../common/useRuntime';

/** Downloads the trips on sign-in, on foreground and on reconnect. The data goes to the store. */
export function useTripListSync(): UseQueryResult<null> {
  const { tripManager } = useRuntime();
  return useUserSync([QUERY_KEYS.trips], tripManager.refreshTrips);
}

/** Downloads one trip each time the user returns to the calling screen. */
export function useTripSync(tripId: string): void {
  const { tripManager } = useRuntime();
  useUserSync([QUERY_KEYS.trips, tripId], () => tripManager.refreshTrip(tripId), {
    subscribed: useIsFocused(),
    staleTime: 0,
    notifyOnChangeProps: [],
  });
}

/** The trips on the phone, most recently updated first. */
export function useTrips(): Trip[] {
  const state = useStore(useStores().trips);
  return useMemo(() => getVisibleTrips(state), [state]);
}

export function useTrip(tripId: string): Trip | undefined {
  return useTrips().find(({ id }) => id === tripId);
}

export function useTripCount(): number {
  return useStore(useStores().trips, (state) => state.confirmedTrips.length);
}

/** True while the trip's legs and totals predate an edit. */
export function useIsRouteStale(tripId: string): boolean {
  return useStore(useStores().trips, (state) =>
    getPendingEdits(state, tripId).some(({ type }) => type !== 'rename'),
  );
}
