import { useMutation, type MutateOptions } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { QUERY_KEYS } from '@/constants/queryKeys';
import type { ErrorCode } from '@/models/api';
import type { PaywallReason } from '@/models/premium';
import { hasStatus, isTransientError } from '@/services/api/errors';

import { useHasActiveSession, useRequireSignIn } from '../account/useSession';
import { useRuntime, useStores } from '../common/useRuntime';
import { useToast } from '../common/useToast';
import { useOpenPaywall } from '../premium/usePremium';

const OFFLINE_MESSAGE =
  'Planning needs a connection, to save the trip and work out its route. Your trips still open and start offline.';

const PAYWALL_REASONS: Partial<Record<ErrorCode, PaywallReason | undefined>> = {
  free_trip_limit: 'trip_limit',
  free_stop_limit: 'stop_limit',
  premium_required: undefined,
};

export interface TripMutation<Variables> {
  isPending: boolean;
  runMutation: (variables: Variables) => void;
}

export function useHasOnlineSession(): boolean {
  const isConnected = useStore(useStores().connectivity, (state) => state.isConnected);
  return useHasActiveSession() && isConnected;
}

/** Runs `action` once the user is signed in. While offline, it says why it cannot. */
export function useRequireOnlineSession(): (action: () => void) => void {
  const { connectivity } = useStores();
  const { showToast } = useToast();
  const requireSignIn = useRequireSignIn();
  return (action) =>
    connectivity.getState().isConnected
      ? requireSignIn(action)
      : showToast({ message: OFFLINE_MESSAGE });
}

/**
 * A write to a trip. If the server asks for Premium, it opens the paywall and runs again after a
 * purchase. `callbacks` run only for the latest call, and only while the caller is mounted.
 */
export function useTripMutation<Variables, Result>(
  mutationFn: (variables: Variables) => Promise<Result>,
  callbacks?: MutateOptions<Result, Error, Variables>,
): TripMutation<Variables> {
  const { queryClient } = useRuntime();
  const { showError } = useToast();
  const openPaywall = useOpenPaywall();
  const requireOnlineSession = useRequireOnlineSession();

  const { mutate, isPending } = useMutation({
    mutationFn,
    meta: { errorToast: 'transient' },
    onError: (error, variables) => {
      // After a conflict or a lost reply, the server has a newer trip than the phone.
      void queryClient.invalidateQueries({ queryKey: [QUERY_KEYS.trips] });
      if (hasStatus(error, 403) && error.problem.code in PAYWALL_REASONS) {
        void queryClient.invalidateQueries({ queryKey: [QUERY_KEYS.currentUser] });
        openPaywall(PAYWALL_REASONS[error.problem.code], () => mutate(variables, callbacks));
      } else if (!isTransientError(error)) {
        showError(error);
      }
    },
  });

  return {
    isPending,
    runMutation: (variables) => requireOnlineSession(() => mutate(variables, callbacks)),
  };
}
