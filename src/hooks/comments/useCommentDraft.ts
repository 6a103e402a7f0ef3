import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useStore } from 'zustand';

import { QUERY_KEYS } from '@/constants/queryKeys';
import type { NewComment } from '@/models/community';
import { postComment } from '@/services/api/comments';
import { setCommentDraft } from '@/stores/draftStore';

import { useRequireSignIn } from '../account/useSession';
import { invalidateKeys } from '../common/useApiMutation';
import { useRuntime } from '../common/useRuntime';

interface CommentDraft {
  text: string;
  setText: (text: string) => void;
  isSending: boolean;
  sendComment: () => void;
}

/** The text stays on the phone until the server has accepted it. */
export function useCommentDraft(caseId: string, onSent: () => void): CommentDraft {
  const { api, queryClient, stores } = useRuntime();
  const requireSignIn = useRequireSignIn();
  const text = useStore(stores.drafts, (state) => state.comments[caseId]?.text ?? '');

  function getDraft(): NewComment | undefined {
    return stores.drafts.getState().comments[caseId];
  }

  const { mutate, isPending } = useMutation({
    mutationFn: async () => {
      const draft = getDraft();
      if (!draft) return;
      await postComment(api, caseId, draft);
      if (getDraft() === draft) setCommentDraft(stores.drafts, caseId, undefined);
    },
    onSuccess: () => {
      invalidateKeys(queryClient, [QUERY_KEYS.comments, QUERY_KEYS.achievements]);
      onSent();
    },
  });

  return {
    text,
    // The id changes with the text: a retry makes one record, and an edit is not taken for a retry.
    setText: (newText) =>
      setCommentDraft(stores.drafts, caseId, { id: randomUUID(), text: newText }),
    isSending: isPending,
    sendComment: () => requireSignIn(mutate),
  };
}
