import { randomUUID } from 'expo-crypto';
import { isEqual } from 'es-toolkit/predicate';
import { useRef } from 'react';

import type { SurpriseRequest, Trip } from '@/models/trip';

import { useRuntime } from '../common/useRuntime';
import { useTripCreation } from './useTripCreation';
import type { TripMutation } from './useTripMutation';

/** An unchanged request keeps its id, so that sending it again after a lost reply makes one trip. */
export function useSurpriseTrip(onCreated: (trip: Trip) => void): TripMutation<SurpriseRequest> {
  const lastAttempt = useRef<{ id: string; request: SurpriseRequest }>(undefined);
  const { isPending, runMutation } = useTripCreation(useRuntime().tripManager.createSurpriseTrip, {
    onSuccess: onCreated,
  });

  function createTrip(request: SurpriseRequest): void {
    if (!lastAttempt.current || !isEqual(lastAttempt.current.request, request)) {
      lastAttempt.current = { id: randomUUID(), request };
    }
    runMutation({ ...request, id: lastAttempt.current.id });
  }

  return { isPending, runMutation: createTrip };
}
