import { type ReactElement, useState } from 'react';

import { CommentComposer } from '@/components/comments/CommentComposer';
import { CommentMenu } from '@/components/comments/CommentMenu';
import { CommentRow } from '@/components/comments/CommentRow';
import { EmptyState } from '@/components/common/EmptyState';
import { PagedList } from '@/components/common/PagedList';
import { Screen } from '@/components/common/Screen';
import { useComments } from '@/hooks/comments/useComments';
import type { CaseComment } from '@/models/community';
import type { ScreenProps } from '@/models/navigation';

export function CommentsScreen({ route }: ScreenProps<'Comments'>): ReactElement {
  const { caseId } = route.params;
  const query = useComments(caseId);
  const [menuComment, setMenuComment] = useState<CaseComment>();
  const [sentCount, setSentCount] = useState(0);

  return (
    <Screen title="Comments">
      <PagedList
        // A new key returns the list to its top, where the sent comment appears.
        key={sentCount}
        label="Comments"
        query={query}
        onRefresh={query.refetch}
        renderRow={(comment) => <CommentRow comment={comment} onMenuPress={setMenuComment} />}
        empty={
          <EmptyState
            scene="lonely_road"
            title="All quiet so far"
            message="Been here? Tell the next traveler what you saw and where to park."
          />
        }
      />
      <CommentComposer caseId={caseId} onSent={() => setSentCount((count) => count + 1)} />
      {menuComment && (
        <CommentMenu comment={menuComment} onClose={() => setMenuComment(undefined)} />
      )}
    </Screen>
  );
}
