import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RowGroup } from '@/components/common/Card';
import { ListRow } from '@/components/common/ListRow';
import { RetryNotice } from '@/components/common/RetryNotice';
import { Screen } from '@/components/common/Screen';
import { ScrollBody } from '@/components/common/ScrollBody';
import { Section } from '@/components/common/Section';
import { QueueTile } from '@/components/moderation/QueueTile';
import { QUEUE_DETAILS } from '@/constants/communityLabels';
import { spacing } from '@/constants/theme';
import { useQueueCounts } from '@/hooks/moderation/useModerationQueries';
import type { QueueId } from '@/models/moderation';
import type { ScreenProps } from '@/models/navigation';
import { getErrorMessage } from '@/services/api/errorMessages';

export function ModerationScreen({ navigation }: ScreenProps<'Moderation'>): ReactElement {
  const { data: counts, error, refetch } = useQueueCounts();

  function openQueue(queueId: QueueId): void {
    navigation.navigate('ModerationQueue', { queueId });
  }

  return (
    <Screen title="Moderation">
      <ScrollBody>
        {error && <RetryNotice message={getErrorMessage(error)} onRetry={refetch} />}
        <View style={styles.grid}>
          <QueueTile
            queueId="submissions"
            tone="info"
            itemCount={counts?.submissionCount}
            onPress={openQueue}
          />
          <QueueTile
            queueId="reportedCases"
            tone="error"
            itemCount={counts?.reportedCaseCount}
            onPress={openQueue}
          />
          <QueueTile
            queueId="reportedComments"
            tone="warning"
            itemCount={counts?.reportedCommentCount}
            onPress={openQueue}
          />
          <QueueTile
            queueId="imported"
            tone="success"
            itemCount={counts?.draftCount}
            onPress={openQueue}
          />
        </View>
        <Section title="Past decisions">
          <RowGroup>
            <ListRow {...QUEUE_DETAILS.unpublished} onPress={() => openQueue('unpublished')} />
            <ListRow
              {...QUEUE_DETAILS.suspendedUsers}
              onPress={() => openQueue('suspendedUsers')}
            />
          </RowGroup>
        </Section>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
});
