import { Command } from 'commander';
import { parseDatabaseUrl } from '../../config.js';
import { migrateDatabase } from '../../db/migrate.js';

export const migrateCommand = new Command('migrate')
  .description('apply the pending migrations')
  .action(async () => {
    const names = await migrateDatabase(parseDatabaseUrl(process.env));
    console.log(names.length > 0 ? `Applied ${names.join(', ')}.` : 'No pending migrations.');
  });
