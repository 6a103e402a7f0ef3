import type { SyncAction } from '@/models/library';

import { server, TEST_POINT, type TestUser } from './testServer';

export function createSyncAction(
  type: SyncAction['type'],
  caseId: string,
  createdAt = new Date().toISOString(),
): SyncAction {
  return type === 'found'
    ? { type, caseId, createdAt, position: TEST_POINT }
    : { type, caseId, createdAt };
}

/** The ids of the cases that the server holds for `user`, sorted. */
export async function getServerCaseIds(user: TestUser, path: '/saves' | '/found') {
  const { data } = await server.createClient(user).GET(path);
  return data?.items.map(({ caseId }) => caseId).sort();
}
