import Ionicons from '@expo/vector-icons/Ionicons';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';

import type { ColorName } from '@/constants/theme';
import { useTheme } from '@/hooks/common/useTheme';
import type { IconName } from '@/models/icon';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** A decorative glyph: the control that holds it carries the accessibility label. */
export function Icon({ name, size = 22, color = 'text' }: IconProps): ReactElement {
  const { colors } = useTheme();
  return typeof name === 'string' ? (
    <Ionicons aria-hidden name={name} size={size} color={colors[color]} />
  ) : (
    <MaterialCommunityIcons aria-hidden name={name.material} size={size} color={colors[color]} />
  );
}
