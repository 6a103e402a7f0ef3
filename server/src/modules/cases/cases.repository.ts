import type { SelectQueryBuilder } from 'kysely';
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

export async function isSavedOrFound(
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
  return (await save.union(mark).executeTakeFirst()) !== undefined;
}

export async function deleteUnapprovedCases(db: Database, authorId: string): Promise<void> {
  await db
    .deleteFrom('cases')
    .where('authorId', '=', authorId)
    .where('status', 'in', ['pending', 'rejected'])
    .execute();
}
