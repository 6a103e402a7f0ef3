import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { typography, type ColorName } from '@/constants/theme';
import { useTheme } from '@/hooks/common/useTheme';

const MAX_FONT_SCALE = 2;

/** Titles grow less than body text, as the system's own do, so that their words stay whole. */
const TITLE_MAX_FONT_SCALES: Partial<Record<keyof typeof typography, number>> = {
  display: 1.2,
  title: 1.3,
  heading: 1.5,
  section: 1.7,
};

interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  align?: 'center' | 'right';
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...props
}: TextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={TITLE_MAX_FONT_SCALES[variant] ?? MAX_FONT_SCALE}
      style={[typography[variant], { color: colors[color], textAlign: align }, style]}
      {...props}
    />
  );
}
