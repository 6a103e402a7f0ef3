import { Command } from 'commander';
import { parseDatabaseUrl } from '../../config.js';
import { runWithDatabase } from '../../db/database.js';
import { seedCatalog } from '../../modules/catalog/catalog.service.js';
import { readCatalog } from '../../modules/catalog/catalogFiles.js';
import { seedPlaces } from '../../modules/places/places.service.js';

export const seedDatabaseCommand = new Command('seed-database')
  .description('load or update the bundled catalog and place names')
  .action(() =>
    runWithDatabase(parseDatabaseUrl(process.env), async (db) => {
      const entries = await readCatalog();
      const { writtenCount, withdrawnCount } = await seedCatalog(db, entries);
      console.log(
        `Cases: ${entries.length} bundled, ${writtenCount} added or updated, ${withdrawnCount} withdrawn.`,
      );
      console.log(`Places: ${await seedPlaces(db)} loaded.`);
    }),
  );
