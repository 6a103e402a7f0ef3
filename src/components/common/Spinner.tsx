import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import type { ColorName } from '@/constants/theme';
import { useTheme } from '@/hooks/common/useTheme';

interface SpinnerProps {
  color?: ColorName;
  style?: StyleProp<ViewStyle>;
}

export function Spinner({ color = 'textSecondary', style }: SpinnerProps): ReactElement {
  const { colors } = useTheme();
  return <ActivityIndicator aria-label="Working" color={colors[color]} style={style} />;
}
