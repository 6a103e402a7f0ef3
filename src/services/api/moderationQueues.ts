import type { Page, PageRequest } from '@/models/api';
import type { Case } from '@/models/case';
import type {
  QueueCounts,
  ReportedCase,
  ReportedComment,
  SuspendedUser,
} from '@/models/moderation';

import type { ApiClient } from './client';

export function getQueueCounts(api: ApiClient, signal: AbortSignal): Promise<QueueCounts> {
  return api.send((client) => client.GET('/moderation/counts'), { signal });
}

export function listCasesByStatus(
  api: ApiClient,
  status: 'pending' | 'unpublished',
  { cursor, signal }: PageRequest,
): Promise<Page<Case>> {
  const params = { query: { status, cursor } };
  return api.send((client) => client.GET('/moderation/cases', { params }), { signal });
}

export function listReportedCases(
  api: ApiClient,
  { cursor, signal }: PageRequest,
): Promise<Page<ReportedCase>> {
  const params = { query: { cursor } };
  return api.send((client) => client.GET('/moderation/reported-cases', { params }), { signal });
}

export function listReportedComments(
  api: ApiClient,
  { cursor, signal }: PageRequest,
): Promise<Page<ReportedComment>> {
  const params = { query: { cursor } };
  return api.send((client) => client.GET('/moderation/comments', { params }), { signal });
}

export function listSuspendedUsers(
  api: ApiClient,
  { cursor, signal }: PageRequest,
): Promise<Page<SuspendedUser>> {
  const params = { query: { cursor } };
  return api.send((client) => client.GET('/moderation/suspended-users', { params }), { signal });
}
