import { countRows } from '../../common/countRows.js';
import { fetchPageByTime, type Page, type TimeCursor } from '../../common/pagination.js';
import type { Database } from '../../db/database.js';
import type { FoundMarks } from '../../db/tables.js';
import { toCase } from '../cases/cases.mapper.js';
import { selectCases } from '../cases/cases.repository.js';
import type { FoundMark } from './found.schemas.js';

const PAGE_SIZE = 100;

export async function insertFoundMark(db: Database, row: FoundMarks): Promise<void> {
  await db.insertInto('foundMarks').values(row).execute();
}

export async function findFoundTime(
  db: Database,
  userId: string,
  caseId: string,
): Promise<Date | undefined> {
  const row = await db
    .selectFrom('foundMarks')
    .select('foundAt')
    .where('userId', '=', userId)
    .where('caseId', '=', caseId)
    .executeTakeFirst();
  return row?.foundAt;
}

export function countFoundMarks(db: Database, userId: string): Promise<number> {
  return countRows(db.selectFrom('foundMarks').where('userId', '=', userId));
}

export function findFoundMarks(
  db: Database,
  userId: string,
  cursor: TimeCursor | undefined,
): Promise<Page<FoundMark>> {
  return fetchPageByTime(
    selectCases(db)
      .innerJoin('foundMarks', 'foundMarks.caseId', 'cases.id')
      .select('foundAt')
      .where('foundMarks.userId', '=', userId),
    { sortColumns: ['foundAt', 'caseId'], cursor, pageSize: PAGE_SIZE },
    (row) => ({ caseId: row.id, foundAt: row.foundAt, case: toCase(row) }),
  );
}
