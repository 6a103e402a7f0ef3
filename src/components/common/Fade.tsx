import { useId, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import type { ColorName } from '@/constants/theme';
import { useTheme } from '@/hooks/common/useTheme';

const GRADIENT_VECTORS = {
  top: { x1: 0, y1: 0, x2: 0, y2: 1 },
  bottom: { x1: 0, y1: 1, x2: 0, y2: 0 },
  left: { x1: 0, y1: 0, x2: 1, y2: 0 },
};

interface FadeProps {
  color: ColorName;
  /** The edge at which `color` is opaque. */
  edge: keyof typeof GRADIENT_VECTORS;
  /** Positions the fade inside its parent. */
  style: StyleProp<ViewStyle>;
}

/** Blends the edge of a picture into a flat background. */
export function Fade({ color, edge, style }: FadeProps): ReactElement {
  const { colors } = useTheme();
  const gradientId = useId();
  return (
    <View aria-hidden style={[styles.fade, style]}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} {...GRADIENT_VECTORS[edge]}>
            <Stop offset={0} stopColor={colors[color]} />
            <Stop offset={1} stopColor={colors[color]} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', width: '100%', pointerEvents: 'none' },
});
