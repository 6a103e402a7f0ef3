import { OperatorError } from '../../../common/operatorError.js';

/** The rows of a full spreadsheet. It bounds memory for a large file of very short rows. */
export const MAX_ROW_COUNT = 1_048_576;

/** A CSV record or a map feature, as the text that the file holds. */
export interface SourceRow {
  /** From 1: the spreadsheet row of a CSV record, or the position of a feature in its file. */
  rowNumber: number;
  headers: string[];
  values: string[];
  /** The geometry of a feature, which takes precedence over coordinate columns. */
  point?: { lat: string; lng: string };
  /** Set when the structure of the row already rules out an import. */
  skipReason?: string;
}

export function createSkippedRow(rowNumber: number, skipReason: string): SourceRow {
  return { rowNumber, headers: [], values: [], skipReason };
}

export function assertWithinRowLimit(rowCount: number): void {
  if (rowCount <= MAX_ROW_COUNT) return;
  throw new OperatorError(
    `The file has more than ${MAX_ROW_COUNT} rows. Split it into smaller files.`,
  );
}

/** Runs a library's `parse` function, and rethrows its error after `explanation`. */
export function runParser<Result>(parse: () => Result, explanation: string): Result {
  try {
    return parse();
  } catch (error) {
    throw new OperatorError(`${explanation} (${(error as Error).message})`, { cause: error });
  }
}
