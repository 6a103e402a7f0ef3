import { Command } from 'commander';
import { parseDatabaseUrl } from '../../config.js';
import { runWithDatabase } from '../../db/database.js';
import { readRoadFile } from '../../modules/roads/roadFile.js';
import { importRoads } from '../../modules/roads/roads.service.js';
import { resolveOperatorPath } from '../paths.js';

export const importRoadsCommand = new Command('import-roads')
  .description('replace the road network')
  .argument(
    '<file>',
    'a GeoJSON sequence of OpenStreetMap roads, plain or .gz',
    resolveOperatorPath,
  )
  .action((filePath: string) =>
    runWithDatabase(parseDatabaseUrl(process.env), async (db) => {
      const { roadCount, edgeCount } = await importRoads(db, readRoadFile(filePath));
      console.log(`Roads: ${roadCount} imported as ${edgeCount} edges.`);
    }),
  );
