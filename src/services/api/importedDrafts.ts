import type { Page, PageRequest } from '@/models/api';
import type { Case } from '@/models/case';
import type { CaseFormBody } from '@/models/caseForm';
import type { CaseDraft, CaseDraftSummary } from '@/models/moderation';

import type { ApiClient } from './client';

export function listImportedDrafts(
  api: ApiClient,
  searchText: string,
  { cursor, signal }: PageRequest,
): Promise<Page<CaseDraftSummary>> {
  const params = { query: { q: searchText, cursor } };
  return api.send((client) => client.GET('/moderation/drafts', { params }), { signal });
}

export function getImportedDraft(
  api: ApiClient,
  id: string,
  signal: AbortSignal,
): Promise<CaseDraft> {
  const params = { path: { id } };
  return api.send((client) => client.GET('/moderation/drafts/{id}', { params }), { signal });
}

export function publishImportedDraft(api: ApiClient, body: CaseFormBody): Promise<Case> {
  const params = { path: { id: body.id } };
  return api.send((client) => client.POST('/moderation/drafts/{id}/publish', { params, body }));
}

export function discardImportedDraft(api: ApiClient, id: string): Promise<void> {
  const params = { path: { id } };
  return api.send((client) => client.DELETE('/moderation/drafts/{id}', { params }));
}
