import type { Database } from '../../db/database.js';
import { replacePlaces } from './places.repository.js';

/** Replaces all places and ZIP codes with the bundled ones, and returns the number of places. */
export async function seedPlaces(db: Database): Promise<number> {
  const { loadPlaces, loadZipCodes } = await import('./placeData.js');
  const places = loadPlaces();
  await replacePlaces(db, places, loadZipCodes());
  return places.length;
}
