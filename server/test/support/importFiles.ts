import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { uniq } from 'es-toolkit';
import Papa from 'papaparse';
import { onTestFinished } from 'vitest';
import type { Database } from '../../src/db/database.js';
import { isValidRow } from '../../src/modules/imports/importPlan.js';
import {
  importCases,
  planImport,
  type ImportOptions,
} from '../../src/modules/imports/imports.service.js';
import { TEST_POINT } from './factories.js';

type CsvRow = Record<string, string | number>;

/** The least that a draft needs. */
export const DRAFT_ROW = { title: 'The Lantern at Mill Creek', ...TEST_POINT };

/** A row that meets every rule of a case. */
export const COMPLETE_ROW = {
  ...DRAFT_ROW,
  category: 'ghost_lore',
  story: 'Drivers report a swinging light that follows the creek after dark.',
  accessLat: 38.845,
  accessLng: -82.137,
  accessNote: 'Visible from the public sidewalk.',
};

/** Returns a path in a directory that is deleted after the current test. */
export async function createTemporaryPath(fileName: string) {
  const directory = await mkdtemp(join(tmpdir(), 'lorepike-import-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  return join(directory, fileName);
}

export async function writeTestFile(fileName: string, content: string | Buffer) {
  const filePath = await createTemporaryPath(fileName);
  await writeFile(filePath, content);
  return filePath;
}

export function writeCsvFile(rows: CsvRow[]) {
  return writeTestFile(
    'cases.csv',
    Papa.unparse(rows, { columns: uniq(rows.flatMap(Object.keys)) }),
  );
}

export async function importRows(db: Database, rows: CsvRow[], options?: ImportOptions) {
  const { results } = await importCases(db, await writeCsvFile(rows), options);
  return results;
}

/** Reads `content` without a database: the fields of each valid row, and each reported reason. */
export async function parseTestFile(
  fileName: string,
  content: string | Buffer,
  options: ImportOptions = {},
) {
  const { results } = await planImport(await writeTestFile(fileName, content), options);
  return {
    rows: results.filter(isValidRow).map(({ fields }) => fields),
    reasons: results.flatMap(({ rowNumber, reasons }) =>
      reasons.map((reason) => `${rowNumber}: ${reason}`),
    ),
  };
}

export function selectAllDrafts(db: Database) {
  return db.selectFrom('caseDrafts').selectAll().orderBy('queuePosition').execute();
}

export function selectAllCases(db: Database) {
  return db.selectFrom('cases').selectAll().orderBy('title').execute();
}
