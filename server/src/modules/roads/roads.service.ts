import { OperatorError } from '../../common/operatorError.js';
import type { Database } from '../../db/database.js';
import {
  createStagingTable,
  replaceEdgesWithStagedRoads,
  stageRoads,
  vacuumEdges,
} from './network.repository.js';
import type { Road } from './roadFile.js';

const BATCH_SIZE = 2000;

interface RoadImportSummary {
  roadCount: number;
  edgeCount: number;
}

/** Replaces the whole network in one transaction, so a failed import keeps the current one. */
export async function importRoads(
  db: Database,
  roads: AsyncIterable<Road> | Iterable<Road>,
): Promise<RoadImportSummary> {
  const summary = await db.transaction().execute(async (transaction) => {
    await createStagingTable(transaction);
    let roadCount = 0;
    for await (const batch of generateBatches(roads)) {
      await stageRoads(transaction, batch);
      roadCount += batch.length;
    }
    if (roadCount === 0) {
      throw new OperatorError(
        'The file has no LineString with a highway tag from motorway to tertiary',
      );
    }
    return { roadCount, edgeCount: await replaceEdgesWithStagedRoads(transaction) };
  });
  await vacuumEdges(db);
  return summary;
}

async function* generateBatches(
  roads: AsyncIterable<Road> | Iterable<Road>,
): AsyncGenerator<Road[]> {
  const batch: Road[] = [];
  for await (const road of roads) {
    batch.push(road);
    if (batch.length === BATCH_SIZE) yield batch.splice(0);
  }
  yield batch;
}
