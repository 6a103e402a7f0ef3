import type { Database } from '../src/db/database.js';
import { seedCatalog } from '../src/modules/catalog/catalog.service.js';
import { readCatalog } from '../src/modules/catalog/catalogFiles.js';
import { hasPlaces } from '../src/modules/places/places.repository.js';
import { seedPlaces } from '../src/modules/places/places.service.js';

/** Updates the catalog, and loads place names, which takes seconds, only if there are none. */
export async function seedBundledData(db: Database): Promise<void> {
  await seedCatalog(db, await readCatalog());
  if (!(await hasPlaces(db))) await seedPlaces(db);
}
