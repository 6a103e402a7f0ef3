import { countRows } from '../../common/countRows.js';
import { fetchPageByTime, type Page, type TimeCursor } from '../../common/pagination.js';
import type { Database } from '../../db/database.js';
import type { CaseStatus } from '../../db/tables.js';
import { toCase } from '../cases/cases.mapper.js';
import { selectCases } from '../cases/cases.repository.js';
import type { Case } from '../cases/cases.schemas.js';

const PAGE_SIZE = 30;

export function countSubmissions(
  db: Database,
  authorId: string,
  status: CaseStatus,
): Promise<number> {
  return countRows(db.selectFrom('cases').where((eb) => eb.and({ authorId, status })));
}

export function findSubmissions(
  db: Database,
  authorId: string,
  cursor: TimeCursor | undefined,
): Promise<Page<Case>> {
  return fetchPageByTime(
    selectCases(db).where('authorId', '=', authorId),
    { sortColumns: ['createdAt', 'id'], cursor, pageSize: PAGE_SIZE },
    toCase,
  );
}
