import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Button as PaperButton } from 'react-native-paper';

import { radii, spacing, typography, type ColorName } from '@/constants/theme';
import { useTheme } from '@/hooks/common/useTheme';
import type { IconName } from '@/models/icon';

import { Icon } from './Icon';

const VARIANT_COLORS = {
  primary: { fill: 'primary', label: 'onFill' },
  secondary: { fill: 'linkFill', label: 'link' },
  destructive: { fill: 'errorFill', label: 'error' },
  plain: { fill: undefined, label: 'link' },
} as const satisfies Record<string, { fill?: ColorName; label: ColorName }>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isLoading = false,
  isDisabled = false,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { fill, label: labelColor } = VARIANT_COLORS[variant];
  const iconColor = isDisabled ? 'textSecondary' : labelColor;
  return (
    <PaperButton
      mode={fill ? 'contained' : 'text'}
      buttonColor={fill && colors[fill]}
      textColor={colors[labelColor]}
      icon={icon && (() => <Icon name={icon} size={18} color={iconColor} />)}
      loading={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      accessibilityLabel={label}
      maxFontSizeMultiplier={1.4}
      style={[styles.button, style]}
      contentStyle={styles.content}
      labelStyle={styles.label}
    >
      {label}
    </PaperButton>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: radii.button },
  content: { minHeight: 50, gap: spacing.sm },
  label: { ...typography.label, letterSpacing: 0, marginHorizontal: spacing.lg },
});
