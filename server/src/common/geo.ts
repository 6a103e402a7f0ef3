import { distance } from '@turf/distance';
import type { BoundingBox, Coordinates } from './schemas.js';

export const METERS_PER_MILE = 1609.344;

/** Haversine distance, equal to the app's and to PostGIS's with use_spheroid off. */
export function getDistanceM(origin: Coordinates, destination: Coordinates): number {
  return distance([origin.lng, origin.lat], [destination.lng, destination.lat], {
    units: 'meters',
  });
}

/** Returns one or two boxes that cover `bbox`, each with west <= east. */
export function splitAtAntimeridian(bbox: BoundingBox): BoundingBox[] {
  if (bbox.west <= bbox.east) return [bbox];
  return [
    { ...bbox, east: 180 },
    { ...bbox, west: -180 },
  ];
}
