import { sql, type Insertable } from 'kysely';
import type { Coordinates } from '../../common/schemas.js';
import { splitIntoBatches } from '../../db/batches.js';
import type { Database } from '../../db/database.js';
import type { Places, ZipCodes } from '../../db/tables.js';
import type { Place } from './places.schemas.js';

export const PLACE_COLUMNS = ['kind', 'name', 'state', 'lat', 'lng'] as const;
export const PLACE_SELECT_LIST = sql.raw(PLACE_COLUMNS.join());

/** Returns one town for each of `points`, in their order, or none if no places are loaded. */
export async function findNearestTowns(db: Database, points: Coordinates[]): Promise<Place[]> {
  const { rows } = await sql<Place>`
    SELECT town.*
    FROM unnest(${points.map(({ lng }) => lng)}::float8[], ${points.map(({ lat }) => lat)}::float8[])
      WITH ORDINALITY AS input (lng, lat, index)
    CROSS JOIN LATERAL (
      SELECT ${PLACE_SELECT_LIST} FROM places
      WHERE kind = 'town'
      ORDER BY point <-> ST_Point(input.lng, input.lat, 4326)::geography
      LIMIT 1
    ) AS town
    ORDER BY index`.execute(db);
  return rows;
}

export async function findZipCode(db: Database, code: string): Promise<Place | undefined> {
  const row = await db
    .selectFrom('zipCodes')
    .select(['name', 'state', 'lat', 'lng'])
    .where('code', '=', code)
    .executeTakeFirst();
  return row && { kind: 'zip_code', ...row };
}

export async function hasPlaces(db: Database): Promise<boolean> {
  return (await db.selectFrom('places').select('name').limit(1).executeTakeFirst()) !== undefined;
}

export async function replacePlaces(
  db: Database,
  places: Insertable<Places>[],
  zipCodes: ZipCodes[],
): Promise<void> {
  await db.transaction().execute(async (transaction) => {
    await transaction.deleteFrom('places').execute();
    await transaction.deleteFrom('zipCodes').execute();
    for (const batch of splitIntoBatches(places)) {
      await transaction.insertInto('places').values(batch).execute();
    }
    for (const batch of splitIntoBatches(zipCodes)) {
      await transaction.insertInto('zipCodes').values(batch).execute();
    }
  });
  // VACUUM also merges the pending lists of the GIN indexes, which every search would scan.
  await sql`VACUUM ANALYZE places`.execute(db);
}
