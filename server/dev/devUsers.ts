import type { Insertable } from 'kysely';
import type { Database } from '../src/db/database.js';
import type { Users } from '../src/db/tables.js';

const PLAN_EXPIRY = new Date('2099-12-31T12:00:00Z');

export const DEV_USERS: Insertable<Users>[] = [
  { email: 'free@lorepike.test', displayName: 'Free Explorer' },
  {
    email: 'premium@lorepike.test',
    displayName: 'Premium Explorer',
    premiumExpiresAt: PLAN_EXPIRY,
    complimentaryExpiresAt: PLAN_EXPIRY,
  },
  { email: 'moderator@lorepike.test', displayName: 'Moderator', role: 'moderator' },
];

export async function seedDevUsers(db: Database): Promise<void> {
  await db
    .insertInto('users')
    .values(DEV_USERS)
    .onConflict((conflict) => conflict.column('email').doNothing())
    .execute();
}
