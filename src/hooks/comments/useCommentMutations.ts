import { QUERY_KEYS } from '@/constants/queryKeys';
import { blockUser, deleteComment, reportComment, unblockUser } from '@/services/api/comments';
import { moderateComment } from '@/services/api/moderation';

import { type ApiMutation, useApiMutation } from '../common/useApiMutation';

const COMMENT_KEYS = [QUERY_KEYS.comments, QUERY_KEYS.moderation];
const BLOCK_KEYS = [QUERY_KEYS.comments, QUERY_KEYS.blocks];

export function useDeleteComment(commentId: string): ApiMutation {
  return useApiMutation({
    sendRequest: (api) => deleteComment(api, commentId),
    changedKeys: [...COMMENT_KEYS, QUERY_KEYS.achievements],
    successMessage: 'Comment deleted.',
  });
}

export function useReportComment(commentId: string): ApiMutation<string> {
  return useApiMutation({
    sendRequest: (api, reason: string) => reportComment(api, commentId, reason),
    changedKeys: COMMENT_KEYS,
    successMessage: 'Thanks. A moderator will look at this comment.',
  });
}

export function useModerateComment(commentId: string, action: 'hide' | 'keep'): ApiMutation {
  return useApiMutation({
    sendRequest: (api) => moderateComment(api, commentId, action),
    changedKeys: COMMENT_KEYS,
    successMessage: action === 'hide' ? 'Comment hidden.' : 'Comment kept.',
  });
}

export function useUnblockUser(userId: string, displayName: string): ApiMutation {
  return useApiMutation({
    sendRequest: (api) => unblockUser(api, userId),
    changedKeys: BLOCK_KEYS,
    successMessage: `${displayName} is unblocked.`,
  });
}

export function useBlockUser(userId: string, displayName: string): ApiMutation {
  return useApiMutation({
    sendRequest: (api) => blockUser(api, userId),
    changedKeys: BLOCK_KEYS,
    successMessage: `You won’t see comments from ${displayName}.`,
    onUndo: useUnblockUser(userId, displayName).mutate,
  });
}
