import { z } from 'zod';
import { nameSchema } from '../../common/namedSchemas.js';
import { createTextSchema, idSchema, timestampSchema } from '../../common/schemas.js';

const reportTextSchema = createTextSchema(0, 500).optional();

export const caseReportReasonSchema = nameSchema(
  'CaseReportReason',
  z.enum(['private_property', 'unsafe', 'closed_or_gone', 'wrong_location', 'offensive', 'other']),
);

export const newCaseReportSchema = nameSchema(
  'NewCaseReport',
  z.object({ reason: caseReportReasonSchema, note: reportTextSchema }),
);

export const caseReportSchema = nameSchema(
  'CaseReport',
  z.object({
    id: idSchema,
    reason: caseReportReasonSchema,
    note: z.string(),
    createdAt: timestampSchema,
  }),
);

export const newCommentReportSchema = z.object({ reason: reportTextSchema });

export type NewCaseReport = z.output<typeof newCaseReportSchema>;
export type CaseReport = z.output<typeof caseReportSchema>;
