import type { User } from '@/models/account';

import type { ApiClient } from './client';

export function redeemReceipt(api: ApiClient, receipt: string): Promise<User> {
  return api.send((client) => client.POST('/premium/receipts', { body: { receipt } }));
}
