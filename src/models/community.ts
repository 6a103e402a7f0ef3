import type { components } from './apiSchema';

export type BlockedUser = components['schemas']['BlockedUser'];
export type CaseComment = components['schemas']['Comment'];
export type CaseReport = components['schemas']['CaseReport'];
export type CaseReportReason = components['schemas']['CaseReportReason'];
export type DuplicateCase = components['schemas']['DuplicateCase'];
export type NewCaseReport = components['schemas']['NewCaseReport'];
export type NewComment = components['schemas']['NewComment'];
export type CommentPage = components['schemas']['CommentPage'];
export type SubmissionPage = components['schemas']['SubmissionPage'];
