import { distance } from '@turf/distance';

import type { CaseSummary } from '@/models/case';
import type { Coordinates } from '@/models/geo';

export const METERS_PER_MILE = 1609.344;

/** The haversine distance, on the same sphere as the server's. */
export function getDistanceM(origin: Coordinates, destination: Coordinates): number {
  return distance([origin.lng, origin.lat], [destination.lng, destination.lat], {
    units: 'meters',
  });
}

export function getAccessPoint({ accessLat, accessLng }: CaseSummary): Coordinates {
  return { lat: accessLat, lng: accessLng };
}

export function wrapLng(lng: number): number {
  return Math.abs(lng) <= 180 ? lng : lng - 360 * Math.round(lng / 360);
}
