import type { Insertable, Selectable, Updateable } from 'kysely';
import {
  createPage,
  paginateNewestFirst,
  type Page,
  type TimeCursor,
} from '../../common/pagination.js';
import type { Database } from '../../db/database.js';
import type { Cases, CaseStatus } from '../../db/tables.js';
import { toCase } from '../cases/cases.mapper.js';
import { selectCases } from '../cases/cases.repository.js';
import type { Case } from '../cases/cases.schemas.js';

const PAGE_SIZE = 30;

export type StoredCase = Selectable<Cases>;
export type CaseChanges = Updateable<Cases>;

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

export async function countSubmissions(
  db: Database,
  authorId: string,
  status: CaseStatus,
): Promise<number> {
  const { count } = await db
    .selectFrom('cases')
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .where((eb) => eb.and({ authorId, status }))
    .executeTakeFirstOrThrow();
  return count;
}

export async function findSubmissions(
  db: Database,
  authorId: string,
  cursor: TimeCursor | undefined,
): Promise<Page<Case>> {
  const rows = await selectCases(db)
    .where('authorId', '=', authorId)
    .$call((query) => paginateNewestFirst(query, ['createdAt', 'id'], cursor, PAGE_SIZE))
    .execute();
  return createPage(rows.map(toCase), PAGE_SIZE, ({ createdAt, id }) => ({ time: createdAt, id }));
}
