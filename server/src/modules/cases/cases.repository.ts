import { sql, type SelectQueryBuilder } from 'kysely';
import type { Database } from '../../db/database.js';
import type { DB } from '../../db/tables.js';
import { toCase, type CaseRow } from './cases.mapper.js';
import type { Case } from './cases.schemas.js';

/** Starts a query for the rows that `toCase` reads, of any status. */
export function selectCases(db: Database): SelectQueryBuilder<DB, 'cases', CaseRow> {
  return db
    .selectFrom('cases')
    .selectAll('cases')
    .select((eb) =>
      eb
        .selectFrom('users as authors')
        .select('authors.displayName')
        .whereRef('authors.id', '=', 'cases.authorId')
        .as('authorName'),
    );
}

export async function findCase(db: Database, caseId: string): Promise<Case | undefined> {
  const row = await selectCases(db).where('cases.id', '=', caseId).executeTakeFirst();
  return row && toCase(row);
}

/** Returns cases of any status. */
export async function findCasesById(db: Database, caseIds: string[]): Promise<Map<string, Case>> {
  const rows = await selectCases(db)
    .where('cases.id', '=', sql<string>`ANY(${caseIds})`)
    .execute();
  return new Map(rows.map((row) => [row.id, toCase(row)]));
}

/** Whether the user has saved the case, marked it Found or made it a stop of a trip. */
export async function isReferencedByUser(
  db: Database,
  caseId: string,
  userId: string,
): Promise<boolean> {
  const save = db
    .selectFrom('savedCases')
    .select('caseId')
    .where((eb) => eb.and({ caseId, userId }));
  const mark = db
    .selectFrom('foundMarks')
    .select('caseId')
    .where((eb) => eb.and({ caseId, userId }));
  const stop = db
    .selectFrom('tripStops')
    .innerJoin('trips', 'trips.id', 'tripStops.tripId')
    .select('caseId')
    .where((eb) => eb.and({ caseId, ownerId: userId }));
  return (await save.union(mark).union(stop).executeTakeFirst()) !== undefined;
}

export async function deleteUnapprovedCases(db: Database, authorId: string): Promise<void> {
  await db
    .deleteFrom('cases')
    .where('authorId', '=', authorId)
    .where('status', 'in', ['pending', 'rejected'])
    .execute();
}
