import type { Coordinates } from '../../common/schemas.js';
import type { CaseSummary } from './cases.schemas.js';

type AccessFields = Pick<CaseSummary, 'accessLat' | 'accessLng'>;

export function getAccessPoint({ accessLat, accessLng }: AccessFields): Coordinates {
  return { lat: accessLat, lng: accessLng };
}
