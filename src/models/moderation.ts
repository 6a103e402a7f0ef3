import type { components } from './apiSchema';

export type CaseDraft = components['schemas']['CaseDraft'];
export type CaseDraftSummary = components['schemas']['CaseDraftSummary'];
export type CaseReview = components['schemas']['CaseReview'];
export type QueueCounts = components['schemas']['QueueCounts'];
export type Rejection = components['schemas']['Rejection'];
export type ReportedCase = components['schemas']['ReportedCase'];
export type ReportedComment = components['schemas']['ReportedComment'];
export type SuspendedUser = components['schemas']['SuspendedUser'];

export type QueueId =
  | 'submissions'
  | 'reportedCases'
  | 'reportedComments'
  | 'imported'
  | 'unpublished'
  | 'suspendedUsers';
