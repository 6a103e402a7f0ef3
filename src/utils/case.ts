import type { Case, CaseSummary } from '@/models/case';

export function isFullCase(caseRecord: Case | CaseSummary | undefined): caseRecord is Case {
  return caseRecord !== undefined && 'story' in caseRecord;
}

/** A summary has no status, because only approved cases are served as summaries. */
export function getCaseStatus(caseRecord: Case | CaseSummary): Case['status'] {
  return 'status' in caseRecord ? caseRecord.status : 'approved';
}
