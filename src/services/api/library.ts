import type { FoundMark, SavedCase, SyncAction } from '@/models/library';

import { getAllPages, type ApiClient } from './client';

export function listSavedCases(api: ApiClient): Promise<SavedCase[]> {
  return getAllPages((cursor) =>
    api.send((client) => client.GET('/saves', { params: { query: { cursor } } })),
  );
}

export function listFoundMarks(api: ApiClient): Promise<FoundMark[]> {
  return getAllPages((cursor) =>
    api.send((client) => client.GET('/found', { params: { query: { cursor } } })),
  );
}

/** Each request is idempotent, so it is safe to send again after a lost reply. */
export function sendSyncAction(
  api: ApiClient,
  action: SyncAction,
): Promise<SavedCase | FoundMark | undefined> {
  const { caseId } = action;
  switch (action.type) {
    case 'save':
      return api.send((client) => client.POST('/saves', { body: { caseId } }));
    case 'unsave':
      return api.send((client) =>
        client.DELETE('/saves/{caseId}', { params: { path: { caseId } } }),
      );
    case 'found': {
      const { position, createdAt } = action;
      const body = { caseId, foundLat: position.lat, foundLng: position.lng, foundAt: createdAt };
      return api.send((client) => client.POST('/found', { body }));
    }
  }
}
