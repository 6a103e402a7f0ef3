import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import { useAchievements } from '@/hooks/account/useAchievements';
import { useIsCompactScreen } from '@/hooks/common/useIsCompactScreen';
import { formatProgress, selectHighlights } from '@/utils/achievements';

import { Card } from '../common/Card';
import { RetryNotice } from '../common/RetryNotice';
import { Section } from '../common/Section';
import { Skeleton, SkeletonBlock } from '../common/Skeleton';
import { Text } from '../common/Text';
import { AchievementRing } from './AchievementRing';

const RING_SIZE = 58;

function HighlightsSkeleton({ itemCount }: { itemCount: number }): ReactElement {
  return (
    <Skeleton>
      <Card style={styles.card}>
        {Array.from({ length: itemCount }, (_, index) => (
          <View key={index} style={styles.item}>
            <SkeletonBlock isRound width={RING_SIZE} height={RING_SIZE} />
            <SkeletonBlock width="70%" height={11} />
            <SkeletonBlock width="45%" height={11} />
          </View>
        ))}
      </Card>
    </Skeleton>
  );
}

function Highlights(): ReactElement {
  const { data: achievements, isLoadingError, refetch } = useAchievements();
  const itemCount = useIsCompactScreen() ? 3 : 4;

  if (isLoadingError)
    return <RetryNotice message="Your achievements didn’t load." onRetry={refetch} />;
  if (!achievements) return <HighlightsSkeleton itemCount={itemCount} />;

  return (
    <Card style={styles.card}>
      {selectHighlights(achievements)
        .slice(0, itemCount)
        .map((achievement) => (
          <View key={achievement.code} accessible style={styles.item}>
            <AchievementRing achievement={achievement} size={RING_SIZE} />
            <View>
              <Text variant="captionLabel" align="center" maxFontSizeMultiplier={1.3}>
                {achievement.title}
              </Text>
              <Text
                variant="caption"
                color="textSecondary"
                align="center"
                maxFontSizeMultiplier={1.3}
              >
                {formatProgress(achievement)}
              </Text>
            </View>
          </View>
        ))}
    </Card>
  );
}

export function AchievementsSummary(): ReactElement {
  const navigation = useNavigation();
  return (
    <Section
      title="Achievements"
      action={{ label: 'See all', onPress: () => navigation.navigate('Achievements') }}
    >
      <Highlights />
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: 0, paddingHorizontal: spacing.xs },
  item: { flex: 1, paddingHorizontal: spacing.xs, alignItems: 'center', gap: spacing.sm },
});
