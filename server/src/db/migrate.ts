import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';
import { createLogger } from '../common/logger.js';
import { explainDatabaseError } from './errors.js';

const MIGRATION_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

/** Applies the pending migrations in one transaction and returns their names. */
export async function migrateDatabase(databaseUrl: string): Promise<string[]> {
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
