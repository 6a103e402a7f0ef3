import { useIsFocused } from '@react-navigation/native';
import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';

import { QUERY_KEYS } from '@/constants/queryKeys';
import { useCurrentUserId, useHasActiveSession } from '@/hooks/account/useSession';
import { type ApiMutation, useApiMutation } from '@/hooks/common/useApiMutation';
import { useDebouncedState } from '@/hooks/common/useDebouncedState';
import { type PagedQuery, usePagedQuery } from '@/hooks/common/usePagedQuery';
import { useRuntime } from '@/hooks/common/useRuntime';
import type { PageRequest } from '@/models/api';
import type { Case } from '@/models/case';
import { type CaseFormControl, caseFormSchema } from '@/models/caseForm';
import type { DuplicateCase, SubmissionPage } from '@/models/community';
import type { AppRuntime } from '@/runtime/appRuntime';
import { getCase } from '@/services/api/cases';
import {
  listDuplicateCases,
  listSubmissions,
  withdrawSubmission,
} from '@/services/api/submissions';

const DUPLICATE_DEBOUNCE_MS = 400;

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

/** Cases that have the form's title and lie near its pin. */
export function useDuplicateCases(control: CaseFormControl): DuplicateCase[] {
  const { api } = useRuntime();
  const [excludeId, typedTitle, point] = useWatch({ control, name: ['id', 'title', 'point'] });
  const [title, setTitle] = useDebouncedState(typedTitle, DUPLICATE_DEBOUNCE_MS);
  useEffect(() => setTitle(typedTitle), [setTitle, typedTitle]);

  const isTitleValid = caseFormSchema.shape.title.safeParse(title).success;
  const query = point && isTitleValid ? { ...point, title, excludeId } : undefined;
  const { data } = useQuery({
    queryKey: [QUERY_KEYS.cases, 'duplicates', query],
    queryFn: query ? ({ signal }) => listDuplicateCases(api, query, signal) : skipToken,
    meta: { errorToast: 'none' },
  });
  return data?.items ?? [];
}
