import { QUERY_KEYS } from '@/constants/queryKeys';
import type { User } from '@/models/account';
import type { ReceiptRequest, Subscription } from '@/models/premium';
import { hasStatus } from '@/services/api/errors';
import { redeemReceipt } from '@/services/api/premium';
import { hasSubscriptionChanged } from '@/utils/premium';

import type { AppRuntime } from './appRuntime';

async function sendReceipt(
  { api, queryClient, sessionManager }: AppRuntime,
  request: ReceiptRequest,
): Promise<User> {
  const user = await redeemReceipt(api, request);
  // A GET /me that is still in flight holds the previous plan.
  await queryClient.cancelQueries({ queryKey: [QUERY_KEYS.currentUser] });
  sessionManager.updateUser(user);
  return user;
}

/**
 * Moves the subscription to the signed-in user, and returns the updated user. Call it only for a
 * purchase or a restore that the user asked for.
 */
export async function claimSubscription(
  runtime: AppRuntime,
  { receipt }: Subscription,
): Promise<User> {
  const { session } = runtime.stores;
  session.setState({ isClaimPending: true });
  try {
    const user = await sendReceipt(runtime, { receipt, intent: 'claim' });
    session.setState({ isClaimPending: false });
    return user;
  } catch (error) {
    if (hasStatus(error, 422)) session.setState({ isClaimPending: false });
    throw error;
  }
}

/** Sends the server a pending claim, or a renewal or a lapse that it has not recorded. */
export async function mirrorSubscription(runtime: AppRuntime): Promise<void> {
  const subscription = await runtime.billing.getStatus();
  const { user, isClaimPending } = runtime.stores.session.getState();
  if (!user || !subscription) return;
  if (isClaimPending) {
    await claimSubscription(runtime, subscription);
  } else if (hasSubscriptionChanged(user, subscription)) {
    await sendReceipt(runtime, { receipt: subscription.receipt, intent: 'refresh' });
  }
}
