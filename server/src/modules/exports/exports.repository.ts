import type { Database } from '../../db/database.js';
import { toCase } from '../cases/cases.mapper.js';
import { selectCases } from '../cases/cases.repository.js';
import type { Case } from '../cases/cases.schemas.js';

const BATCH_SIZE = 1000;

/** Yields every approved case in order of id, with one batch in memory at a time. */
export async function* streamApprovedCases(db: Database): AsyncGenerator<Case> {
  const query = selectCases(db).where('status', '=', 'approved').orderBy('id').limit(BATCH_SIZE);
  let rows = await query.execute();
  for (let lastRow = rows.at(-1); lastRow; lastRow = rows.at(-1)) {
    yield* rows.map(toCase);
    rows = await query.where('id', '>', lastRow.id).execute();
  }
}
