import type { ApiClient } from './client';

export async function checkHealth(api: ApiClient): Promise<void> {
  await api.send((client) => client.GET('/health'));
}
