import { sql, type Expression, type SqlBool } from 'kysely';
import type { Coordinates } from '../../common/schemas.js';
import type { Database } from '../../db/database.js';
import { toGeography } from '../../db/geography.js';
import { CASE_SUMMARY_COLUMNS, toCaseSummary } from '../cases/cases.mapper.js';
import type { DuplicateCase, DuplicateQuery } from './submissions.schemas.js';

export const DUPLICATE_RADIUS_M = 200;
const SIMILAR_TITLE_RADIUS_M = 5000;
const MAX_DUPLICATE_COUNT = 5;

/** Finds cases with the same title nearby, among the approved ones and those of `userId`. */
export function findDuplicateCases(
  db: Database,
  query: DuplicateQuery,
  userId: string,
): Promise<DuplicateCase[]> {
  const condition = sql<SqlBool>`
    get_title_key(title) = get_title_key(${query.title})
    AND (status = 'approved' OR author_id = ${userId})`;
  return findCasesWithin(db, query, DUPLICATE_RADIUS_M, condition);
}

/** A moderator's wider search: any case on the same spot, and similar titles farther away. */
export function findPossibleDuplicates(
  db: Database,
  query: DuplicateQuery,
): Promise<DuplicateCase[]> {
  const condition = sql<SqlBool>`
    (${isWithin(query, DUPLICATE_RADIUS_M)} OR search_text % normalize_search_text(${query.title}))`;
  return findCasesWithin(db, query, SIMILAR_TITLE_RADIUS_M, condition);
}

async function findCasesWithin(
  db: Database,
  query: DuplicateQuery,
  radiusM: number,
  condition: Expression<SqlBool>,
): Promise<DuplicateCase[]> {
  const rows = await db
    .selectFrom('cases')
    .select([...CASE_SUMMARY_COLUMNS, 'status'])
    .select(sql<number>`ST_Distance(point, ${toGeography(query)}, false)`.as('distanceM'))
    // Unlike IN, OR lets each status use its own partial index.
    .where((eb) => eb('status', '=', 'approved').or('status', '=', 'pending'))
    .where(isWithin(query, radiusM))
    .where(condition)
    .where('id', 'is distinct from', query.excludeId ?? null)
    .orderBy('distanceM')
    .limit(MAX_DUPLICATE_COUNT)
    .execute();
  return rows.map((row) => ({
    ...toCaseSummary(row),
    status: row.status,
    distanceM: row.distanceM,
  }));
}

function isWithin(center: Coordinates, radiusM: number): Expression<SqlBool> {
  return sql`ST_DWithin(point, ${toGeography(center)}, ${radiusM}, false)`;
}
