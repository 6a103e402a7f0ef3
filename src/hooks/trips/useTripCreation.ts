import type { MutateOptions } from '@tanstack/react-query';

import { QUERY_KEYS } from '@/constants/queryKeys';
import type { Trip } from '@/models/trip';

import { useRuntime } from '../common/useRuntime';
import { useTripMutation, type TripMutation } from './useTripMutation';

/** A `useTripMutation` for a new trip, which also advances achievements. */
export function useTripCreation<Variables>(
  createTrip: (variables: Variables) => Promise<Trip>,
  callbacks: MutateOptions<Trip, Error, Variables>,
): TripMutation<Variables> {
  const { queryClient } = useRuntime();
  return useTripMutation(async (variables: Variables) => {
    const trip = await createTrip(variables);
    void queryClient.invalidateQueries({ queryKey: [QUERY_KEYS.achievements] });
    return trip;
  }, callbacks);
}
