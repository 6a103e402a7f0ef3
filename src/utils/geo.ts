import { distance } from '@turf/distance';

import type { CaseSummary } from '@/models/case';
import type { BoundingBox, Coordinates } from '@/models/geo';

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

/** The box around `points`, which must not be empty or straddle the antimeridian. */
export function getBoundingBox(points: Coordinates[], paddingDeg: number = 0): BoundingBox {
  const lats = points.map((point) => point.lat);
  const lngs = points.map((point) => point.lng);
  return [
    Math.min(...lngs) - paddingDeg,
    Math.min(...lats) - paddingDeg,
    Math.max(...lngs) + paddingDeg,
    Math.max(...lats) + paddingDeg,
  ];
}
