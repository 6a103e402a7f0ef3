import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import { useAchievements } from '@/hooks/account/useAchievements';
import { formatProgress, selectHighlights } from '@/utils/achievements';

import { Card } from '../common/Card';
import { Notice } from '../common/Notice';
import { Section } from '../common/Section';
import { Skeleton, SkeletonBlock } from '../common/Skeleton';
import { Text } from '../common/Text';
import { AchievementRing } from './AchievementRing';

function Highlights(): ReactElement {
  const { data: achievements, isError, refetch } = useAchievements();
  if (!achievements) {
    return isError ? (
      <Notice
        icon="cloud-offline-outline"
        message="Your achievements didn’t load."
        action={{ label: 'Retry', onPress: refetch }}
      />
    ) : (
      <Skeleton>
        <SkeletonBlock height={128} />
      </Skeleton>
    );
  }
  return (
    <Card style={styles.card}>
      {selectHighlights(achievements).map((achievement) => (
        <View key={achievement.code} accessible style={styles.item}>
          <AchievementRing achievement={achievement} size={58} />
          <Text
            variant="captionLabel"
            align="center"
            maxFontSizeMultiplier={1.2}
            style={styles.title}
          >
            {achievement.title}
          </Text>
          <Text variant="caption" color="textSecondary" align="center" maxFontSizeMultiplier={1.2}>
            {formatProgress(achievement)}
          </Text>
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
  item: { flex: 1, paddingHorizontal: spacing.xs, alignItems: 'center' },
  title: { marginTop: spacing.sm },
});
