import { useIsFocused } from '@react-navigation/native';
import { noop, useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import { QUERY_KEYS } from '@/constants/queryKeys';
import type { Trip } from '@/models/trip';
import { getPendingEdits, getVisibleTrips } from '@/stores/tripStore';

import { useCurrentUserId, useHasActiveSession } from '../account/useSession';
import { useRuntime, useStores } from '../common/useRuntime';

/** Downloads the trips on sign-in, on foreground and on reconnect. The data goes to the store. */
export function useTripListSync(): UseQueryResult<null> {
  const { tripManager } = useRuntime();
  return useQuery({
    queryKey: [QUERY_KEYS.trips, useCurrentUserId()],
    enabled: useHasActiveSession(),
    queryFn: () => tripManager.refreshTrips().then(() => null),
    meta: { errorToast: 'none' },
  });
}

/** Downloads one trip each time the user returns to the calling screen. */
export function useTripSync(tripId: string): void {
  const { tripManager } = useRuntime();
  useQuery({
    queryKey: [QUERY_KEYS.trips, useCurrentUserId(), tripId],
    enabled: useHasActiveSession(),
    subscribed: useIsFocused(),
    queryFn: () => tripManager.refreshTrip(tripId).then(() => null),
    staleTime: 0,
    meta: { errorToast: 'none' },
    notifyOnChangeProps: [],
  });
}

/** A download that the user asked for, so a failure shows a toast. */
export function useRefreshTrips(): () => Promise<void> {
  const { mutateAsync } = useMutation({ mutationFn: useRuntime().tripManager.refreshTrips });
  return () => mutateAsync().catch(noop);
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
