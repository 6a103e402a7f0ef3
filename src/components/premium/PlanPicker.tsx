import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, type Theme } from '@/constants/theme';
import { useStyles } from '@/hooks/common/useTheme';
import type { Plan } from '@/models/premium';
import { getSavingPercent } from '@/utils/premium';

import { Icon } from '../common/Icon';
import { SplitRow } from '../common/SplitRow';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { useTileStyle } from '../common/useTileStyle';
import { WrapRow } from '../common/WrapRow';

/** Two fit across the smallest phone. */
const MIN_TILE_WIDTH = 136;

const PERIOD_TITLES = { month: 'Monthly', year: 'Yearly' };

interface PlanPickerProps {
  plans: Plan[];
  selectedPlan: Plan;
  onSelect: (plan: Plan) => void;
}

export function PlanPicker({ plans, selectedPlan, onSelect }: PlanPickerProps): ReactElement {
  const styles = useStyles(createStyles);
  const tileStyle = useTileStyle(MIN_TILE_WIDTH);
  return (
    <View role="radiogroup" aria-label="Plan" style={styles.plans}>
      {plans.map((plan) => {
        const isSelected = plan.id === selectedPlan.id;
        const savingPercent = getSavingPercent(plan, plans);
        return (
          <Touchable
            key={plan.id}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(plan)}
            style={[styles.plan, tileStyle, isSelected && styles.selectedPlan]}
          >
            <SplitRow>
              <Text variant="label">{PERIOD_TITLES[plan.period]}</Text>
              <Icon
                name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
                color={isSelected ? 'link' : 'textSecondary'}
              />
            </SplitRow>
            <Text variant="heading">{plan.priceLabel}</Text>
            <WrapRow>
              <Text variant="small" color="textSecondary">
                a {plan.period}
              </Text>
              {savingPercent > 0 && (
                <Text variant="smallLabel" color="success">
                  Save {savingPercent}%
                </Text>
              )}
            </WrapRow>
          </Touchable>
        );
      })}
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    plans: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
    plan: {
      gap: 2,
      padding: spacing.md,
      borderRadius: radii.card,
      borderWidth: 2,
      borderColor: colors.surface,
      backgroundColor: colors.surface,
    },
    selectedPlan: { borderColor: colors.link },
  });
