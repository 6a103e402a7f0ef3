import { useQuery } from '@tanstack/react-query';

import { QUERY_KEYS } from '@/constants/queryKeys';
import { getCurrentUser } from '@/services/api/account';

import { useRuntime } from '../common/useRuntime';
import { useCurrentUserId, useHasActiveSession } from './useSession';

/** Keeps the stored user current. */
export function useAccountSync(): void {
  const { api, sessionManager } = useRuntime();
  useQuery({
    queryKey: [QUERY_KEYS.currentUser, useCurrentUserId()],
    enabled: useHasActiveSession(),
    meta: { errorToast: 'none' },
    notifyOnChangeProps: [],
    queryFn: async ({ signal }) => {
      const user = await getCurrentUser(api, signal);
      sessionManager.updateUser(user);
      return user;
    },
  });
}
