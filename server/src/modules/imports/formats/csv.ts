import { maxBy } from 'es-toolkit';
import Papa from 'papaparse';
import { OperatorError } from '../../../common/operatorError.js';
import { unescapeFormula } from '../../exports/formulaEscaping.js';
import { mapColumns, type ColumnOverrides } from '../columns.js';
import {
  assertWithinRowLimit,
  createSkippedRow,
  MAX_ROW_COUNT,
  type SourceRow,
} from './sourceRow.js';

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH_ROW_COUNT = 50;
const HEADER_SEARCH_LENGTH = 100_000;

interface CsvLayout {
  delimiter: string;
  newline: '\r' | '\n';
  headerIndex: number;
}

export function parseCsv(text: string, columnOverrides: ColumnOverrides): SourceRow[] {
  const layout = findLayout(text, columnOverrides);
  if (!layout) return [];

  const records = parseRecords(text, layout);
  const headers = (records[layout.headerIndex] ?? []).map((header) => header.trim());
  return records.flatMap((values, index) =>
    index > layout.headerIndex && values.some(hasText)
      ? toSourceRow(index + 1, headers, values)
      : [],
  );
}

/** The header is the row that names the most fields under any delimiter, and then the widest. */
function findLayout(text: string, columnOverrides: ColumnOverrides): CsvLayout | undefined {
  const sample = text.slice(0, HEADER_SEARCH_LENGTH);
  const candidates = DELIMITERS.flatMap((delimiter) => {
    const { data, meta } = Papa.parse<string[]>(sample, {
      delimiter,
      preview: HEADER_SEARCH_ROW_COUNT,
    });
    return data.map((values, headerIndex) => ({
      delimiter,
      // Splitting at LF also reads CRLF and a mix of the two, because values are trimmed.
      newline: meta.linebreak === '\r' ? ('\r' as const) : ('\n' as const),
      headerIndex,
      fieldCount: new Set(mapColumns(values, columnOverrides).values()).size,
      cellCount: values.filter(hasText).length,
    }));
  });
  const maxFieldCount = Math.max(...candidates.map(({ fieldCount }) => fieldCount));
  return maxBy(
    candidates.filter(({ fieldCount }) => fieldCount === maxFieldCount),
    ({ cellCount }) => cellCount,
  );
}

function parseRecords(text: string, { delimiter, newline }: CsvLayout): string[][] {
  const { data, errors } = Papa.parse<string[]>(trimQuotedCells(text, delimiter), {
    delimiter,
    newline,
    preview: MAX_ROW_COUNT + 1,
    // Fast mode splits the whole text before it applies `preview`.
    fastMode: false,
  });
  assertWithinRowLimit(data.length);
  const [error] = errors;
  if (!error) return data;
  // After an unbalanced quote, the boundaries of the following rows are unknown.
  throw new OperatorError(
    `Row ${(error.row ?? 0) + 1} is not valid CSV (${error.message}). Close the cell's quote, and double each quote inside it.`,
  );
}

/** Papa Parse reads a quote that follows a space as part of the value. */
function trimQuotedCells(text: string, delimiter: string): string {
  const boundary = `[${delimiter}\r\n]`;
  const quotedCell = new RegExp(
    `(?<=^|${boundary}) *("[^"]*(?:""[^"]*)*") *(?=${boundary}|$)`,
    'g',
  );
  // Looking first spares most files a second copy of the text in memory.
  for (const [cell, trimmedCell] of text.matchAll(quotedCell)) {
    if (cell !== trimmedCell) return text.replace(quotedCell, '$1');
  }
  return text;
}

function toSourceRow(rowNumber: number, headers: string[], values: string[]): SourceRow {
  if (values.slice(headers.length).some(hasText)) {
    return createSkippedRow(
      rowNumber,
      `has ${values.length} cells under ${headers.length} headers; quote each value that contains the delimiter`,
    );
  }
  return { rowNumber, headers, values: values.map(unescapeFormula) };
}

function hasText(value: string): boolean {
  return value.trim() !== '';
}
