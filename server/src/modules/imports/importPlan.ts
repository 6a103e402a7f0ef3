import { randomUUID } from 'node:crypto';
import type { CaseForm } from '../submissions/submissions.schemas.js';
import { getFieldValues, type FieldsByHeader } from './columns.js';
import type { SourceRow } from './formats/sourceRow.js';
import { publishableCaseSchema, type RowFields } from './imports.schemas.js';
import { describeIssues, type RowResult } from './report.js';
import { parseRow } from './rowParser.js';

export interface PlanOptions {
  /** Values for the rows that have no valid one of their own. */
  defaults?: Pick<RowFields, 'category' | 'credit'>;
  shouldPublish?: boolean;
}

/** A row that the import adds, unless it is a duplicate. */
export interface ValidRow extends RowResult {
  id: string;
  fields: RowFields;
  /** Present if the row is published. */
  form?: CaseForm;
}

export function isValidRow(row: RowResult): row is ValidRow {
  return row.outcome !== 'skipped';
}

/** Decides from the row alone whether it is skipped, published or imported as a draft. */
export function planRow(
  row: SourceRow,
  fieldsByHeader: FieldsByHeader,
  { defaults, shouldPublish }: PlanOptions,
): RowResult | ValidRow {
  const { rowNumber, skipReason } = row;
  if (skipReason) return { rowNumber, outcome: 'skipped', reasons: [skipReason] };

  const values = getFieldValues(row, fieldsByHeader);
  const { fields, problems } = parseRow(values, row.point ? 'geometry' : 'columns');
  if (!fields) return { rowNumber, outcome: 'skipped', reasons: problems };

  fields.category ??= defaults?.category;
  fields.credit ??= defaults?.credit;
  const id = fields.lorepikeId ?? randomUUID();
  const draft: ValidRow = { rowNumber, outcome: 'imported', reasons: problems, id, fields };
  return shouldPublish && problems.length === 0 ? planPublication(draft) : draft;
}

function planPublication(draft: ValidRow): ValidRow {
  const { fields } = draft;
  const { data: form, error } = publishableCaseSchema.safeParse(fields);
  const reasons = error ? describeIssues(error, fields) : [];
  // The case form allows an empty note, so an exported case may have been approved without one.
  if (!fields.accessNote && !fields.lorepikeId) reasons.push('accessNote is missing');
  return reasons.length > 0 ? { ...draft, reasons } : { ...draft, outcome: 'published', form };
}
