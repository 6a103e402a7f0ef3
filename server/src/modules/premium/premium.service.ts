import { ApiError } from '../../common/apiError.js';
import type { Database } from '../../db/database.js';
import type { Dependencies } from '../../dependencies.js';
import { updateUser } from '../users/users.repository.js';
import type { User } from '../users/users.schemas.js';
import { runWithUserLock } from '../users/users.service.js';
import {
  lockSubscription,
  lockUsers,
  recalculatePremiumExpiry,
  upsertSubscription,
} from './premium.repository.js';

const MS_PER_DAY = 24 * 60 * 60 * 1000;

export function requirePremium(user: User): void {
  if (!user.isPremium) throw new ApiError('premium_required', 'This route requires Premium');
}

/** Gives the receipt's subscription to the user, and takes it from any other account. */
export async function redeemReceipt(
  { db, receiptVerifier }: Dependencies,
  userId: string,
  receipt: string,
): Promise<User> {
  const subscription = await receiptVerifier.verifyReceipt(receipt);
  if (!subscription) throw new ApiError('invalid_receipt', 'No connected store issued receipt');

  return db.transaction().execute(async (transaction) => {
    const holderId = (await lockSubscription(transaction, subscription.id)) ?? userId;
    const lockedIds = await lockUsers(transaction, [userId, holderId]);
    await upsertSubscription(transaction, userId, subscription);

    const previousHolderId = lockedIds.find((id) => id !== userId);
    if (previousHolderId) await recalculatePremiumExpiry(transaction, previousHolderId);
    return recalculatePremiumExpiry(transaction, userId);
  });
}

/** Replaces the user's complimentary plan with one that ends `dayCount` days from now. */
export function grantPremium(db: Database, userId: string, dayCount: number): Promise<User> {
  const complimentaryExpiresAt = new Date(Date.now() + dayCount * MS_PER_DAY);
  return runWithUserLock(db, userId, async (transaction) => {
    await updateUser(transaction, userId, { complimentaryExpiresAt });
    return recalculatePremiumExpiry(transaction, userId);
  });
}
