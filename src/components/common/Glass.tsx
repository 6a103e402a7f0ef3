import { BlurView } from 'expo-blur';
import { GlassView, isLiquidGlassAvailable } from 'expo-glass-effect';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View, type ViewProps } from 'react-native';

import type { Theme } from '@/constants/theme';
import { useStyles, useTheme } from '@/hooks/common/useTheme';

/** A floating surface: Liquid Glass where iOS has it, blur on older iOS, a fill elsewhere. */
export function Glass({ style, ...props }: ViewProps): ReactElement {
  const colorScheme = useTheme().isDark ? 'dark' : 'light';
  const styles = useStyles(createStyles);

  if (Platform.OS !== 'ios') {
    return <View style={[styles.outline, styles.fill, style]} {...props} />;
  }
  if (isLiquidGlassAvailable()) {
    return <GlassView colorScheme={colorScheme} style={[styles.tint, style]} {...props} />;
  }
  return (
    <BlurView
      tint={colorScheme}
      intensity={70}
      style={[styles.outline, styles.tint, styles.clipped, style]}
      {...props}
    />
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    outline: { borderWidth: StyleSheet.hairlineWidth, borderColor: colors.border },
    fill: { backgroundColor: colors.surface, boxShadow: `0 3px 10px ${colors.shadow}` },
    tint: { backgroundColor: colors.glassTint },
    clipped: { overflow: 'hidden' },
  });
