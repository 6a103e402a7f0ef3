import type { Selectable, Updateable } from 'kysely';
import type { Database } from '../../db/database.js';
import type { Users } from '../../db/tables.js';
import type { User } from './users.schemas.js';

export function toUser(row: Selectable<Users>): User {
  return {
    id: row.id,
    email: row.email,
    displayName: row.displayName,
    role: row.role,
    isPremium: row.premiumExpiresAt !== null && row.premiumExpiresAt > new Date(),
    premiumExpiresAt: row.premiumExpiresAt,
    isSuspended: row.suspendedAt !== null,
    createdAt: row.createdAt,
  };
}

export async function findUserByEmail(db: Database, email: string): Promise<User | undefined> {
  const row = await db
    .selectFrom('users')
    .selectAll()
    .where('email', '=', email)
    .executeTakeFirst();
  return row && toUser(row);
}

export async function findUserForUpdate(
  transaction: Database,
  userId: string,
): Promise<User | undefined> {
  const row = await transaction
    .selectFrom('users')
    .selectAll()
    .where('id', '=', userId)
    .forNoKeyUpdate()
    .executeTakeFirst();
  return row && toUser(row);
}

export async function insertUser(db: Database, email: string, displayName: string): Promise<User> {
  const row = await db
    .insertInto('users')
    .values({ email, displayName })
    .returningAll()
    .executeTakeFirstOrThrow();
  return toUser(row);
}

export async function updateUser(
  db: Database,
  userId: string,
  changes: Updateable<Users>,
): Promise<User> {
  const row = await db
    .updateTable('users')
    .set(changes)
    .where('id', '=', userId)
    .returningAll()
    .executeTakeFirstOrThrow();
  return toUser(row);
}

export async function deleteUser(db: Database, userId: string): Promise<void> {
  await db.deleteFrom('users').where('id', '=', userId).execute();
}
