import { getDistanceM } from '../../common/geo.js';
import type { Coordinates } from '../../common/schemas.js';
import type { CaseSummary } from './cases.schemas.js';

export const MAX_ACCESS_DISTANCE_M = 2000;

type AccessFields = Pick<CaseSummary, 'accessLat' | 'accessLng'>;

export function getAccessPoint({ accessLat, accessLng }: AccessFields): Coordinates {
  return { lat: accessLat, lng: accessLng };
}

export function getAccessDistanceM(points: Coordinates & AccessFields): number {
  return getDistanceM(points, getAccessPoint(points));
}
