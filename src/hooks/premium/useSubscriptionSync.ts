import { useQuery } from '@tanstack/react-query';

import { QUERY_KEYS } from '@/constants/queryKeys';
import { mirrorSubscription } from '@/runtime/subscriptionMirror';

import { useCurrentUserId, useHasActiveSession } from '../account/useSession';
import { useRuntime } from '../common/useRuntime';

/** Mirrors the store's subscription on sign-in, on foreground and on reconnect. */
export function useSubscriptionSync(): void {
  const runtime = useRuntime();
  useQuery({
    queryKey: [QUERY_KEYS.billing, 'status', useCurrentUserId()],
    enabled: useHasActiveSession(),
    staleTime: 0,
    meta: { errorToast: 'none' },
    notifyOnChangeProps: [],
    queryFn: () => mirrorSubscription(runtime).then(() => null),
  });
}
