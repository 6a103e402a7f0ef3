import type { z } from 'zod';
import type { FieldsByHeader } from './columns.js';

export type RowOutcome = 'imported' | 'published' | 'duplicate' | 'skipped';

const OUTCOME_LABELS: Record<RowOutcome, string> = {
  imported: 'Imported as draft',
  published: 'Published',
  duplicate: 'Duplicate',
  skipped: 'Skipped',
};

const MAX_QUOTED_LENGTH = 60;

export interface RowResult {
  rowNumber: number;
  outcome: RowOutcome;
  reasons: string[];
}

export interface ImportReport {
  headers: string[];
  fieldsByHeader: FieldsByHeader;
  /** Exactly one for each row of the file. */
  results: RowResult[];
}

/** Describes each issue by its field and the value that `input` has for it. */
export function describeIssues(error: z.ZodError, input: Record<string, unknown>): string[] {
  return error.issues.map((issue) => {
    const field = issue.path.join('.');
    const value = input[field];
    if (field === '') return issue.message;
    if (typeof value !== 'string') return `${field} is missing`;

    const length = [...value].length;
    if (issue.code === 'too_big')
      return `${field} has ${length} characters, maximum ${issue.maximum}`;
    if (issue.code === 'too_small')
      return `${field} has ${length} characters, minimum ${issue.minimum}`;
    return `${quoteField(field, value)}: ${issue.message}`;
  });
}

export function quoteField(field: string, value: string): string {
  const ellipsis = value.length > MAX_QUOTED_LENGTH ? '…' : '';
  return `${field} ${JSON.stringify(value.slice(0, MAX_QUOTED_LENGTH) + ellipsis)}`;
}

/** The summary comes last, so that it stays on screen after a long list of rows. */
export function formatReport({ headers, fieldsByHeader, results }: ImportReport): string {
  const sections = [
    formatRows(results),
    formatColumns(headers, fieldsByHeader),
    formatSummary(results),
  ];
  return sections
    .filter((lines) => lines.length > 0)
    .map((lines) => lines.join('\n'))
    .join('\n\n');
}

function formatRows(results: RowResult[]): string[] {
  return results
    .filter(({ reasons }) => reasons.length > 0)
    .map(
      ({ rowNumber, outcome, reasons }) =>
        `Row ${rowNumber}: ${OUTCOME_LABELS[outcome]}: ${reasons.join('; ')}`,
    );
}

function formatColumns(headers: string[], fieldsByHeader: FieldsByHeader): string[] {
  const readColumns = [...fieldsByHeader].map(([header, field]) => `${field}=${header}`);
  const ignoredColumns = headers.filter((header) => header !== '' && !fieldsByHeader.has(header));
  return [
    `Columns read: ${readColumns.join(', ')}`,
    `Columns ignored: ${ignoredColumns.join(', ') || 'none'}`,
  ];
}

function formatSummary(results: RowResult[]): string[] {
  const countLines = Object.entries(OUTCOME_LABELS).map(
    ([outcome, label]) =>
      `${label}: ${results.filter((result) => result.outcome === outcome).length}`,
  );
  return [`Rows: ${results.length}`, ...countLines];
}
