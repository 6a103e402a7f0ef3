import Slider from '@react-native-community/slider';
import { range } from 'es-toolkit/math';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SURPRISE_DISTANCE_MI, SURPRISE_DURATION_H } from '@/constants/limits';
import { MIN_TOUCH_SIZE, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/common/useTheme';
import type { SurpriseRequest } from '@/models/trip';
import { formatCount } from '@/utils/format';

import { Card } from '../common/Card';
import { Text } from '../common/Text';

const MODE_DETAILS = {
  distance: {
    ...SURPRISE_DISTANCE_MI,
    step: 10,
    noun: 'mile',
    unit: 'mi',
    label: 'Distance in miles',
    hint: 'One way, from start to last stop',
  },
  time: {
    ...SURPRISE_DURATION_H,
    step: 1,
    noun: 'hour',
    unit: 'h',
    label: 'Time in hours',
    hint: 'Includes 20 minutes at each stop',
  },
};

interface BudgetSliderProps {
  mode: SurpriseRequest['mode'];
  /** In miles or in hours, by `mode`. */
  value: number;
  onChange: (value: number) => void;
}

export function BudgetSlider({ mode, value, onChange }: BudgetSliderProps): ReactElement {
  const { colors } = useTheme();
  const { min, max, step, noun, unit, label, hint } = MODE_DETAILS[mode];
  const valueLabel = formatCount(value, noun);
  return (
    <Card style={styles.card}>
      <Text variant="display" align="center">
        {valueLabel}
      </Text>
      <Slider
        key={mode}
        accessibilityLabel={label}
        aria-valuemin={min}
        aria-valuemax={max}
        aria-valuenow={value}
        aria-valuetext={valueLabel}
        // The native sliders ignore `aria-value*`. They speak the increment at index `value`.
        accessibilityIncrements={range(max + 1).map(String)}
        accessibilityUnits={`${noun}s`}
        minimumValue={min}
        maximumValue={max}
        step={step}
        value={value}
        onValueChange={onChange}
        tapToSeek
        thumbSize={26}
        thumbTintColor={colors.link}
        minimumTrackTintColor={colors.link}
        maximumTrackTintColor={colors.border}
        style={styles.slider}
      />
      <View style={styles.scale}>
        <Text variant="caption" color="textSecondary">
          {min} {unit}
        </Text>
        <Text variant="caption" color="textSecondary" align="center" style={styles.hint}>
          {hint}
        </Text>
        <Text variant="caption" color="textSecondary">
          {max} {unit}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0 },
  slider: { height: MIN_TOUCH_SIZE },
  scale: { flexDirection: 'row', gap: spacing.sm },
  hint: { flex: 1 },
});
