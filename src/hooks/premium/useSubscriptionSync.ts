import { useQuery } from '@tanstack/react-query';

import { QUERY_KEYS } from '@/constants/queryKeys';
import { redeemReceipt } from '@/services/api/premium';
import { hasSubscriptionChanged } from '@/utils/premium';

import { useCurrentUserId, useHasActiveSession } from '../account/useSession';
import { useRuntime } from '../common/useRuntime';

/** Mirrors a renewal or a lapse to the server on sign-in, on foreground and on reconnect. */
export function useSubscriptionSync(): void {
  const { api, billing, sessionManager, stores } = useRuntime();
  useQuery({
    queryKey: [QUERY_KEYS.billing, 'status', useCurrentUserId()],
    enabled: useHasActiveSession(),
    staleTime: 0,
    meta: { errorToast: 'none' },
    notifyOnChangeProps: [],
    queryFn: async ({ client }) => {
      const subscription = await billing.getStatus();
      const { user } = stores.session.getState();
      if (user && subscription && hasSubscriptionChanged(user, subscription)) {
        sessionManager.updateUser(await redeemReceipt(api, subscription.receipt));
        // A GET /me that is still in flight holds the previous plan.
        await client.cancelQueries({ queryKey: [QUERY_KEYS.currentUser] });
      }
      return subscription;
    },
  });
}
