import { useQuery } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { QUERY_KEYS } from '@/constants/queryKeys';
import { getCurrentUser } from '@/services/api/account';

import { useRuntime } from '../common/useRuntime';
import { useCurrentUserId, useHasActiveSession } from './useSession';

/** Keeps the stored user current, and drops replies that were loaded as another user. */
export function useAccountSync(): void {
  const { api, queryClient, sessionManager } = useRuntime();
  const userId = useCurrentUserId();

  useQuery({
    queryKey: [QUERY_KEYS.currentUser, userId],
    enabled: useHasActiveSession(),
    meta: { errorToast: 'none' },
    notifyOnChangeProps: [],
    queryFn: async ({ signal }) => {
      const user = await getCurrentUser(api, signal);
      sessionManager.updateUser(user);
      return user;
    },
  });

  const previousUserId = useRef(userId);
  useEffect(() => {
    if (previousUserId.current === userId) return;
    previousUserId.current = userId;
    queryClient.removeQueries({ predicate: (query) => query.getObserversCount() === 0 });
    void queryClient.invalidateQueries({}, { cancelRefetch: false });
  }, [queryClient, userId]);
}
