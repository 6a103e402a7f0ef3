import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import { QUERY_KEYS } from '@/constants/queryKeys';
import type { Plan, Subscription } from '@/models/premium';
import { redeemSubscription } from '@/runtime/subscriptionMirror';

import { useRequireSignIn } from '../account/useSession';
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

type StoreCall = () => Promise<Subscription | null>;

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
  const [failure, setFailure] = useState<CheckoutFailure>();

  // Two mutations, so that Retry sends the receipt again and never repeats the purchase.
  const storeRequest = useMutation({
    mutationFn: (callStore: StoreCall) => callStore(),
    onError: () => setFailure('store_failed'),
    meta: { errorToast: 'none' },
  });
  const redemption = useMutation({
    mutationFn: (subscription: Subscription) => redeemSubscription(runtime, subscription),
    onError: () => setFailure('unconfirmed'),
  });

  const isPending = storeRequest.isPending || redemption.isPending;

  function confirmSubscription(subscription: Subscription): void {
    redemption.mutate(subscription, {
      onSuccess: (user) => (user.isPremium ? onPremium() : setFailure('lapsed')),
    });
  }

  function startCheckout(callStore: StoreCall, emptyResultFailure: CheckoutFailure): void {
    if (isPending) return;
    if (!stores.connectivity.getState().isConnected) return setFailure('offline');
    setFailure(undefined);
    requireSignIn(() => {
      // The account that the user has just signed in to may have a plan already.
      if (stores.session.getState().user?.isPremium) return onPremium();
      storeRequest.mutate(callStore, {
        onSuccess: (subscription) =>
          subscription ? confirmSubscription(subscription) : setFailure(emptyResultFailure),
      });
    });
  }

  return {
    failure,
    isPending,
    purchasePlan: (planId) => startCheckout(() => billing.purchase(planId), 'canceled'),
    restorePurchase: () => startCheckout(() => billing.restore(), 'nothing_to_restore'),
  };
}
