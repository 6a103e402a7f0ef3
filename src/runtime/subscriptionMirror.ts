import { z } from 'zod';

import { QUERY_KEYS } from '@/constants/queryKeys';
import type { User } from '@/models/account';
import type { Subscription } from '@/models/premium';
import { redeemReceipt } from '@/services/api/premium';
import { readRecord, USER_KEY_PREFIX, writeRecord } from '@/services/storage/records';
import { hasSubscriptionChanged } from '@/utils/premium';

import type { AppRuntime } from './appRuntime';

/** Set while a receipt awaits the server, so that a purchase outlasts a lost connection. */
const UNCONFIRMED_KEY = `${USER_KEY_PREFIX}has-unconfirmed-receipt`;

/** Gives the store's subscription to the signed-in user, and returns the updated user. */
export async function redeemSubscription(
  { api, queryClient, sessionManager, storage }: AppRuntime,
  { receipt }: Subscription,
): Promise<User> {
  writeRecord(storage, UNCONFIRMED_KEY, true);
  const user = await redeemReceipt(api, receipt);
  storage.remove(UNCONFIRMED_KEY);
  // A GET /me that is still in flight holds the previous plan.
  await queryClient.cancelQueries({ queryKey: [QUERY_KEYS.currentUser] });
  sessionManager.updateUser(user);
  return user;
}

/** Sends the server a renewal, a lapse or a purchase that it has not recorded. */
export async function mirrorSubscription(runtime: AppRuntime): Promise<void> {
  const subscription = await runtime.billing.getStatus();
  const { user } = runtime.stores.session.getState();
  if (!user || !subscription) return;
  const isUnconfirmed = readRecord(runtime.storage, UNCONFIRMED_KEY, z.boolean());
  if (isUnconfirmed || hasSubscriptionChanged(user, subscription)) {
    await redeemSubscription(runtime, subscription);
  }
}
