import { MutationCache, noop, QueryCache, QueryClient } from '@tanstack/react-query';

import { isTransientError } from '@/services/api/errors';
import type { AppStores } from '@/stores/appStores';

const STALE_TIME_MS = 30_000;

type ErrorMeta = {
  /** Which failures show a toast. Defaults to "all"; the caller shows the others inline. */
  errorToast?: 'all' | 'transient' | 'none';
};

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: ErrorMeta;
    mutationMeta: ErrorMeta;
  }
}

function shouldShowToast(error: Error, { errorToast = 'all' }: ErrorMeta = {}): boolean {
  return errorToast === 'all' || (errorToast === 'transient' && isTransientError(error));
}

/** A client that shows a toast with Retry for each failed query and mutation. */
export function createQueryClient(stores: AppStores): QueryClient {
  const { showError } = stores.toast.getState();
  const queryClient: QueryClient = new QueryClient({
    // "always" makes a call fail at once while offline. The default would pause it without a result.
    defaultOptions: {
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        retry: false,
        staleTime: STALE_TIME_MS,
      },
      mutations: { networkMode: 'always' },
    },
    queryCache: new QueryCache({
      onError: (error, query) => {
        const isExplainedByBanner = !stores.connectivity.getState().isConnected;
        if (isExplainedByBanner || !query.isActive() || !shouldShowToast(error, query.meta)) return;
        showError(error, () => {
          void queryClient.refetchQueries({
            type: 'active',
            predicate: ({ state }) => state.status === 'error',
          });
        });
      },
    }),
    mutationCache: new MutationCache({
      onError: (error, variables, _context, mutation) => {
        // The end of a session empties the cache. Retry would then send it as the next user.
        const isFromCurrentSession = queryClient
          .getMutationCache()
          .getAll()
          .some((cached) => cached === mutation);
        if (!isFromCurrentSession || !shouldShowToast(error, mutation.meta)) return;
        // A failed retry comes back to this handler, so its rejection needs no other one.
        showError(error, () => void mutation.execute(variables).catch(noop));
      },
    }),
  });
  return queryClient;
}
