import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { UserLine } from '@/components/comments/UserLine';
import { Badge } from '@/components/common/Badge';
import { ButtonPair } from '@/components/common/ButtonPair';
import { Card } from '@/components/common/Card';
import { EmptyState } from '@/components/common/EmptyState';
import { LinkButton } from '@/components/common/LinkButton';
import { PagedList } from '@/components/common/PagedList';
import { Text } from '@/components/common/Text';
import { WrapRow } from '@/components/common/WrapRow';
import { useModerateComment } from '@/hooks/comments/useCommentMutations';
import { useQueue } from '@/hooks/moderation/useModerationQueries';
import type { ReportedComment } from '@/models/moderation';
import { listReportedComments } from '@/services/api/moderationQueues';
import { formatCount, formatTimeAgo, joinDetails } from '@/utils/format';

import { HideCommentDialog } from '../comments/HideCommentDialog';
import { SuspensionButton } from './SuspensionButton';

export function CommentQueue(): ReactElement {
  const query = useQueue(['comments'], listReportedComments);
  return (
    <PagedList
      label="Reported comments"
      query={query}
      onRefresh={query.refetch}
      // The key keeps a recycled row from carrying its dialog or request to another comment.
      renderRow={(comment) => <ReportedCommentRow key={comment.id} comment={comment} />}
      empty={
        <EmptyState
          scene="theater"
          title="No comments to review"
          message="Comments that readers report or the word filter flags appear here."
        />
      }
    />
  );
}

function ReportedCommentRow({ comment }: { comment: ReportedComment }): ReactElement {
  const navigation = useNavigation();
  const [isHideOpen, setIsHideOpen] = useState(false);
  const keep = useModerateComment(comment.id, 'keep');
  const { authorId, authorName, caseId, reportCount, reasons } = comment;

  return (
    <Card>
      <UserLine displayName={authorName} detail={formatTimeAgo(comment.createdAt)}>
        <SuspensionButton
          userId={authorId}
          displayName={authorName}
          isSuspended={comment.isAuthorSuspended}
        />
      </UserLine>
      <Text selectable>{comment.text}</Text>
      <LinkButton
        label={`On ${comment.caseTitle}`}
        onPress={() => navigation.navigate('CaseDetail', { caseId })}
      />
      <WrapRow>
        {reportCount > 0 && <Badge tone="error" label={formatCount(reportCount, 'report')} />}
        {comment.isFlagged && <Badge tone="warning" label="Word filter" />}
        {comment.hidden && <Badge icon="eye-off" label="Hidden until reviewed" />}
      </WrapRow>
      {reasons.length > 0 && (
        <Text variant="small" color="textSecondary">
          {joinDetails(...reasons)}
        </Text>
      )}
      <ButtonPair
        leading={{ variant: 'destructive', label: 'Hide', onPress: () => setIsHideOpen(true) }}
        trailing={{
          variant: 'secondary',
          label: 'Keep',
          isLoading: keep.isPending,
          onPress: keep.mutate,
        }}
      />
      {isHideOpen && <HideCommentDialog comment={comment} onClose={() => setIsHideOpen(false)} />}
    </Card>
  );
}
