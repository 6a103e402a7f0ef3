import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { radii, spacing, type Theme } from '@/constants/theme';
import { useNewAchievement } from '@/hooks/account/useAchievements';
import { useStores } from '@/hooks/common/useRuntime';
import { useStyles } from '@/hooks/common/useTheme';
import { playSuccessHaptic } from '@/services/haptics';

import { Button } from '../common/Button';
import { Icon } from '../common/Icon';
import { Overlay } from '../common/Overlay';
import { Text } from '../common/Text';
import { AchievementRing } from './AchievementRing';

const SPARKLE_DELAY_MS = 90;
const SPARKLES = [
  { color: 'uap', size: 30, left: 4, top: 6 },
  { color: 'strange_story', size: 18, left: 186, top: 0 },
  { color: 'ghost_lore', size: 16, left: 22, top: 92 },
  { color: 'haunting', size: 28, left: 186, top: 72 },
  { color: 'odd_history', size: 12, left: -8, top: 60 },
  { color: 'cryptid', size: 12, left: 214, top: 38 },
] as const;

/** Shows each new unlock once. */
export function AchievementCelebration(): ReactElement | null {
  const styles = useStyles(createStyles);
  const { session } = useStores();
  const achievement = useNewAchievement();
  const code = achievement?.code;

  useEffect(() => {
    if (code !== undefined) playSuccessHaptic();
  }, [code]);

  if (!achievement) return null;

  const dismissCelebration = (): void =>
    session.setState(({ celebratedCodes }) => ({
      celebratedCodes: [...celebratedCodes, achievement.code],
    }));

  return (
    <Overlay onClose={dismissCelebration}>
      <View style={styles.scrim}>
        <Animated.View key={code} entering={ZoomIn} style={styles.card}>
          <View style={styles.art}>
            <AchievementRing achievement={achievement} size={116} />
            {SPARKLES.map(({ color, size, left, top }, index) => (
              <Animated.View
                key={color}
                entering={ZoomIn.delay((index + 2) * SPARKLE_DELAY_MS)}
                style={[styles.sparkle, { left, top }]}
              >
                <Icon name={{ material: 'star-four-points' }} size={size} color={color} />
              </Animated.View>
            ))}
          </View>
          <Text role="alert" variant="smallLabel" color="textSecondary" align="center">
            Achievement unlocked
          </Text>
          <Text role="heading" variant="title" align="center">
            {achievement.title}
          </Text>
          <Text color="textSecondary" align="center">
            {achievement.description}
          </Text>
          <Button label="Keep exploring" onPress={dismissCelebration} style={styles.button} />
        </Animated.View>
      </View>
    </Overlay>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    scrim: {
      flex: 1,
      justifyContent: 'center',
      padding: spacing.xl,
      backgroundColor: colors.scrim,
    },
    card: {
      gap: spacing.xs,
      padding: spacing.xl,
      borderRadius: radii.sheet,
      backgroundColor: colors.surface,
    },
    art: { width: 220, alignSelf: 'center', alignItems: 'center', marginVertical: spacing.md },
    sparkle: { position: 'absolute' },
    button: { marginTop: spacing.lg },
  });
