import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { RowGroup } from '@/components/common/Card';
import { ListRow } from '@/components/common/ListRow';
import { useRequireSignIn } from '@/hooks/account/useSession';
import { useQueueCounts } from '@/hooks/moderation/useModerationQueries';

/** Imported drafts are left out of the count, because nobody is waiting on them. */
export function ModerationLink(): ReactElement {
  const navigation = useNavigation();
  const requireSignIn = useRequireSignIn();
  const counts = useQueueCounts().data;
  const waitingCount =
    counts && counts.submissionCount + counts.reportedCaseCount + counts.reportedCommentCount;

  return (
    <RowGroup>
      <ListRow
        icon="shield-checkmark"
        title="Moderation"
        value={waitingCount ? `${waitingCount} waiting` : undefined}
        onPress={() => requireSignIn(() => navigation.navigate('Moderation'))}
      />
    </RowGroup>
  );
}
