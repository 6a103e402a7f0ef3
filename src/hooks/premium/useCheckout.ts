import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import { QUERY_KEYS } from '@/constants/queryKeys';
import type { Plan, Subscription } from '@/models/premium';
import { redeemReceipt } from '@/services/api/premium';

import { useRequireSignIn } from '../account/useSession';
import { useRuntime } from '../common/useRuntime';

/** Why a purchase or a restore ended without Premium. */
export type CheckoutFailure =
  'offline' | 'cancelled' | 'store_failed' | 'nothing_to_restore' | 'lapsed' | 'unconfirmed';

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
  const { api, billing, queryClient, sessionManager, stores } = useRuntime();
  const requireSignIn = useRequireSignIn();
  const [failure, setFailure] = useState<CheckoutFailure>();

  // Two mutations, so that Retry sends the receipt again and never repeats the purchase.
  const storeRequest = useMutation({
    mutationFn: (callStore: StoreCall) => callStore(),
    onError: () => setFailure('store_failed'),
    meta: { errorToast: 'none' },
  });
  const redemption = useMutation({
    mutationFn: (receipt: string) => redeemReceipt(api, receipt),
    onSuccess: async (user) => {
      // Closing the store's sheet starts a GET /me, which may hold the previous plan.
      await queryClient.cancelQueries({ queryKey: [QUERY_KEYS.currentUser] });
      sessionManager.updateUser(user);
    },
    onError: () => setFailure('unconfirmed'),
  });

  const isPending = storeRequest.isPending || redemption.isPending;

  function redeemSubscription({ receipt }: Subscription): void {
    redemption.mutate(receipt, {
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
          subscription ? redeemSubscription(subscription) : setFailure(emptyResultFailure),
      });
    });
  }

  return {
    failure,
    isPending,
    purchasePlan: (planId) => startCheckout(() => billing.purchase(planId), 'cancelled'),
    restorePurchase: () => startCheckout(() => billing.restore(), 'nothing_to_restore'),
  };
}
