import {
  sql,
  type Insertable,
  type Selectable,
  type SelectQueryBuilder,
  type Updateable,
} from 'kysely';
import type { Database } from '../../db/database.js';
import type { Cases, DB } from '../../db/tables.js';
import { toCase, type CaseRow } from './cases.mapper.js';
import type { Case } from './cases.schemas.js';

export type StoredCase = Selectable<Cases>;
export type CaseChanges = Updateable<Cases>;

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

export function findCaseForUpdate(
  transaction: Database,
  caseId: string,
): Promise<StoredCase | undefined> {
  return transaction
    .selectFrom('cases')
    .selectAll()
    .where('id', '=', caseId)
    .forNoKeyUpdate()
    .executeTakeFirst();
}

/** Returns the id, or undefined if a case already has it. */
export async function insertCase(
  db: Database,
  values: Insertable<Cases>,
): Promise<string | undefined> {
  const row = await db
    .insertInto('cases')
    .values(values)
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returning('id')
    .executeTakeFirst();
  return row?.id;
}

export async function insertCases(db: Database, cases: Insertable<Cases>[]): Promise<void> {
  if (cases.length > 0) await db.insertInto('cases').values(cases).execute();
}

export async function updateCase(
  db: Database,
  caseId: string,
  changes: CaseChanges,
): Promise<void> {
  await db.updateTable('cases').set(changes).where('id', '=', caseId).execute();
}

export async function deleteCase(db: Database, caseId: string): Promise<void> {
  await db.deleteFrom('cases').where('id', '=', caseId).execute();
}

export async function deleteUnapprovedCases(db: Database, authorId: string): Promise<void> {
  await db
    .deleteFrom('cases')
    .where('authorId', '=', authorId)
    .where('status', 'in', ['pending', 'rejected'])
    .execute();
}
