import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { getAchievementArt } from '@/constants/achievementArt';
import { categoryFills } from '@/constants/theme';
import { useTheme } from '@/hooks/common/useTheme';
import type { Achievement } from '@/models/account';

import { Icon } from '../common/Icon';

// In viewBox units.
const RING = { cx: 32, cy: 32, r: 30, strokeWidth: 4, fill: 'none' };
const CIRCUMFERENCE = 2 * Math.PI * RING.r;

interface AchievementRingProps {
  achievement: Achievement;
  size: number;
}

export function AchievementRing({ achievement, size }: AchievementRingProps): ReactElement {
  const { colors } = useTheme();
  const { icon, color } = getAchievementArt(achievement);
  const isUnlocked = achievement.unlockedAt !== null;
  const fraction = isUnlocked ? 1 : achievement.progress / achievement.threshold;
  return (
    <View aria-hidden style={[styles.frame, { width: size, height: size }]}>
      <View style={styles.rings}>
        <Svg width={size} height={size} viewBox="0 0 64 64">
          <Circle {...RING} stroke={colors.track} />
          <Circle
            {...RING}
            stroke={categoryFills[color]}
            strokeDasharray={`${fraction * CIRCUMFERENCE} ${CIRCUMFERENCE}`}
          />
          {isUnlocked && <Circle {...RING} r={25} fill={categoryFills[color]} />}
        </Svg>
      </View>
      <Icon name={icon} size={size * 0.42} color={isUnlocked ? 'onFill' : color} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center' },
  // The rotation starts the progress arc at the top.
  rings: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
