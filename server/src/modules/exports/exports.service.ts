import { createWriteStream } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { selectByExtension } from '../../common/fileExtensions.js';
import { OperatorError } from '../../common/operatorError.js';
import type { Database } from '../../db/database.js';
import type { Case } from '../cases/cases.schemas.js';
import { formatCsv, formatGeoJson, type ExportFormatter } from './exportFormats.js';
import { streamApprovedCases } from './exports.repository.js';

const FORMATTERS_BY_EXTENSION: Record<string, ExportFormatter> = {
  '.csv': formatCsv,
  '.geojson': formatGeoJson,
  '.json': formatGeoJson,
};

/** Writes every approved case to `filePath`, and returns their number. */
export async function exportCases(db: Database, filePath: string): Promise<number> {
  const formatCases = selectByExtension(FORMATTERS_BY_EXTENSION, filePath);
  let caseCount = 0;

  async function* countCases(cases: AsyncIterable<Case>): AsyncGenerator<Case> {
    for await (const caseRecord of cases) {
      caseCount += 1;
      yield caseRecord;
    }
  }

  await replaceFile(filePath, formatCases(countCases(streamApprovedCases(db))));
  return caseCount;
}

/** Writes beside `filePath` and then renames, so that a failed export keeps the previous file. */
async function replaceFile(filePath: string, chunks: AsyncIterable<string>): Promise<void> {
  const temporaryPath = `${filePath}.${process.pid}.tmp`;
  try {
    await pipeline(chunks, createWriteStream(temporaryPath));
    await rename(temporaryPath, filePath);
  } catch (error) {
    await rm(temporaryPath, { force: true });
    const { path, code } = error as NodeJS.ErrnoException;
    throw path === temporaryPath ? new OperatorError(`Cannot write ${filePath} (${code})`) : error;
  }
}
