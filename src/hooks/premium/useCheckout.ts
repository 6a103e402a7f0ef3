import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import { QUERY_KEYS } from '@/constants/queryKeys';
import type { Plan, Subscription } from '@/models/premium';
import { claimSubscription } from '@/runtime/subscriptionMirror';

import { useRequireSignIn, useSessionGuard } from '../account/useSession';
import { useRuntime } from '../common/useRuntime';

/** Why a purchase or a restore ended without Premium. */
export type CheckoutFailure =
  'offline' | 'canceled' | 'store_failed' | 'nothing_to_restore' | 'lapsed' | 'unconfirmed';

interface Checkout {
  failure: CheckoutFailure | undefined;
  isPending: boolean;
  purchasePlan: (planId: string) => void;
  restorePurchase: () => void;
}

interface StoreRequest {
  callStore: () => Promise<Subscription | null>;
  emptyResultFailure: CheckoutFailure;
}

export function usePlans(): UseQueryResult<Plan[]> {
  const { billing } = useRuntime();
  return useQuery({
    queryKey: [QUERY_KEYS.billing, 'plans'],
    queryFn: () => billing.getPlans(),
    meta: { errorToast: 'none' },
  });
}

export function useCheckout(onPremium: () => void): Checkout {
  const runtime = useRuntime();
  const { billing, stores } = runtime;
  const requireSignIn = useRequireSignIn();
  const assertSameSession = useSessionGuard();
  const [failure, setFailure] = useState<CheckoutFailure>();

  // Two mutations, so that Retry sends the receipt again and never repeats the purchase.
  const claim = useMutation({
    mutationFn: (subscription: Subscription) => claimSubscription(runtime, subscription),
    onError: () => setFailure('unconfirmed'),
  });
  const storeRequest = useMutation({
    mutationFn: ({ callStore }: StoreRequest) => callStore().finally(assertSameSession),
    // Unlike a callback of `mutate`, this also runs when the paywall closes during the purchase.
    onSuccess: (subscription, { emptyResultFailure }) => {
      if (!subscription) return setFailure(emptyResultFailure);
      claim.mutate(subscription, {
        onSuccess: (user) => (user.isPremium ? onPremium() : setFailure('lapsed')),
      });
    },
    onError: () => setFailure('store_failed'),
    meta: { errorToast: 'none' },
  });

  const isPending = storeRequest.isPending || claim.isPending;

  function startCheckout(request: StoreRequest): void {
    if (isPending) return;
    if (!stores.connectivity.getState().isConnected) return setFailure('offline');
    setFailure(undefined);
    requireSignIn(() => {
      // The account that the user has just signed in to may have a plan already.
      if (stores.session.getState().user?.isPremium) return onPremium();
      storeRequest.mutate(request);
    });
  }

  return {
    failure,
    isPending,
    purchasePlan: (planId) =>
      startCheckout({ callStore: () => billing.purchase(planId), emptyResultFailure: 'canceled' }),
    restorePurchase: () =>
      startCheckout({
        callStore: () => billing.restore(),
        emptyResultFailure: 'nothing_to_restore',
      }),
  };
}
