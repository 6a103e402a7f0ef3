import type { Trip } from '@/models/trip';
import { formatDrive } from '@/utils/tripFormat';

import { useIsRouteStale } from './useTrips';

/** Describes the drive to a stop or, for a null `stopId`, to the destination. */
export function useLegLabel(trip: Trip, stopId: string | null): string | undefined {
  const isRouteStale = useIsRouteStale(trip.id);
  const leg = trip.legs.find((candidate) => candidate.stopId === stopId);
  if (isRouteStale) return 'Updating the drive…';
  return leg && formatDrive(leg);
}
