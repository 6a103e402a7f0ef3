import { useMutation, useQuery, type UseMutationResult } from '@tanstack/react-query';

import { QUERY_KEYS } from '@/constants/queryKeys';
import type { LocationPermission } from '@/models/geo';

import { useRuntime } from '../common/useRuntime';

const PERMISSION_QUERY_KEY = [QUERY_KEYS.location, 'permission'];

export function isPermissionGranted(permission: LocationPermission | undefined): boolean {
  return permission === 'precise' || permission === 'approximate';
}

/** Undefined until the system has answered. Read again on each return from the Settings app. */
export function useLocationPermission(): LocationPermission | undefined {
  const { location } = useRuntime();
  return useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: () => location.getPermission(),
    refetchOnWindowFocus: 'always',
  }).data;
}

export function useRequestLocationPermission(): UseMutationResult<LocationPermission, Error, void> {
  const { location, queryClient } = useRuntime();
  return useMutation({
    mutationFn: () => location.requestPermission(),
    onSuccess: (permission) => queryClient.setQueryData(PERMISSION_QUERY_KEY, permission),
  });
}
