import { Command } from 'commander';
import { parseDatabaseUrl } from '../../config.js';
import { runWithDatabase } from '../../db/database.js';
import { exportCases } from '../../modules/exports/exports.service.js';
import { resolveOperatorPath } from '../paths.js';

export const exportCasesCommand = new Command('export-cases')
  .description('write every approved case to a file that import-cases reads')
  .argument('<file>', 'a .csv or .geojson file to create or replace', resolveOperatorPath)
  .action((filePath: string) =>
    runWithDatabase(parseDatabaseUrl(process.env), async (db) => {
      console.log(`Cases: ${await exportCases(db, filePath)} exported to ${filePath}.`);
    }),
  );
