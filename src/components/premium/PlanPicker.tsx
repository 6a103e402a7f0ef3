import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, type Theme } from '@/constants/theme';
import { useStyles } from '@/hooks/common/useTheme';
import type { Plan } from '@/models/premium';
import { getSavingPercent } from '@/utils/premium';

import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { WrapRow } from '../common/WrapRow';

const PERIOD_TITLES = { month: 'Monthly', year: 'Yearly' };

interface PlanPickerProps {
  plans: Plan[];
  selectedPlan: Plan;
  onSelect: (plan: Plan) => void;
}

export function PlanPicker({ plans, selectedPlan, onSelect }: PlanPickerProps): ReactElement {
  const styles = useStyles(createStyles);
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
            style={[styles.plan, isSelected && styles.selectedPlan]}
          >
            <View style={styles.titleLine}>
              <Text variant="label">{PERIOD_TITLES[plan.period]}</Text>
              <Icon
                name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
                color={isSelected ? 'link' : 'textSecondary'}
              />
            </View>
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
    plans: { flexDirection: 'row', gap: spacing.md },
    plan: {
      flex: 1,
      gap: 2,
      padding: spacing.md,
      borderRadius: radii.card,
      borderWidth: 2,
      borderColor: colors.surface,
      backgroundColor: colors.surface,
    },
    selectedPlan: { borderColor: colors.link },
    titleLine: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-between',
    },
  });
