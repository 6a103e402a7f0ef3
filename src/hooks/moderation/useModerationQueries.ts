import { useIsFocused, useRoute } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { QUERY_KEYS } from '@/constants/queryKeys';
import type { Page, PageRequest } from '@/models/api';
import type { CaseDraft, CaseReview, QueueCounts } from '@/models/moderation';
import type { ApiClient } from '@/services/api/client';
import { getImportedDraft } from '@/services/api/importedDrafts';
import { getCaseReview } from '@/services/api/moderation';
import { getQueueCounts } from '@/services/api/moderationQueues';

import { useCurrentUser } from '../account/useSession';
import { type PagedQuery, usePagedQuery } from '../common/usePagedQuery';
import { useRuntime } from '../common/useRuntime';

export function useIsModerator(): boolean {
  return useCurrentUser()?.role === 'moderator';
}

/** Reloads each time that the calling screen comes into view. */
export function useQueueCounts(): UseQueryResult<QueueCounts> {
  const { api } = useRuntime();
  return useQuery({
    queryKey: [QUERY_KEYS.moderation, 'counts'],
    queryFn: ({ signal }) => getQueueCounts(api, signal),
    subscribed: useIsFocused(),
    staleTime: 0,
    meta: { errorToast: 'none' },
  });
}

export function useQueue<Item>(
  queueKey: string[],
  listItems: (api: ApiClient, request: PageRequest) => Promise<Page<Item>>,
): PagedQuery<Item> {
  const { api } = useRuntime();
  return usePagedQuery({
    queryKey: [QUERY_KEYS.moderation, 'queue', ...queueKey],
    getPage: (request) => listItems(api, request),
    staleTime: 0,
  });
}

/** Each screen loads its own copy, so that no decision or edit starts from a stale revision. */
export function useCaseReview(caseId: string): UseQueryResult<CaseReview> {
  const { api } = useRuntime();
  return useQuery({
    queryKey: [QUERY_KEYS.moderation, 'review', caseId, useRoute().key],
    queryFn: ({ signal }) => getCaseReview(api, caseId, signal),
    gcTime: 0,
    meta: { errorToast: 'transient' },
  });
}

export function useImportedDraft(draftId: string): UseQueryResult<CaseDraft> {
  const { api } = useRuntime();
  return useQuery({
    queryKey: [QUERY_KEYS.moderation, 'draft', draftId],
    queryFn: ({ signal }) => getImportedDraft(api, draftId, signal),
    gcTime: 0,
    meta: { errorToast: 'none' },
  });
}
