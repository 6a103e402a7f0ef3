// A statement takes at most 65,535 parameters.
const BATCH_ROW_COUNT = 1000;

/** Splits `rows` into batches that each fit one multi-row INSERT. */
export function* splitIntoBatches<Row>(rows: Row[]): Generator<Row[]> {
  for (let index = 0; index < rows.length; index += BATCH_ROW_COUNT) {
    yield rows.slice(index, index + BATCH_ROW_COUNT);
  }
}
