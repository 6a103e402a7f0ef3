import type { Insertable } from 'kysely';
import { splitIntoBatches } from '../../db/batches.js';
import type { Database } from '../../db/database.js';
import type { CaseDrafts, Cases } from '../../db/tables.js';
import { insertCases } from '../cases/cases.repository.js';
import { getLocality } from '../cases/locality.js';
import { insertDrafts } from '../drafts/drafts.repository.js';
import type { ValidRow } from './importPlan.js';
import { insertImportedRows } from './imports.repository.js';

export async function writeRows(
  transaction: Database,
  fileName: string,
  rows: ValidRow[],
  onBatchEnd: (rowCount: number) => void,
): Promise<void> {
  for (const batch of splitIntoBatches(rows)) {
    await insertImportedRows(transaction, fileName, batch);
    await insertDrafts(transaction, batch.filter(({ form }) => !form).map(toDraftRow));
    await insertCases(transaction, await buildCaseRows(transaction, batch));
    onBatchEnd(batch.length);
  }
}

function toDraftRow({ id, fields }: ValidRow): Insertable<CaseDrafts> {
  const { lorepikeId, accessCheckedAt, ...columns } = fields;
  return { ...columns, id };
}

async function buildCaseRows(db: Database, rows: ValidRow[]): Promise<Insertable<Cases>[]> {
  const caseRows: Insertable<Cases>[] = [];
  for (const { id, fields, form } of rows) {
    if (!form) continue;
    const { lorepikeId, ...columns } = fields;
    caseRows.push({
      ...columns,
      ...form,
      id,
      locality: fields.locality ?? (await getLocality(db, fields)),
      // An access check is a moderator's change, which seeding must not undo.
      moderatedAt: fields.accessCheckedAt,
      status: 'approved',
      source: 'imported',
    });
  }
  return caseRows;
}
