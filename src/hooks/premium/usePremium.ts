import { useNavigation } from '@react-navigation/native';
import { useStore } from 'zustand';

import type { PaywallReason } from '@/models/premium';

import { useRequireSignIn } from '../account/useSession';
import { useStores } from '../common/useRuntime';

type PremiumGate = (reason: PaywallReason | undefined, action: () => void) => void;

export function useIsPremium(): boolean {
  return useStore(useStores().session, (state) => state.user?.isPremium ?? false);
}

/** Opens the paywall, which runs `action` after a purchase or a restore. */
export function useOpenPaywall(): PremiumGate {
  const navigation = useNavigation();
  const { afterPurchase } = useStores();
  return (reason, action) => {
    afterPurchase.setState({ action });
    navigation.navigate('Paywall', { reason });
  };
}

/** Runs `action` now for a Premium user, and otherwise after sign-in and the paywall. */
export function useRequirePremium(): PremiumGate {
  const { session } = useStores();
  const requireSignIn = useRequireSignIn();
  const openPaywall = useOpenPaywall();
  return (reason, action) =>
    requireSignIn(() =>
      session.getState().user?.isPremium ? action() : openPaywall(reason, action),
    );
}
