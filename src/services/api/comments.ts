import type { Page, PageRequest } from '@/models/api';
import type { BlockedUser, CaseComment, CommentPage, NewComment } from '@/models/community';

import type { ApiClient } from './client';

export function listComments(
  api: ApiClient,
  id: string,
  { cursor, signal }: PageRequest,
): Promise<CommentPage> {
  const params = { path: { id }, query: { cursor } };
  return api.send((client) => client.GET('/cases/{id}/comments', { params }), { signal });
}

export function postComment(api: ApiClient, id: string, body: NewComment): Promise<CaseComment> {
  const params = { path: { id } };
  return api.send((client) => client.POST('/cases/{id}/comments', { params, body }));
}

export function deleteComment(api: ApiClient, id: string): Promise<void> {
  return api.send((client) => client.DELETE('/comments/{id}', { params: { path: { id } } }));
}

export function reportComment(api: ApiClient, id: string, reason: string): Promise<void> {
  const params = { path: { id } };
  return api.send((client) => client.POST('/comments/{id}/report', { params, body: { reason } }));
}

export function listBlockedUsers(
  api: ApiClient,
  { cursor, signal }: PageRequest,
): Promise<Page<BlockedUser>> {
  return api.send((client) => client.GET('/blocks', { params: { query: { cursor } } }), { signal });
}

export function blockUser(api: ApiClient, userId: string): Promise<void> {
  return api.send((client) => client.POST('/blocks', { body: { userId } }));
}

export function unblockUser(api: ApiClient, userId: string): Promise<void> {
  return api.send((client) => client.DELETE('/blocks/{userId}', { params: { path: { userId } } }));
}
