import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';

import { useCurrentUserId, useHasActiveSession } from './useSession';

type SyncOptions = Pick<
  UseQueryOptions<null>,
  'staleTime' | 'refetchOnMount' | 'subscribed' | 'notifyOnChangeProps'
>;

/**
 * Runs `synchronize`, which writes its result to a store, on sign-in, on foreground and on
 * reconnect. A failure shows no toast.
 */
export function useUserSync(
  queryKey: string[],
  synchronize: (signal: AbortSignal) => Promise<void>,
  options?: SyncOptions,
): UseQueryResult<null> {
  return useQuery({
    queryKey: [...queryKey, useCurrentUserId()],
    enabled: useHasActiveSession(),
    queryFn: ({ signal }) => synchronize(signal).then(() => null),
    meta: { errorToast: 'none' },
    ...options,
  });
}
