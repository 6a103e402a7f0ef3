import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../db/database.js';
import { DUPLICATE_RADIUS_M } from '../submissions/duplicates.repository.js';
import type { ValidRow } from './importPlan.js';

/** DUPLICATE_RADIUS_M in degrees, rounded up: a degree of latitude is over 111 km. */
export const DUPLICATE_LATITUDE_SPAN = DUPLICATE_RADIUS_M / 111_000;

interface OriginalLookup {
  titleKey: string;
  /** Names the case or the previously imported row that the row repeats. */
  storedOriginal: string | null;
}

/** Makes other imports wait until `transaction` ends. Readers do not wait. */
export async function lockImports(transaction: Database): Promise<void> {
  await sql`LOCK TABLE imported_rows IN SHARE ROW EXCLUSIVE MODE`.execute(transaction);
}

/** Returns one lookup for each of `rows`, which must be in the file's order. */
export async function findStoredOriginals(
  db: Database,
  rows: ValidRow[],
): Promise<OriginalLookup[]> {
  const isNearby = sql`
    lat BETWEEN input.lat - ${DUPLICATE_LATITUDE_SPAN} AND input.lat + ${DUPLICATE_LATITUDE_SPAN}
    AND ST_DWithin(ST_Point(lng, lat, 4326)::geography, input.point, ${DUPLICATE_RADIUS_M}, false)`;
  // Unpublished cases count, so that an import cannot put an unsafe case back on the map.
  const result = await sql<OriginalLookup>`
    WITH input AS MATERIALIZED (
      SELECT *, ST_Point(lng, lat, 4326)::geography AS point FROM (${selectRows(rows)}) AS file_rows
    )
    SELECT title_key, (
      SELECT 'case ' || id FROM cases WHERE id = input.id
      UNION ALL
      SELECT 'case ' || id FROM cases
      WHERE get_title_key(title) = input.title_key AND ${isNearby}
        AND status IN ('approved', 'unpublished')
      UNION ALL
      SELECT format('row %s of %s', row_number, file_name) FROM imported_rows
      WHERE id = input.id OR (title_key = input.title_key AND ${isNearby})
      LIMIT 1
    ) AS stored_original
    FROM input
    ORDER BY input.row_number`.execute(db);
  return result.rows;
}

export async function insertImportedRows(
  db: Database,
  fileName: string,
  rows: ValidRow[],
): Promise<void> {
  await sql`
    INSERT INTO imported_rows (id, title_key, lat, lng, row_number, file_name)
    SELECT *, ${fileName} FROM (${selectRows(rows)}) AS file_rows`.execute(db);
}

/** Updates the planner's statistics, and merges the pending lists of the search indexes. */
export async function vacuumImportTables(db: Database): Promise<void> {
  await sql`VACUUM (ANALYZE, SKIP_LOCKED) imported_rows, case_drafts, cases`.execute(db);
}

function selectRows(rows: ValidRow[]): RawBuilder<unknown> {
  const records = rows.map(({ id, rowNumber, fields: { title, lat, lng } }) => ({
    id,
    title,
    lat,
    lng,
    rowNumber,
  }));
  return sql`
    SELECT id, get_title_key(title) AS title_key, lat, lng, "rowNumber" AS row_number
    FROM json_to_recordset(${JSON.stringify(records)})
      AS (id uuid, title text, lat float8, lng float8, "rowNumber" integer)`;
}
