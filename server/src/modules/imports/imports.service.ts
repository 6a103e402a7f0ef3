import { basename } from 'node:path';
import { uniq } from 'es-toolkit';
import type { Database } from '../../db/database.js';
import { resolveColumns } from './columns.js';
import { findDuplicateRows } from './duplicates.js';
import { readImportFile, type ReadOptions } from './importFile.js';
import { isValidRow, planRow, type PlanOptions, type ValidRow } from './importPlan.js';
import { lockImports, vacuumImportTables } from './imports.repository.js';
import type { ImportReport, RowResult } from './report.js';
import { writeRows } from './rowWriter.js';

interface ImportProgress {
  startPhase: (phase: string, rowCount: number) => void;
  advance: (rowCount: number) => void;
}

export interface ImportOptions extends ReadOptions, PlanOptions {
  isDryRun?: boolean;
  progress?: ImportProgress;
}

/** Imports the file in one transaction, so that a failed or interrupted import leaves nothing. */
export async function importCases(
  db: Database,
  filePath: string,
  options: ImportOptions = {},
): Promise<ImportReport> {
  const plan = await planImport(filePath, options);
  const validRows = plan.results.filter(isValidRow);
  const originalsByRowNumber = await db
    .transaction()
    .execute((transaction) => addNewRows(transaction, basename(filePath), validRows, options));
  if (!options.isDryRun) await vacuumImportTables(db);

  const results = plan.results.map(({ rowNumber, outcome, reasons }): RowResult => {
    const original = originalsByRowNumber.get(rowNumber);
    return original
      ? { rowNumber, outcome: 'duplicate', reasons: [`repeats ${original}`] }
      : { rowNumber, outcome, reasons };
  });
  return { ...plan, results };
}

/** Reads the file and decides each row's outcome, before duplicates are looked up. */
export async function planImport(
  filePath: string,
  options: ReadOptions & PlanOptions,
): Promise<ImportReport> {
  const rows = await readImportFile(filePath, options);
  const headers = uniq(uniq(rows.map((row) => row.headers)).flat());
  const fieldsByHeader = resolveColumns(rows, headers, options.columnOverrides ?? {});
  return {
    headers,
    fieldsByHeader,
    results: rows.map((row) => planRow(row, fieldsByHeader, options)),
  };
}

/** Writes the rows that are not duplicates, and returns the duplicates. */
async function addNewRows(
  transaction: Database,
  fileName: string,
  rows: ValidRow[],
  { isDryRun, progress }: ImportOptions,
): Promise<Map<number, string>> {
  const onBatchEnd = (rowCount: number): void => progress?.advance(rowCount);
  await lockImports(transaction);
  progress?.startPhase('Checking', rows.length);
  const originalsByRowNumber = await findDuplicateRows(transaction, rows, onBatchEnd);

  if (!isDryRun) {
    const newRows = rows.filter(({ rowNumber }) => !originalsByRowNumber.has(rowNumber));
    progress?.startPhase('Writing', newRows.length);
    await writeRows(transaction, fileName, newRows, onBatchEnd);
  }
  return originalsByRowNumber;
}
