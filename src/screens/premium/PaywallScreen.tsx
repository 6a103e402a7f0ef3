import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CoverScreen } from '@/components/common/CoverScreen';
import { SceneArt } from '@/components/common/SceneArt';
import { Text } from '@/components/common/Text';
import { CheckoutControls } from '@/components/premium/CheckoutControls';
import { PlanPicker } from '@/components/premium/PlanPicker';
import { PremiumBenefits } from '@/components/premium/PremiumBenefits';
import { MAX_FREE_STOPS, MAX_TRIP_STOPS } from '@/constants/limits';
import { spacing } from '@/constants/theme';
import { usePlans } from '@/hooks/premium/useCheckout';
import type { ScreenProps } from '@/models/navigation';
import type { PaywallReason, Plan } from '@/models/premium';

const COVER_HEIGHT_RATIO = 0.27;

const REASON_MESSAGES: Record<PaywallReason, string> = {
  trip_limit: 'The free plan holds one trip. Premium holds as many as you can drive.',
  stop_limit: `A free trip holds ${MAX_FREE_STOPS} stops. Premium makes room for ${MAX_TRIP_STOPS}.`,
  add_to_trip: 'With Premium, any case you read can go straight into a trip.',
  auto_route: 'With Premium, Auto-route reorders your stops to cut the miles.',
  surprise: 'With Premium, Surprise Me builds a trip for the time you have.',
};

export function PaywallScreen({ route }: ScreenProps<'Paywall'>): ReactElement {
  const { reason } = route.params;
  const { data: plans = [] } = usePlans();
  const [chosenPlan, setChosenPlan] = useState<Plan>();
  const plan = chosenPlan ?? plans[0];

  return (
    <CoverScreen
      isModal
      title="Lorepike Premium"
      cover={<SceneArt scene="mansion" />}
      coverHeightRatio={COVER_HEIGHT_RATIO}
      footer={<CheckoutControls plan={plan} />}
    >
      <View style={styles.heading}>
        <Text role="heading" variant="title" align="center">
          Lorepike Premium
        </Text>
        <Text color="textSecondary" align="center">
          {reason ? REASON_MESSAGES[reason] : 'More stops and stranger roads.'}
        </Text>
      </View>
      <PremiumBenefits />
      {plan && (
        <>
          <PlanPicker plans={plans} selectedPlan={plan} onSelect={setChosenPlan} />
          <Text variant="caption" color="textSecondary" align="center">
            Renews at {plan.priceLabel} a {plan.period} until you cancel in your store account, at
            least 24 hours before the next renewal. If your plan ends, you keep your trips.
          </Text>
        </>
      )}
    </CoverScreen>
  );
}

const styles = StyleSheet.create({ heading: { gap: spacing.xs } });
