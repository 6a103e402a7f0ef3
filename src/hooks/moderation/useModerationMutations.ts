import { CASE_CONTENT_KEYS, QUERY_KEYS } from '@/constants/queryKeys';
import type { Verification } from '@/models/case';
import type { NewCaseReport } from '@/models/community';
import type { CaseReview } from '@/models/moderation';
import { discardImportedDraft } from '@/services/api/importedDrafts';
import {
  approveCase,
  closeCaseReports,
  moderateCase,
  moderateUser,
  rejectCase,
  reportCase,
} from '@/services/api/moderation';

import { type ApiMutation, useApiMutation } from '../common/useApiMutation';

export function useReportCase(caseId: string): ApiMutation<NewCaseReport> {
  return useApiMutation({
    sendRequest: (api, report: NewCaseReport) => reportCase(api, caseId, report),
    changedKeys: [QUERY_KEYS.moderation],
    successMessage: 'Thanks. A moderator will look at this case.',
  });
}

export function useApproveCase({ case: { id }, revision }: CaseReview): ApiMutation<Verification> {
  return useApiMutation({
    sendRequest: (api, verification: Verification) =>
      approveCase(api, id, { verification, revision }),
    changedKeys: CASE_CONTENT_KEYS,
    successMessage: 'Approved. It’s on the map.',
  });
}

export function useRejectCase({ case: { id }, revision }: CaseReview): ApiMutation<string> {
  return useApiMutation({
    sendRequest: (api, reason: string) => rejectCase(api, id, { reason, revision }),
    changedKeys: CASE_CONTENT_KEYS,
    successMessage: 'Rejected. The author will see your reason.',
  });
}

export function useCloseReports({ case: { id }, reports }: CaseReview): ApiMutation {
  const reportIds = reports.map((report) => report.id);
  return useApiMutation({
    sendRequest: (api) => closeCaseReports(api, id, reportIds),
    changedKeys: [QUERY_KEYS.moderation],
    successMessage: 'Reports closed. The case stays on the map.',
  });
}

export function useMarkAccessChecked(caseId: string): ApiMutation {
  return useApiMutation({
    sendRequest: (api) => moderateCase(api, caseId, 'check-access'),
    changedKeys: CASE_CONTENT_KEYS,
    successMessage: 'Access marked as checked today.',
  });
}

export function useRepublishCase(caseId: string): ApiMutation {
  return useApiMutation({
    sendRequest: (api) => moderateCase(api, caseId, 'republish'),
    changedKeys: CASE_CONTENT_KEYS,
    successMessage: 'The case is back on the map.',
  });
}

export function useUnpublishCase(caseId: string): ApiMutation {
  return useApiMutation({
    sendRequest: (api) => moderateCase(api, caseId, 'unpublish'),
    changedKeys: CASE_CONTENT_KEYS,
    successMessage: 'The case is off the map.',
    onUndo: useRepublishCase(caseId).mutate,
  });
}

export function useReinstateUser(userId: string, displayName: string): ApiMutation {
  return useApiMutation({
    sendRequest: (api) => moderateUser(api, userId, 'reinstate'),
    changedKeys: [QUERY_KEYS.moderation],
    successMessage: `${displayName} can post again.`,
  });
}

export function useSuspendUser(userId: string, displayName: string): ApiMutation {
  return useApiMutation({
    sendRequest: (api) => moderateUser(api, userId, 'suspend'),
    changedKeys: [QUERY_KEYS.moderation],
    successMessage: `${displayName} is suspended from posting.`,
    onUndo: useReinstateUser(userId, displayName).mutate,
  });
}

export function useDiscardImportedDraft(draftId: string): ApiMutation {
  return useApiMutation({
    sendRequest: (api) => discardImportedDraft(api, draftId),
    changedKeys: [QUERY_KEYS.moderation],
    successMessage: 'Draft discarded.',
  });
}
