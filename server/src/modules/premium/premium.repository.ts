import { sql } from 'kysely';
import type { Database } from '../../db/database.js';
import { toUser } from '../users/users.repository.js';
import type { User } from '../users/users.schemas.js';
import type { Subscription } from './receiptVerifier.js';

/** Locks a subscription id, which may have no row yet, and returns the id of its current holder. */
export async function lockSubscription(
  transaction: Database,
  subscriptionId: string,
): Promise<string | undefined> {
  await sql`SELECT pg_advisory_xact_lock(hashtextextended(${subscriptionId}, 0))`.execute(
    transaction,
  );
  const row = await transaction
    .selectFrom('subscriptions')
    .select('userId')
    .where('id', '=', subscriptionId)
    .executeTakeFirst();
  return row?.userId;
}

/** Locks in id order, so that opposite transfers cannot deadlock. Returns the ids that exist. */
export async function lockUsers(transaction: Database, userIds: string[]): Promise<string[]> {
  const rows = await transaction
    .selectFrom('users')
    .select('id')
    .where('id', 'in', userIds)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  return rows.map((row) => row.id);
}

export async function upsertSubscription(
  transaction: Database,
  userId: string,
  { id, expiresAt }: Subscription,
): Promise<void> {
  await transaction
    .insertInto('subscriptions')
    .values({ id, userId, expiresAt })
    .onConflict((conflict) => conflict.column('id').doUpdateSet({ userId, expiresAt }))
    .execute();
}

/** The caller must hold the lock on the user's row. */
export async function recalculatePremiumExpiry(
  transaction: Database,
  userId: string,
): Promise<User> {
  const row = await transaction
    .updateTable('users')
    .set({
      premiumExpiresAt: sql`greatest(
        complimentary_expires_at,
        (SELECT max(expires_at) FROM subscriptions WHERE user_id = users.id)
      )`,
    })
    .where('id', '=', userId)
    .returningAll()
    .executeTakeFirstOrThrow();
  return toUser(row);
}
