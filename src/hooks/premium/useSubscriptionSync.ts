import { QUERY_KEYS } from '@/constants/queryKeys';
import { mirrorSubscription } from '@/runtime/subscriptionMirror';

import { useUserSync } from '../account/useUserSync';
import { useRuntime } from '../common/useRuntime';

/** Mirrors the store's subscription on sign-in, on foreground and on reconnect. */
export function useSubscriptionSync(): void {
  const runtime = useRuntime();
  useUserSync([QUERY_KEYS.billing, 'status'], () => mirrorSubscription(runtime), {
    staleTime: 0,
    notifyOnChangeProps: [],
  });
}
