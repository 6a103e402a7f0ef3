import { z } from 'zod';
import { nameSchema } from '../../common/namedSchemas.js';
import { createCursorSchema, timeCursorSchema } from '../../common/pagination.js';
import {
  createTextSchema,
  idSchema,
  timestampInputSchema,
  timestampSchema,
} from '../../common/schemas.js';
import { caseSchema, caseSummarySchema, verificationSchema } from '../cases/cases.schemas.js';
import { commentSchema } from '../comments/comments.schemas.js';
import { caseReportReasonSchema, caseReportSchema } from '../reports/reports.schemas.js';
import { caseFormSchema, duplicateCaseSchema } from '../submissions/submissions.schemas.js';

const isFlaggedSchema = z.boolean().describe('Whether the word filter matches the text.');
const revisionSchema = z
  .int()
  .optional()
  .describe('The reviewed revision. The request gets 409 if the case has been edited since.');

export const queueCountsSchema = nameSchema(
  'QueueCounts',
  z.object({
    submissionCount: z.int(),
    reportedCaseCount: z.int(),
    reportedCommentCount: z.int(),
    draftCount: z.int(),
  }),
);

export const caseQueueQuerySchema = z.object({
  status: z.enum(['pending', 'unpublished']).default('pending'),
  cursor: timeCursorSchema,
});

export const reportedCaseQuerySchema = z.object({
  cursor: createCursorSchema(
    z.object({ isUrgent: z.boolean(), time: timestampInputSchema, id: idSchema }),
  ),
});

export const reportedCaseSchema = nameSchema(
  'ReportedCase',
  z.object({
    ...caseSummarySchema.shape,
    reasons: z.array(caseReportReasonSchema),
    isUrgent: z.boolean().describe('Whether a report says private_property or unsafe.'),
    reportCount: z.int(),
    firstReportedAt: timestampSchema,
  }),
);

export const reportedCommentSchema = nameSchema(
  'ReportedComment',
  z.object({
    ...commentSchema.shape,
    caseTitle: z.string(),
    reasons: z.array(z.string()),
    isFlagged: isFlaggedSchema,
    isAuthorSuspended: z.boolean(),
    queuedAt: timestampSchema,
  }),
);

export const caseReviewSchema = nameSchema(
  'CaseReview',
  z.object({
    case: caseSchema,
    revision: z.int(),
    isFlagged: isFlaggedSchema,
    isAuthorSuspended: z.boolean(),
    reports: z.array(caseReportSchema),
    duplicates: z.array(duplicateCaseSchema),
  }),
);

export const suspendedUserSchema = nameSchema(
  'SuspendedUser',
  z.object({ id: idSchema, displayName: z.string(), suspendedAt: timestampSchema }),
);

export const approvalSchema = z.object({
  verification: verificationSchema.optional(),
  revision: revisionSchema,
});

export const rejectionSchema = nameSchema(
  'Rejection',
  z.object({ reason: createTextSchema(1, 500), revision: revisionSchema }),
);

export const caseEditSchema = z.object({ ...caseFormSchema.shape, ...approvalSchema.shape });

export const reportClosureSchema = z.object({ reportIds: z.array(idSchema).min(1) });

export type QueueCounts = z.output<typeof queueCountsSchema>;
export type CaseQueueQuery = z.output<typeof caseQueueQuerySchema>;
export type ReportedCaseCursor = z.output<typeof reportedCaseQuerySchema>['cursor'];
export type ReportedCase = z.output<typeof reportedCaseSchema>;
export type ReportedComment = z.output<typeof reportedCommentSchema>;
export type CaseReview = z.output<typeof caseReviewSchema>;
export type SuspendedUser = z.output<typeof suspendedUserSchema>;
export type Approval = z.output<typeof approvalSchema>;
export type Rejection = z.output<typeof rejectionSchema>;
export type CaseEdit = z.output<typeof caseEditSchema>;
