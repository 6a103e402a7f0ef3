import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';

import { spacing } from '@/constants/theme';
import type { Tone } from '@/constants/tones';
import { useCompleteGate } from '@/hooks/common/useCompleteGate';
import { useStores } from '@/hooks/common/useRuntime';
import { useAnnouncement } from '@/hooks/common/useScreenReader';
import { useToast } from '@/hooks/common/useToast';
import { useCheckout, type CheckoutFailure } from '@/hooks/premium/useCheckout';
import type { Plan } from '@/models/premium';
import { playSuccessHaptic } from '@/services/haptics';

import { Button } from '../common/Button';
import { LinkButton } from '../common/LinkButton';
import { Notice } from '../common/Notice';
import { WrapRow } from '../common/WrapRow';
import { PlansPlaceholder } from './PlansPlaceholder';

/** A button has one line, and must not truncate the price or its period. */
const LONG_LABEL_MAX_FONT_SCALE = 1.15;

const FAILURE_NOTICES: Record<CheckoutFailure, { tone: Tone; message: string }> = {
  offline: { tone: 'warning', message: 'Buying or restoring Premium needs a connection.' },
  canceled: { tone: 'neutral', message: 'Purchase canceled. You haven’t been charged.' },
  store_failed: { tone: 'error', message: 'The store couldn’t complete that. Please try again.' },
  nothing_to_restore: { tone: 'neutral', message: 'This store account has no plan to restore.' },
  lapsed: {
    tone: 'warning',
    message: 'This store account’s plan has ended. Subscribe to renew it.',
  },
  unconfirmed: {
    tone: 'warning',
    message: 'Lorepike couldn’t confirm your purchase yet. Tap Restore to try again at no charge.',
  },
};

/** Subscribe and Restore. On success it closes the paywall and runs the action that opened it. */
export function CheckoutControls({ plan }: { plan: Plan | undefined }): ReactElement {
  const navigation = useNavigation();
  const isLargeText = useWindowDimensions().fontScale > LONG_LABEL_MAX_FONT_SCALE;
  const { showToast } = useToast();
  const completeGate = useCompleteGate(useStores().afterPurchase);
  const { failure, isPending, purchasePlan, restorePurchase } = useCheckout(() => {
    playSuccessHaptic();
    showToast({ message: 'Premium is on. Enjoy the road.' });
    completeGate();
  });
  useAnnouncement(failure && FAILURE_NOTICES[failure].message);

  return (
    <>
      {failure && (
        <View role="alert">
          <Notice icon="information-circle" {...FAILURE_NOTICES[failure]} />
        </View>
      )}
      {plan ? (
        <Button
          label={
            isLargeText
              ? `Subscribe ${plan.period}ly`
              : `Subscribe for ${plan.priceLabel} a ${plan.period}`
          }
          isLoading={isPending}
          onPress={() => purchasePlan(plan.id)}
        />
      ) : (
        <PlansPlaceholder />
      )}
      <WrapRow style={styles.links}>
        <LinkButton label="Restore" onPress={restorePurchase} />
        <LinkButton
          label="Terms"
          onPress={() => navigation.navigate('Document', { documentId: 'terms' })}
        />
        <LinkButton
          label="Privacy"
          onPress={() => navigation.navigate('Document', { documentId: 'privacy' })}
        />
      </WrapRow>
    </>
  );
}

const styles = StyleSheet.create({
  links: { justifyContent: 'space-evenly', marginTop: spacing.xs },
});
