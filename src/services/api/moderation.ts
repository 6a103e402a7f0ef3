import type { Case, Verification } from '@/models/case';
import type { CaseFormBody } from '@/models/caseForm';
import type { NewCaseReport } from '@/models/community';
import type { CaseReview, Rejection } from '@/models/moderation';

import type { ApiClient } from './client';

export function reportCase(api: ApiClient, id: string, body: NewCaseReport): Promise<void> {
  const params = { path: { id } };
  return api.send((client) => client.POST('/cases/{id}/report', { params, body }));
}

export function getCaseReview(
  api: ApiClient,
  id: string,
  signal: AbortSignal,
): Promise<CaseReview> {
  const params = { path: { id } };
  return api.send((client) => client.GET('/moderation/cases/{id}', { params }), { signal });
}

export function editCase(api: ApiClient, body: CaseFormBody): Promise<Case> {
  const params = { path: { id: body.id } };
  return api.send((client) => client.PUT('/moderation/cases/{id}', { params, body }));
}

export function approveCase(
  api: ApiClient,
  id: string,
  body: { verification: Verification; revision: number },
): Promise<Case> {
  const params = { path: { id } };
  return api.send((client) => client.POST('/moderation/cases/{id}/approve', { params, body }));
}

export function rejectCase(api: ApiClient, id: string, body: Rejection): Promise<Case> {
  const params = { path: { id } };
  return api.send((client) => client.POST('/moderation/cases/{id}/reject', { params, body }));
}

export function closeCaseReports(api: ApiClient, id: string, reportIds: string[]): Promise<Case> {
  const request = { params: { path: { id } }, body: { reportIds } };
  return api.send((client) => client.POST('/moderation/cases/{id}/close-reports', request));
}

export function moderateCase(
  api: ApiClient,
  id: string,
  action: 'check-access' | 'unpublish' | 'republish',
): Promise<Case> {
  const params = { path: { id } };
  return api.send((client) => client.POST(`/moderation/cases/{id}/${action}`, { params }));
}

export function moderateComment(
  api: ApiClient,
  id: string,
  action: 'hide' | 'keep',
): Promise<void> {
  const params = { path: { id } };
  return api.send((client) => client.POST(`/moderation/comments/{id}/${action}`, { params }));
}

export function moderateUser(
  api: ApiClient,
  id: string,
  action: 'suspend' | 'reinstate',
): Promise<void> {
  const params = { path: { id } };
  return api.send((client) => client.POST(`/moderation/users/{id}/${action}`, { params }));
}
