import { fetchPageByTime, type Page, type TimeCursor } from '../../common/pagination.js';
import type { Database } from '../../db/database.js';
import { toCase } from '../cases/cases.mapper.js';
import { selectCases } from '../cases/cases.repository.js';
import type { SavedCase } from './saves.schemas.js';

const PAGE_SIZE = 100;

/** Returns `savedAt`, which an existing row keeps. */
export async function upsertSave(db: Database, userId: string, caseId: string): Promise<Date> {
  const { savedAt } = await db
    .insertInto('savedCases')
    .values({ userId, caseId })
    // DO NOTHING would return no row.
    .onConflict((conflict) => conflict.columns(['userId', 'caseId']).doUpdateSet({ caseId }))
    .returning('savedAt')
    .executeTakeFirstOrThrow();
  return savedAt;
}

export async function deleteSave(db: Database, userId: string, caseId: string): Promise<void> {
  await db
    .deleteFrom('savedCases')
    .where('userId', '=', userId)
    .where('caseId', '=', caseId)
    .execute();
}

export function findSavedCases(
  db: Database,
  userId: string,
  cursor: TimeCursor | undefined,
): Promise<Page<SavedCase>> {
  return fetchPageByTime(
    selectCases(db)
      .innerJoin('savedCases', 'savedCases.caseId', 'cases.id')
      .select('savedAt')
      .where('savedCases.userId', '=', userId),
    { sortColumns: ['savedAt', 'caseId'], cursor, pageSize: PAGE_SIZE },
    (row) => ({ caseId: row.id, savedAt: row.savedAt, case: toCase(row) }),
  );
}
