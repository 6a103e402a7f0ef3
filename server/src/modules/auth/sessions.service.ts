import { createHash, randomBytes } from 'node:crypto';
import { DAY_MS, HOUR_MS } from '../../common/durations.js';
import type { Database } from '../../db/database.js';
import type { User } from '../users/users.schemas.js';
import {
  deleteSession,
  deleteSessionsUnusedSince,
  findSession,
  insertSession,
  renewSession,
} from './sessions.repository.js';

const TOKEN_BYTE_COUNT = 32;
const SESSION_IDLE_TIMEOUT_MS = 90 * DAY_MS;
// Renewing at most once an hour keeps most reads from writing a row.
const SESSION_RENEWAL_INTERVAL_MS = HOUR_MS;

/** Returns a new bearer token, of which only the hash is stored. */
export async function createSession(db: Database, userId: string): Promise<string> {
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
  await insertSession(db, hashToken(token), userId);
  return token;
}

/** Returns the user of a live session and extends that session. */
export async function authenticateToken(db: Database, token: string): Promise<User | undefined> {
  const tokenHash = hashToken(token);
  const session = await findSession(db, tokenHash);
  if (!session) return undefined;

  const idleMs = Date.now() - session.lastUsedAt.getTime();
  if (idleMs > SESSION_IDLE_TIMEOUT_MS) return undefined;
  if (idleMs > SESSION_RENEWAL_INTERVAL_MS) await renewSession(db, tokenHash);
  return session.user;
}

export async function revokeToken(db: Database, token: string): Promise<void> {
  await deleteSession(db, hashToken(token));
}

export async function deleteExpiredSessions(db: Database): Promise<void> {
  await deleteSessionsUnusedSince(db, new Date(Date.now() - SESSION_IDLE_TIMEOUT_MS));
}

function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('base64url');
}
