import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { QUERY_KEYS } from '@/constants/queryKeys';
import type { PageRequest } from '@/models/api';
import type { Case } from '@/models/case';
import type { SubmissionPage } from '@/models/community';
import type { AppRuntime } from '@/runtime/appRuntime';
import { getCase } from '@/services/api/cases';
import { listSubmissions, withdrawSubmission } from '@/services/api/submissions';

import { useCurrentUserId, useHasActiveSession } from '../account/useSession';
import { type ApiMutation, useApiMutation } from '../common/useApiMutation';
import { type PagedQuery, usePagedQuery } from '../common/usePagedQuery';
import { useRuntime } from '../common/useRuntime';

async function loadSubmissions(
  { api, caseCache }: AppRuntime,
  request: PageRequest,
): Promise<SubmissionPage> {
  const page = await listSubmissions(api, request);
  caseCache.updateCases(page.items);
  return page;
}

/** The first page, with the user's pending count. */
export function useRecentSubmissions(): UseQueryResult<SubmissionPage> {
  const runtime = useRuntime();
  return useQuery({
    queryKey: [QUERY_KEYS.submissions, 'recent', useCurrentUserId()],
    queryFn: ({ signal }) => loadSubmissions(runtime, { signal }),
    enabled: useHasActiveSession(),
    // Profile stays mounted, so this reloads the statuses each time that it comes into view.
    subscribed: useIsFocused(),
    staleTime: 0,
    meta: { errorToast: 'none' },
  });
}

export function useSubmissions(): PagedQuery<Case> {
  const runtime = useRuntime();
  return usePagedQuery({
    queryKey: [QUERY_KEYS.submissions, 'all', useCurrentUserId()],
    getPage: (request) => loadSubmissions(runtime, request),
    staleTime: 0,
  });
}

/** Never starts from a cached copy, which could undo a moderator's edit. */
export function useEditableSubmission(caseId: string): UseQueryResult<Case> {
  const { api } = useRuntime();
  return useQuery({
    queryKey: [QUERY_KEYS.submissions, 'detail', caseId],
    queryFn: ({ signal }) => getCase(api, caseId, signal),
    gcTime: 0,
    meta: { errorToast: 'none' },
  });
}

export function useWithdrawSubmission(caseId: string): ApiMutation {
  return useApiMutation({
    sendRequest: (api) => withdrawSubmission(api, caseId),
    changedKeys: [QUERY_KEYS.submissions, QUERY_KEYS.moderation],
    successMessage: 'Your case was withdrawn.',
  });
}
