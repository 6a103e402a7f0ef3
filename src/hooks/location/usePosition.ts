import { useFocusEffect } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';

import { QUERY_KEYS } from '@/constants/queryKeys';
import type { Coordinates } from '@/models/geo';
import { getCurrentPosition } from '@/services/location/position';
import { getDistanceM } from '@/utils/geo';

import { useRuntime } from '../common/useRuntime';
import { isPermissionGranted, useLocationPermission } from './useLocationPermission';

/** A smaller move keeps the previous position, so that GPS jitter reloads no list. */
const MIN_MOVEMENT_M = 50;
const TRACKING_INTERVAL_MS = 10_000;

/** The user's position for display. The last known one stands in until a current one arrives. */
export function usePosition(): UseQueryResult<Coordinates> {
  const { location } = useRuntime();
  const isGranted = isPermissionGranted(useLocationPermission());
  return useQuery({
    queryKey: [QUERY_KEYS.location, 'position', isGranted],
    enabled: isGranted,
    // A screen that mounts after a failure must not start another wait of LOCATION_TIMEOUT_MS.
    retryOnMount: false,
    meta: { errorToast: 'none' },
    queryFn: async ({ client, queryKey }): Promise<Coordinates> => {
      const cached = client.getQueryData<Coordinates>(queryKey);
      const previous = cached ?? (await location.getLastKnownPosition());
      if (previous && !cached) client.setQueryData(queryKey, previous);
      const current = await getCurrentPosition(location);
      return previous && getDistanceM(previous, current) < MIN_MOVEMENT_M ? previous : current;
    },
  });
}

export function useRefreshPosition(): () => void {
  const { queryClient } = useRuntime();
  return useCallback(() => {
    void queryClient.invalidateQueries(
      { queryKey: [QUERY_KEYS.location] },
      { cancelRefetch: false },
    );
  }, [queryClient]);
}

/** The user's position, refreshed at intervals while the calling screen has focus. */
export function useTrackedPosition(): Coordinates | undefined {
  const refreshPosition = useRefreshPosition();
  useFocusEffect(
    useCallback(() => {
      const timer = setInterval(refreshPosition, TRACKING_INTERVAL_MS);
      return () => clearInterval(timer);
    }, [refreshPosition]),
  );
  return usePosition().data;
}
