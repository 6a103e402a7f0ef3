import { chunk } from 'es-toolkit';

// A statement takes at most 65,535 parameters.
const BATCH_ROW_COUNT = 1000;

/** Splits `rows` into batches that each fit one multi-row INSERT. */
export function splitIntoBatches<Row>(rows: Row[]): Row[][] {
  return chunk(rows, BATCH_ROW_COUNT);
}
