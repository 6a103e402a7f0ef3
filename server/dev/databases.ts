import { randomBytes } from 'node:crypto';
import { sql } from 'kysely';
import { parseDatabaseUrl } from '../src/config.js';
import { runWithDatabase, type Database } from '../src/db/database.js';
import { migrateDatabase } from '../src/db/migrate.js';
import { DEV_SETTINGS, loadEnvironment } from './settings.js';

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  await runWithMaintenanceDatabase(databaseUrl, async (db) => {
    const { rows } = await sql`SELECT 1 FROM pg_database WHERE datname = ${name}`.execute(db);
    if (rows.length > 0) return;
    // A cluster initialized without a locale defaults to SQL_ASCII, where char_length counts bytes.
    await sql`CREATE DATABASE ${sql.id(name)} TEMPLATE template0 ENCODING 'UTF8'`.execute(db);
  });
}

/** Creates a migrated database with a unique name beside the dev database, and returns its URL. */
export async function createTemporaryDatabase(): Promise<string> {
  const databaseUrl = generateTemporaryUrl(parseDatabaseUrl(loadEnvironment(), DEV_SETTINGS));
  await createDatabaseIfMissing(databaseUrl);
  try {
    await migrateDatabase(databaseUrl);
  } catch (error) {
    await dropDatabase(databaseUrl);
    throw error;
  }
  return databaseUrl;
}

/** Copies the database at `templateUrl` under a unique name, and returns the copy's URL. */
export async function cloneDatabase(templateUrl: string): Promise<string> {
  const databaseUrl = generateTemporaryUrl(templateUrl);
  const name = sql.id(getDatabaseName(databaseUrl));
  const templateName = sql.id(getDatabaseName(templateUrl));
  await runWithMaintenanceDatabase(databaseUrl, (db) =>
    sql`CREATE DATABASE ${name} TEMPLATE ${templateName}`.execute(db),
  );
  return databaseUrl;
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const name = sql.id(getDatabaseName(databaseUrl));
  await runWithMaintenanceDatabase(databaseUrl, (db) =>
    sql`DROP DATABASE IF EXISTS ${name} WITH (FORCE)`.execute(db),
  );
}

async function runWithMaintenanceDatabase(
  databaseUrl: string,
  action: (db: Database) => Promise<unknown>,
): Promise<void> {
  await runWithDatabase(replaceDatabaseName(databaseUrl, 'postgres'), action);
}

function generateTemporaryUrl(databaseUrl: string): string {
  return replaceDatabaseName(databaseUrl, `lorepike_test_${randomBytes(6).toString('hex')}`);
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

export function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.href;
}
