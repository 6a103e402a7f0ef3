import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AchievementRing } from '@/components/achievements/AchievementRing';
import { RowGroup } from '@/components/common/Card';
import { ErrorState } from '@/components/common/ErrorState';
import { Screen } from '@/components/common/Screen';
import { ScrollBody } from '@/components/common/ScrollBody';
import { Section } from '@/components/common/Section';
import { ListSkeleton } from '@/components/common/Skeleton';
import { Text } from '@/components/common/Text';
import { spacing } from '@/constants/theme';
import { useAchievements } from '@/hooks/account/useAchievements';
import type { Achievement } from '@/models/account';
import { formatProgress } from '@/utils/achievements';
import { formatDate } from '@/utils/format';

const METRIC_TITLES: Record<Achievement['metric'], string> = {
  found: 'Finding',
  trips: 'Road trips',
  submitted_approved: 'Contributing',
  comments: 'Commenting',
};

function AchievementRow({ achievement }: { achievement: Achievement }): ReactElement {
  const { title, description, unlockedAt } = achievement;
  return (
    <View accessible style={styles.row}>
      <AchievementRing achievement={achievement} size={54} />
      <View style={styles.text}>
        <Text variant="label">{title}</Text>
        <Text variant="small" color="textSecondary">
          {description}
        </Text>
        <Text variant="captionLabel" color={unlockedAt ? 'success' : 'textSecondary'}>
          {unlockedAt ? `Unlocked ${formatDate(unlockedAt)}` : formatProgress(achievement)}
        </Text>
      </View>
    </View>
  );
}

export function AchievementsScreen(): ReactElement {
  const { data: achievements, error, refetch } = useAchievements();
  return (
    <Screen title="Achievements">
      <ScrollBody tabIndex={0}>
        {!achievements &&
          (error ? <ErrorState error={error} onRetry={refetch} /> : <ListSkeleton />)}
        {achievements &&
          Object.entries(METRIC_TITLES).map(([metric, title]) => (
            <Section key={metric} title={title}>
              <RowGroup>
                {achievements
                  .filter((achievement) => achievement.metric === metric)
                  .map((achievement) => (
                    <AchievementRow key={achievement.code} achievement={achievement} />
                  ))}
              </RowGroup>
            </Section>
          ))}
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  text: { flex: 1, gap: 2 },
});
