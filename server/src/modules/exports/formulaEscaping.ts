/**
 * The cells that Papa Parse prefixes with an apostrophe, so that a spreadsheet shows them as text.
 * A cell that only looks escaped gets one too, which makes `unescapeFormula` an exact inverse.
 */
export const FORMULA_PATTERN = /^'*[-+=@\t\r]/;

export function unescapeFormula(value: string): string {
  return value.startsWith("'") && FORMULA_PATTERN.test(value) ? value.slice(1) : value;
}
