import { DarkTheme, DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import { fonts, type Theme } from '@/constants/theme';

export function createPaperTheme({ isDark, colors }: Theme): MD3Theme {
  const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme;
  return {
    ...baseTheme,
    // Each font file holds one weight, so `fontWeight` must not select another.
    fonts: configureFonts({
      config: { fontFamily: fonts.regular, fontWeight: 'normal', letterSpacing: 0 },
    }),
    colors: {
      ...baseTheme.colors,
      primary: colors.link,
      background: colors.background,
      surface: colors.surface,
      surfaceVariant: colors.track,
      surfaceDisabled: colors.track,
      onSurface: colors.text,
      onSurfaceVariant: colors.textSecondary,
      onSurfaceDisabled: colors.textSecondary,
      outline: colors.border,
      error: colors.error,
      backdrop: colors.scrim,
    },
  };
}

export function createNavigationTheme({ isDark, colors }: Theme): NavigationTheme {
  return {
    ...(isDark ? DarkTheme : DefaultTheme),
    colors: {
      primary: colors.link,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.border,
      notification: colors.error,
    },
  };
}
