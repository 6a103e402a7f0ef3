import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, radii, type Theme, spacing } from '@/constants/theme';
import { useStyles } from '@/hooks/common/useTheme';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentOption<Value> {
  value: Value;
  label: string;
}

interface SegmentedControlProps<Value> {
  /** Read by screen readers only. */
  label: string;
  options: readonly SegmentOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => (
        <Touchable
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          onPress={() => onChange(option.value)}
          style={styles.segment}
        >
          {option.value === value && <View style={styles.thumb} />}
          <Text
            variant="smallLabel"
            color={option.value === value ? 'text' : 'textSecondary'}
            align="center"
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={1.3}
          >
            {option.label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    track: { flexDirection: 'row', borderRadius: radii.button, backgroundColor: colors.track },
    segment: {
      flex: 1,
      minHeight: MIN_TOUCH_SIZE,
      justifyContent: 'center',
      paddingHorizontal: spacing.xs,
    },
    thumb: {
      position: 'absolute',
      inset: 3,
      borderRadius: radii.button - 3,
      backgroundColor: colors.surfaceRaised,
      boxShadow: `0 1px 3px ${colors.shadow}`,
    },
  });
