import type { User } from '@/models/account';
import type { ReceiptRequest } from '@/models/premium';

import type { ApiClient } from './client';

export function redeemReceipt(api: ApiClient, body: ReceiptRequest): Promise<User> {
  return api.send((client) => client.POST('/premium/receipts', { body }));
}
