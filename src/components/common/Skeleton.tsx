import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { radii, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/common/useTheme';

import { RowGroup } from './Card';

const PULSE_ANIMATION = {
  animationName: { to: { opacity: 0.55 } },
  animationDuration: '900ms',
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} as const;

/** Announces "Loading" and pulses the `SkeletonBlock`s inside it. */
export function Skeleton({ children }: PropsWithChildren): ReactElement {
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[styles.skeleton, !isMotionReduced && PULSE_ANIMATION]}
    >
      {children}
    </Animated.View>
  );
}

interface SkeletonBlockProps {
  width?: DimensionValue;
  height?: number;
  isRound?: boolean;
}

export function SkeletonBlock({
  width = '100%',
  height = 14,
  isRound = false,
}: SkeletonBlockProps): ReactElement {
  const { colors } = useTheme();
  const borderRadius = isRound ? radii.pill : radii.thumbnail;
  return <View style={{ width, height, borderRadius, backgroundColor: colors.border }} />;
}

export function ListSkeleton({ rowCount = 5 }: { rowCount?: number }): ReactElement {
  return (
    <Skeleton>
      <RowGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={styles.row}>
            <SkeletonBlock width={66} height={66} />
            <View style={styles.lines}>
              <SkeletonBlock width="70%" />
              <SkeletonBlock width="45%" height={11} />
              <SkeletonBlock width="30%" height={11} />
            </View>
          </View>
        ))}
      </RowGroup>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
});
