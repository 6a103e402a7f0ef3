import { readdir } from 'node:fs/promises';
import { basename } from 'node:path';
import { fileURLToPath } from 'node:url';
import { sql } from 'kysely';
import { runner } from 'node-pg-migrate';
import { createLogger } from '../common/logger.js';
import { OperatorError } from '../common/operatorError.js';
import { runWithDatabase, type Database } from './database.js';
import { explainDatabaseError } from './errors.js';

const MIGRATION_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

/** Applies the pending migrations in one transaction and returns their names. */
export async function migrateDatabase(databaseUrl: string): Promise<string[]> {
  await runWithDatabase(databaseUrl, assertUtf8Encoding);
  try {
    const migrations = await runner({
      databaseUrl,
      dir: MIGRATION_DIRECTORY,
      direction: 'up',
      migrationsTable: 'migrations',
      singleTransaction: true,
      advisoryLockMode: 'wait',
      logger: createLogger('silent'),
    });
    return migrations.map((migration) => migration.name);
  } catch (error) {
    throw explainDatabaseError(error, databaseUrl);
  }
}

export async function assertDatabaseMigrated(databaseUrl: string): Promise<void> {
  const { rows } = await runWithDatabase(databaseUrl, (db) =>
    sql<{ name: string }>`SELECT name FROM migrations`.execute(db),
  );
  const pendingNames = (await readdir(MIGRATION_DIRECTORY))
    .filter((fileName) => fileName.endsWith('.sql'))
    .map((fileName) => basename(fileName, '.sql'))
    .filter((name) => !rows.some((row) => row.name === name));
  if (pendingNames.length === 0) return;
  throw new OperatorError(
    `Pending migrations: ${pendingNames.join(', ')}. Run: npm --prefix server run migrate`,
  );
}

/** In SQL_ASCII, char_length counts bytes, so the length constraints would reject valid text. */
async function assertUtf8Encoding(db: Database): Promise<void> {
  const { rows } = await sql<{ serverEncoding: string }>`SHOW server_encoding`.execute(db);
  const encoding = rows[0]?.serverEncoding;
  if (encoding === 'UTF8') return;
  throw new OperatorError(
    `The database encoding must be UTF8, received ${encoding}. Create the database with: createdb --encoding UTF8 --template template0`,
  );
}
