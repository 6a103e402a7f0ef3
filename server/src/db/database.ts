import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import { createLogger } from '../common/logger.js';
import { explainDatabaseError } from './errors.js';
import { addStatementNames } from './preparedStatements.js';
import type { DB } from './tables.js';

const POOL_SIZE = 10;
const CONNECTION_TIMEOUT_MS = 5000;
// A new connection has to load PostGIS and prepare its statements again.
const IDLE_TIMEOUT_MS = 5 * 60 * 1000;

/** The pool or a transaction: repository functions accept either. */
export type Database = Kysely<DB>;

// Every bigint here, such as count(*), is below 2^53.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

/** A pool that replaces lost connections, so that it outlives a PostgreSQL restart. */
export function createPool(databaseUrl: string, logger: Logger, size: number = POOL_SIZE): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: size,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idleTimeoutMillis: IDLE_TIMEOUT_MS,
    keepAlive: true,
    // eslint-disable-next-line @typescript-eslint/no-misused-promises -- pg awaits this hook.
    onConnect: (client) => configureClient(client, logger),
  });
  pool.on('error', () => logger.debug('Idle database connection removed from the pool'));
  return pool;
}

async function configureClient(client: pg.ClientBase, logger: Logger): Promise<void> {
  // An error event without a listener ends the process, and the pool listens only to idle clients.
  client.on('error', (error) => logger.warn({ err: error }, 'Database connection lost'));
  // The high cost estimates of PostGIS start JIT compilation, which takes longer than the query.
  await client.query('SET jit = off');
}

export function createDatabase(pool: pg.Pool): Database {
  return new Kysely<DB>({
    dialect: new PostgresDialect({ pool: addStatementNames(pool) }),
    plugins: [new CamelCasePlugin()],
  });
}

/** Opens a pool for the duration of `action`, for commands and scripts. */
export async function runWithDatabase<Result>(
  databaseUrl: string,
  action: (db: Database) => Promise<Result>,
): Promise<Result> {
  const db = createDatabase(createPool(databaseUrl, createLogger('error')));
  try {
    return await action(db);
  } catch (error) {
    throw explainDatabaseError(error, databaseUrl);
  } finally {
    await db.destroy();
  }
}
