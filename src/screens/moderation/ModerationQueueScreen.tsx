import type { ComponentType, ReactElement } from 'react';

import { Screen } from '@/components/common/Screen';
import {
  ReportedCaseQueue,
  SubmissionQueue,
  UnpublishedCaseList,
} from '@/components/moderation/CaseQueues';
import { CommentQueue } from '@/components/moderation/CommentQueue';
import { ImportedQueue } from '@/components/moderation/ImportedQueue';
import { SuspendedUserList } from '@/components/moderation/SuspendedUserList';
import { QUEUE_DETAILS } from '@/constants/communityLabels';
import type { QueueId } from '@/models/moderation';
import type { ScreenProps } from '@/models/navigation';

const QUEUE_COMPONENTS: Record<QueueId, ComponentType> = {
  submissions: SubmissionQueue,
  reportedCases: ReportedCaseQueue,
  reportedComments: CommentQueue,
  imported: ImportedQueue,
  unpublished: UnpublishedCaseList,
  suspendedUsers: SuspendedUserList,
};

export function ModerationQueueScreen({ route }: ScreenProps<'ModerationQueue'>): ReactElement {
  const { queueId } = route.params;
  const Queue = QUEUE_COMPONENTS[queueId];
  return (
    <Screen title={QUEUE_DETAILS[queueId].title}>
      <Queue />
    </Screen>
  );
}
