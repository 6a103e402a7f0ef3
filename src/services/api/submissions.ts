import type { Page, PageRequest } from '@/models/api';
import type { Case } from '@/models/case';
import type { CaseFormBody } from '@/models/caseForm';
import type { DuplicateCase, SubmissionPage } from '@/models/community';
import type { Coordinates } from '@/models/geo';

import type { ApiClient } from './client';

/** Up to five uploads run in parallel, possibly on a slow connection. */
const UPLOAD_TIMEOUT_MS = 120_000;

interface DuplicateQuery extends Coordinates {
  title: string;
  excludeId: string;
}

export function listSubmissions(
  api: ApiClient,
  { cursor, signal }: PageRequest,
): Promise<SubmissionPage> {
  const params = { query: { cursor } };
  return api.send((client) => client.GET('/submissions', { params }), { signal });
}

export function listDuplicateCases(
  api: ApiClient,
  query: DuplicateQuery,
  signal: AbortSignal,
): Promise<Page<DuplicateCase>> {
  return api.send((client) => client.GET('/cases/duplicates', { params: { query } }), { signal });
}

export function submitCase(api: ApiClient, body: CaseFormBody): Promise<Case> {
  return api.send((client) => client.POST('/cases', { body }));
}

export function editSubmission(api: ApiClient, body: CaseFormBody): Promise<Case> {
  const params = { path: { id: body.id } };
  return api.send((client) => client.PUT('/cases/{id}', { params, body }));
}

export function withdrawSubmission(api: ApiClient, id: string): Promise<void> {
  return api.send((client) => client.DELETE('/cases/{id}', { params: { path: { id } } }));
}

/** Resolves with the photo's id. */
export async function uploadPhoto(api: ApiClient, file: Blob): Promise<string> {
  const formData = new FormData();
  formData.append('photo', file);
  // The generated type calls a binary field a string, so the serializer supplies the real body.
  const { id } = await api.send(
    (client) => client.POST('/photos', { body: { photo: '' }, bodySerializer: () => formData }),
    { timeoutMs: UPLOAD_TIMEOUT_MS },
  );
  return id;
}
