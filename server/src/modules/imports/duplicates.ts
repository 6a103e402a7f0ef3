import { zip } from 'es-toolkit';
import { getDistanceM } from '../../common/geo.js';
import { splitIntoBatches } from '../../db/batches.js';
import type { Database } from '../../db/database.js';
import { DUPLICATE_RADIUS_M } from '../submissions/duplicates.repository.js';
import type { ValidRow } from './importPlan.js';
import { DUPLICATE_LATITUDE_SPAN, findStoredOriginals } from './imports.repository.js';

/** Describes, by row number, what each duplicate repeats: a case, an earlier import or row. */
export async function findDuplicateRows(
  db: Database,
  rows: ValidRow[],
  onBatchEnd: (rowCount: number) => void,
): Promise<Map<number, string>> {
  const originalsByRowNumber = new Map<number, string>();
  const acceptedRows = new RowIndex();
  for (const batch of splitIntoBatches(rows)) {
    for (const [row, { titleKey, storedOriginal }] of zip(
      batch,
      await findStoredOriginals(db, batch),
    )) {
      const earlierRow = acceptedRows.findOriginal(row, titleKey);
      const original = storedOriginal ?? (earlierRow && `row ${earlierRow.rowNumber}`);
      if (original) originalsByRowNumber.set(row.rowNumber, original);
      else acceptedRows.addRow(row, titleKey);
    }
    onBatchEnd(batch.length);
  }
  return originalsByRowNumber;
}

/** Groups rows by title and band of latitude, so that a file with one title throughout stays fast. */
class RowIndex {
  private readonly rowsById = new Map<string, ValidRow>();
  private readonly rowsByGroup = new Map<string, ValidRow[]>();

  addRow(row: ValidRow, titleKey: string): void {
    const groupKey = getGroupKey(row, titleKey, 0);
    this.rowsByGroup.set(groupKey, [...(this.rowsByGroup.get(groupKey) ?? []), row]);
    this.rowsById.set(row.id, row);
  }

  findOriginal(row: ValidRow, titleKey: string): ValidRow | undefined {
    // A moderator may have approved two cases with one title and point, and an export has both.
    if (row.fields.lorepikeId) return this.rowsById.get(row.id);
    return [-1, 0, 1]
      .flatMap((bandOffset) => this.rowsByGroup.get(getGroupKey(row, titleKey, bandOffset)) ?? [])
      .find(({ fields }) => getDistanceM(fields, row.fields) <= DUPLICATE_RADIUS_M);
  }
}

function getGroupKey({ fields }: ValidRow, titleKey: string, bandOffset: number): string {
  return `${titleKey}:${Math.floor(fields.lat / DUPLICATE_LATITUDE_SPAN) + bandOffset}`;
}
