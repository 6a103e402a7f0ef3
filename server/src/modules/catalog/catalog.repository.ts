import { sql, type Insertable } from 'kysely';
import { splitIntoBatches } from '../../db/batches.js';
import type { Database } from '../../db/database.js';
import type { Cases } from '../../db/tables.js';

const SEEDED_COLUMNS = [
  'title',
  'category',
  'story',
  'locality',
  'lat',
  'lng',
  'accessLat',
  'accessLng',
  'accessNote',
  'accessType',
  'safetyNote',
  'verification',
  'coverScene',
  'credit',
  'status',
] as const;

export type BundledCaseRow = Required<
  Pick<Insertable<Cases>, 'id' | 'source' | (typeof SEEDED_COLUMNS)[number]>
>;

/** Skips unchanged rows and moderated ones, and returns the number of rows added or updated. */
export async function upsertBundledCases(db: Database, rows: BundledCaseRow[]): Promise<number> {
  const storedValues = SEEDED_COLUMNS.map((column) => sql.ref(`cases.${column}`));
  const newValues = Object.fromEntries(
    SEEDED_COLUMNS.map((column) => [column, sql.ref(`excluded.${column}`)]),
  );
  const hasChanged = sql<boolean>`(${sql.join(storedValues)}) IS DISTINCT FROM (${sql.join(Object.values(newValues))})`;

  let writtenCount = 0;
  for (const batch of splitIntoBatches(rows)) {
    const result = await db
      .insertInto('cases')
      .values(batch)
      .onConflict((conflict) =>
        conflict
          .column('id')
          .doUpdateSet(newValues)
          .where('cases.moderatedAt', 'is', null)
          .where(hasChanged),
      )
      .executeTakeFirstOrThrow();
    writtenCount += Number(result.numInsertedOrUpdatedRows);
  }
  return writtenCount;
}

/** Unpublishes the unmoderated bundled cases outside `keptIds`, and returns their number. */
export async function withdrawBundledCases(db: Database, keptIds: string[]): Promise<number> {
  const result = await db
    .updateTable('cases')
    .set({ status: 'unpublished' })
    .where('source', '=', 'bundled')
    .where('status', '=', 'approved')
    .where('moderatedAt', 'is', null)
    .where(sql<boolean>`id <> ALL(${keptIds})`)
    .executeTakeFirstOrThrow();
  return Number(result.numUpdatedRows);
}
