import type { Coordinates } from '../../common/schemas.js';
import type { Database } from '../../db/database.js';
import { findNearestTown, replacePlaces } from './places.repository.js';

/** Returns the nearest town as "Point Pleasant, WV", or "" if no places are loaded. */
export async function getLocality(db: Database, point: Coordinates): Promise<string> {
  const town = await findNearestTown(db, point);
  return town ? `${town.name}, ${town.state}` : '';
}

/** Replaces all places and ZIP codes with the bundled ones, and returns the number of places. */
export async function seedPlaces(db: Database): Promise<number> {
  const { loadPlaces, loadZipCodes } = await import('./placeData.js');
  const places = loadPlaces();
  await replacePlaces(db, places, loadZipCodes());
  return places.length;
}
