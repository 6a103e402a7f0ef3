import type { ReactElement } from 'react';

import { useModerateComment } from '@/hooks/comments/useCommentMutations';
import type { CaseComment } from '@/models/community';

import { DestructiveDialog } from '../common/DestructiveDialog';

interface HideCommentDialogProps {
  comment: CaseComment;
  onClose: () => void;
}

export function HideCommentDialog({ comment, onClose }: HideCommentDialogProps): ReactElement {
  const hide = useModerateComment(comment.id, 'hide');
  return (
    <DestructiveDialog
      title="Hide this comment?"
      message={`Only ${comment.authorName} will still see it. This can’t be undone.`}
      confirmLabel="Hide comment"
      onConfirm={hide.mutate}
      onClose={onClose}
    />
  );
}
