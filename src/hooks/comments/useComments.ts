import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import { QUERY_KEYS } from '@/constants/queryKeys';
import type { BlockedUser, CaseComment, CommentPage } from '@/models/community';
import { listBlockedUsers, listComments } from '@/services/api/comments';

import { useCurrentUserId } from '../account/useSession';
import {
  CURSOR_OPTIONS,
  flattenPages,
  type PagedQuery,
  usePagedQuery,
} from '../common/usePagedQuery';
import { useRuntime } from '../common/useRuntime';

/** The count and the list share one query, so Comments opens already loaded. */
function useCommentPages<Data>(
  caseId: string,
  select: (data: InfiniteData<CommentPage>) => Data,
  errorToast: 'transient' | 'none',
): UseInfiniteQueryResult<Data> {
  const { api } = useRuntime();
  return useInfiniteQuery({
    queryKey: [QUERY_KEYS.comments, caseId, useCurrentUserId()],
    queryFn: ({ pageParam, signal }) => listComments(api, caseId, { cursor: pageParam, signal }),
    ...CURSOR_OPTIONS,
    select,
    meta: { errorToast },
  });
}

export function useComments(caseId: string): PagedQuery<CaseComment> {
  return useCommentPages(caseId, flattenPages, 'transient');
}

export function useCommentCount(caseId: string): number | undefined {
  return useCommentPages(caseId, ({ pages }) => pages[0]?.totalCount, 'none').data;
}

export function useBlockedUsers(): PagedQuery<BlockedUser> {
  const { api } = useRuntime();
  return usePagedQuery({
    queryKey: [QUERY_KEYS.blocks, useCurrentUserId()],
    getPage: (request) => listBlockedUsers(api, request),
  });
}
