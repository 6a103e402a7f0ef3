import type { Database } from '../../db/database.js';
import { toUser } from '../users/users.repository.js';
import type { User } from '../users/users.schemas.js';

interface Session {
  user: User;
  lastUsedAt: Date;
}

export async function insertSession(
  db: Database,
  tokenHash: string,
  userId: string,
): Promise<void> {
  await db.insertInto('sessions').values({ tokenHash, userId }).execute();
}

export async function findSession(db: Database, tokenHash: string): Promise<Session | undefined> {
  const row = await db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .selectAll('users')
    .select('sessions.lastUsedAt')
    .where('tokenHash', '=', tokenHash)
    .executeTakeFirst();
  return row && { user: toUser(row), lastUsedAt: row.lastUsedAt };
}

export async function renewSession(db: Database, tokenHash: string): Promise<void> {
  await db
    .updateTable('sessions')
    .set({ lastUsedAt: new Date() })
    .where('tokenHash', '=', tokenHash)
    .execute();
}

export async function deleteSession(db: Database, tokenHash: string): Promise<void> {
  await db.deleteFrom('sessions').where('tokenHash', '=', tokenHash).execute();
}

export async function deleteSessionsUnusedSince(db: Database, time: Date): Promise<void> {
  await db.deleteFrom('sessions').where('lastUsedAt', '<', time).execute();
}
