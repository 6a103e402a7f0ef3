import { sortBy, zipObject } from 'es-toolkit';
import type { Insertable } from 'kysely';
import { splitIntoBatches } from '../../db/batches.js';
import type { Database } from '../../db/database.js';
import type { CaseDrafts, Cases } from '../../db/tables.js';
import { insertCases } from '../cases/cases.repository.js';
import { formatLocality } from '../cases/locality.js';
import { insertDrafts } from '../drafts/drafts.repository.js';
import { findNearestTowns } from '../places/places.repository.js';
import type { Place } from '../places/places.schemas.js';
import type { ValidRow } from './importPlan.js';
import { insertImportedRows } from './imports.repository.js';

export async function writeRows(
  transaction: Database,
  fileName: string,
  rows: ValidRow[],
  onBatchEnd: (rowCount: number) => void,
): Promise<void> {
  // Drafts keep the file's order. Cases go west to east, so that a batch updates few map cells.
  const orderedRows = sortBy(rows, [({ form }) => form?.lng ?? 0]);
  for (const batch of splitIntoBatches(orderedRows)) {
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
  const townsByRowId = await findMissingTowns(db, rows);
  return rows.flatMap(({ id, fields, form }) => {
    if (!form) return [];
    const { lorepikeId, ...columns } = fields;
    return {
      ...columns,
      ...form,
      id,
      locality: fields.locality ?? formatLocality(fields, townsByRowId[id]),
      // An access check is a moderator's change, which seeding must not undo.
      moderatedAt: fields.accessCheckedAt,
      status: 'approved',
      source: 'imported',
    };
  });
}

/** Returns, by row id, the nearest town of each published row that has no locality of its own. */
async function findMissingTowns(db: Database, rows: ValidRow[]): Promise<Record<string, Place>> {
  const lookupRows = rows.filter(({ fields, form }) => form && fields.locality === undefined);
  const rowIds = lookupRows.map(({ id }) => id);
  const points = lookupRows.map(({ fields }) => fields);
  return zipObject(rowIds, await findNearestTowns(db, points));
}
