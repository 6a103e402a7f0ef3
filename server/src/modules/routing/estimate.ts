import { getDistanceM, METERS_PER_MILE } from '../../common/geo.js';
import type { Coordinates } from '../../common/schemas.js';
import { toLngLat, type Drive } from './engine.js';

export const SECONDS_PER_HOUR = 3600;
/** Neither an estimate nor a road class exceeds this speed. */
const MAX_SPEED_MPH = 68;

/** The coefficients are fitted to real US drives. docs/routing.md gives their error. */
export function estimateDrive(origin: Coordinates, destination: Coordinates): Drive {
  const haversineMi = getDistanceM(origin, destination) / METERS_PER_MILE;
  const driveMi = 1.344 * haversineMi ** 0.981;
  const speedMph = MAX_SPEED_MPH - 48 / (1 + driveMi / 31);
  return {
    distanceM: Math.round(driveMi * METERS_PER_MILE),
    timeS: Math.round((driveMi / speedMph) * SECONDS_PER_HOUR),
    isEstimate: true,
    line: [toLngLat(origin), toLngLat(destination)],
  };
}

/** Returns an upper bound of the distance that a drive of `timeS` covers. */
export function getMaxDriveDistanceM(timeS: number): number {
  return (timeS / SECONDS_PER_HOUR) * MAX_SPEED_MPH * METERS_PER_MILE;
}
