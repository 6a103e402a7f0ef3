import { type ReactElement, useState } from 'react';

import { RowGroup } from '@/components/common/Card';
import { DestructiveDialog } from '@/components/common/DestructiveDialog';
import { ListRow } from '@/components/common/ListRow';
import { MenuSheet } from '@/components/common/Menu';
import { Sheet } from '@/components/common/Sheet';
import { useCurrentUserId, useRequireSignIn } from '@/hooks/account/useSession';
import {
  useBlockUser,
  useDeleteComment,
  useReportComment,
} from '@/hooks/comments/useCommentMutations';
import { useIsModerator } from '@/hooks/moderation/useModerationQueries';
import type { CaseComment } from '@/models/community';

import { HideCommentDialog } from './HideCommentDialog';

const COMMENT_REPORT_REASONS = [
  'Spam',
  'Harassment or hate',
  'Encourages trespassing',
  'Something else',
];

interface CommentMenuProps {
  comment: CaseComment;
  onClose: () => void;
}

/** The actions on one comment, and the question that each asks next. */
export function CommentMenu({ comment, onClose }: CommentMenuProps): ReactElement {
  const [step, setStep] = useState<'menu' | 'report' | 'delete' | 'hide'>('menu');
  const isOwnComment = useCurrentUserId() === comment.authorId;
  const isModerator = useIsModerator();
  const requireSignIn = useRequireSignIn();
  const block = useBlockUser(comment.authorId, comment.authorName);

  function blockAuthor(): void {
    onClose();
    requireSignIn(block.mutate);
  }

  if (step === 'report') return <ReportReasonSheet comment={comment} onClose={onClose} />;
  if (step === 'delete') return <DeleteCommentDialog comment={comment} onClose={onClose} />;
  if (step === 'hide') return <HideCommentDialog comment={comment} onClose={onClose} />;

  return (
    <Sheet title={isOwnComment ? 'Your comment' : comment.authorName} onClose={onClose}>
      {isOwnComment ? (
        <RowGroup>
          <ListRow
            kind="destructive"
            icon="trash-outline"
            title="Delete comment"
            onPress={() => setStep('delete')}
          />
        </RowGroup>
      ) : (
        <RowGroup>
          <ListRow
            kind="action"
            icon="alert-circle-outline"
            title="Report comment"
            onPress={() => setStep('report')}
          />
          {isModerator && (
            <ListRow
              kind="action"
              icon="eye-off-outline"
              title="Hide for everyone"
              onPress={() => setStep('hide')}
            />
          )}
          <ListRow
            kind="destructive"
            icon="ban-outline"
            title="Block this user"
            onPress={blockAuthor}
          />
        </RowGroup>
      )}
    </Sheet>
  );
}

function ReportReasonSheet({ comment, onClose }: CommentMenuProps): ReactElement {
  const requireSignIn = useRequireSignIn();
  const report = useReportComment(comment.id);
  const items = COMMENT_REPORT_REASONS.map((reason) => ({
    title: reason,
    onPress: () => requireSignIn(() => report.mutate(reason)),
  }));
  return <MenuSheet title="What’s wrong with it?" items={items} onClose={onClose} />;
}

function DeleteCommentDialog({ comment, onClose }: CommentMenuProps): ReactElement {
  const deletion = useDeleteComment(comment.id);
  return (
    <DestructiveDialog
      title="Delete your comment?"
      message="This can’t be undone."
      confirmLabel="Delete"
      onConfirm={deletion.mutate}
      onClose={onClose}
    />
  );
}
