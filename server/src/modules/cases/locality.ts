import { getDistanceM, METERS_PER_MILE } from '../../common/geo.js';
import type { Coordinates } from '../../common/schemas.js';
import type { Database } from '../../db/database.js';
import { findNearestTowns } from '../places/places.repository.js';
import type { Place } from '../places/places.schemas.js';

const MAX_IN_TOWN_DISTANCE_MI = 15;
const MAX_REFERENCE_DISTANCE_MI = 100;

export async function getLocality(db: Database, point: Coordinates): Promise<string> {
  const [town] = await findNearestTowns(db, [point]);
  return formatLocality(point, town);
}

/** Returns "Rachel, NV", farther out "40 mi from Rachel, NV", and beyond that the coordinates. */
export function formatLocality(point: Coordinates, town: Place | undefined): string {
  if (!town) return formatCoordinates(point);

  const townName = `${town.name}, ${town.state}`;
  const distanceMi = Math.round(getDistanceM(point, town) / METERS_PER_MILE);
  if (distanceMi <= MAX_IN_TOWN_DISTANCE_MI) return townName;
  if (distanceMi <= MAX_REFERENCE_DISTANCE_MI) return `${distanceMi} mi from ${townName}`;
  return formatCoordinates(point);
}

function formatCoordinates({ lat, lng }: Coordinates): string {
  const latitude = `${Math.abs(lat).toFixed(2)}° ${lat < 0 ? 'S' : 'N'}`;
  const longitude = `${Math.abs(lng).toFixed(2)}° ${lng < 0 ? 'W' : 'E'}`;
  return `${latitude}, ${longitude}`;
}
