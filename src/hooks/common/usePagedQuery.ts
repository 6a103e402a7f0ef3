import {
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
  type QueryMeta,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import type { Page, PageRequest } from '@/models/api';
import type { Coverage } from '@/models/download';

/** `data` holds the items of every loaded page. */
export type PagedQuery<Item> = UseInfiniteQueryResult<Item[]>;

/** What a list shows: a `PagedQuery`, or the phone's answer in its place. */
export interface ListQuery<Item> extends Pick<
  PagedQuery<Item>,
  | 'data'
  | 'error'
  | 'refetch'
  | 'hasNextPage'
  | 'fetchNextPage'
  | 'isFetchingNextPage'
  | 'isFetchNextPageError'
> {
  /** Set while the list must say that it does not come from the server. */
  offlineCoverage?: Coverage;
}

export interface PagedQueryOptions<Item> {
  queryKey: QueryKey;
  getPage: (request: PageRequest) => Promise<Page<Item>>;
  staleTime?: number;
  meta?: QueryMeta;
}

export const CURSOR_OPTIONS = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: (page: Page<unknown>) => page.nextCursor,
};

export function flattenPages<Item>({ pages }: InfiniteData<Page<Item>>): Item[] {
  return pages.flatMap((page) => page.items);
}

export function usePagedQuery<Item>({
  getPage,
  ...options
}: PagedQueryOptions<Item>): PagedQuery<Item> {
  return useInfiniteQuery({
    ...options,
    queryFn: ({ pageParam, signal }) => getPage({ cursor: pageParam, signal }),
    ...CURSOR_OPTIONS,
    select: flattenPages,
  });
}
