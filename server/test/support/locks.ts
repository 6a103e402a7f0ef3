import { sql } from 'kysely';
import { expect } from 'vitest';
import type { Database } from '../../src/db/database.js';

export const BLOCKED_BACKENDS = sql`pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`;

export async function waitForBlockedBackend(db: Database) {
  const findBackends = async () =>
    (await sql`SELECT pid FROM ${BLOCKED_BACKENDS}`.execute(db)).rows;
  await expect.poll(findBackends, { timeout: 30_000 }).toHaveLength(1);
}
