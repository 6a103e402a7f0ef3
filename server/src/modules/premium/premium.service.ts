import { ApiError } from '../../common/apiError.js';
import { DAY_MS } from '../../common/durations.js';
import type { Database } from '../../db/database.js';
import type { Dependencies } from '../../dependencies.js';
import { createAccountDeletedError, runWithUserLock } from '../users/userLock.js';
import { updateUser } from '../users/users.repository.js';
import type { User } from '../users/users.schemas.js';
import {
  lockSubscription,
  lockUsers,
  recalculatePremiumExpiry,
  upsertSubscription,
} from './premium.repository.js';
import type { ReceiptRequest } from './premium.schemas.js';

export function assertPremium(user: User): void {
  if (!user.isPremium) throw new ApiError('premium_required', 'This route requires Premium');
}

export async function redeemReceipt(
  { db, receiptVerifier }: Dependencies,
  userId: string,
  { receipt, intent }: ReceiptRequest,
): Promise<User> {
  const subscription = await receiptVerifier.verifyReceipt(receipt);
  if (!subscription) throw new ApiError('invalid_receipt', 'receipt is not from a connected store');

  return db.transaction().execute(async (transaction) => {
    const holderId = await lockSubscription(transaction, subscription.id);
    const lockedIds = await lockUsers(transaction, [userId, holderId ?? userId]);
    if (!lockedIds.includes(userId)) throw createAccountDeletedError();

    if (intent === 'claim' || holderId === userId) {
      await upsertSubscription(transaction, userId, subscription);
      const previousHolderId = lockedIds.find((id) => id !== userId);
      if (previousHolderId) await recalculatePremiumExpiry(transaction, previousHolderId);
    }
    return recalculatePremiumExpiry(transaction, userId);
  });
}

/** Replaces the user's complimentary plan with one that ends `dayCount` days from now. */
export function grantPremium(db: Database, userId: string, dayCount: number): Promise<User> {
  const complimentaryExpiresAt = new Date(Date.now() + dayCount * DAY_MS);
  return runWithUserLock(db, userId, async (transaction) => {
    await updateUser(transaction, userId, { complimentaryExpiresAt });
    return recalculatePremiumExpiry(transaction, userId);
  });
}
