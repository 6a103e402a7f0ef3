import { differenceWith, isEqual } from 'es-toolkit';
import { sql } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import { getDistanceM } from '../../common/geo.js';
import type { Coordinates } from '../../common/schemas.js';
import type { Database } from '../../db/database.js';
import { isDatabaseUnavailableError } from '../../db/errors.js';
import { getElement } from '../routing/arrays.js';
import {
  toLngLat,
  type Drive,
  type DriveCost,
  type DriveMatrix,
  type RoutingEngine,
} from '../routing/engine.js';
import { estimateDrive } from '../routing/estimate.js';
import {
  findRoadPathCosts,
  findRoadPaths,
  type RoadPathCost,
  type RoadPathQuery,
} from './paths.repository.js';

/** Routing has a pool of its own, so that slow searches cannot starve other requests. */
export const ROUTING_POOL_SIZE = 4;
const STATEMENT_TIMEOUT_MS = 5000;
const QUERY_CANCELED_SQLSTATE = '57014';
/** The share of the straight-line distance that a road path may spend off the network. */
const MAX_OFF_NETWORK_RATIO = 0.5;

/** Routes on the imported roads, and estimates each drive that they do not cover in time. */
export function createRoadEngine(
  db: Database,
  logger: Logger,
  timeoutMs: number = STATEMENT_TIMEOUT_MS,
): RoutingEngine {
  async function searchPaths<Path extends RoadPathCost>(
    findPaths: (transaction: Database, query: RoadPathQuery) => Promise<Path[]>,
    query: RoadPathQuery,
  ): Promise<Path[]> {
    try {
      const paths = await runWithTimeout(db, timeoutMs, (transaction) =>
        findPaths(transaction, query),
      );
      return paths.filter((path) => isMostlyOnNetwork(path, query));
    } catch (error) {
      if (!isStatementTimeoutError(error) && !isDatabaseUnavailableError(error)) throw error;
      logger.warn({ err: error }, 'Road path search did not finish; using estimates');
      return [];
    }
  }

  async function getMatrix(
    origins: Coordinates[],
    destinations: Coordinates[],
  ): Promise<DriveMatrix> {
    const rows: DriveCost[][] = origins.map((origin) =>
      destinations.map((destination) => estimateDrive(origin, destination)),
    );
    const pairs = origins.flatMap((_, originIndex) =>
      destinations.map((_, destinationIndex) => ({ originIndex, destinationIndex })),
    );
    for (const path of await searchPaths(findRoadPathCosts, { origins, destinations, pairs })) {
      getElement(rows, path.originIndex)[path.destinationIndex] = toDriveCost(path);
    }
    return (originIndex, destinationIndex) =>
      getElement(getElement(rows, originIndex), destinationIndex);
  }

  async function getDrives(points: Coordinates[]): Promise<Drive[]> {
    const origins = points.slice(0, -1);
    const destinations = points.slice(1);
    const pairs = origins.map((_, index) => ({ originIndex: index, destinationIndex: index }));
    const paths = await searchPaths(findRoadPaths, { origins, destinations, pairs });
    return origins.map((origin, index) => {
      const destination = getElement(destinations, index);
      const path = paths.find(({ originIndex }) => originIndex === index);
      if (!path) return estimateDrive(origin, destination);
      const [start, end] = [toLngLat(origin), toLngLat(destination)];
      const line = [start, ...differenceWith(path.line, [start, end], isEqual), end];
      return { ...toDriveCost(path), line };
    });
  }

  return { getMatrix, getDrives };
}

// pgr_dijkstra reads the edges in a query of its own. Repeatable read gives both queries the same
// network when an import commits between them.
function runWithTimeout<Result>(
  db: Database,
  timeoutMs: number,
  action: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  return db
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(async (transaction) => {
      await sql`SET LOCAL statement_timeout = ${sql.lit(timeoutMs)}`.execute(transaction);
      return action(transaction);
    });
}

function toDriveCost({ distanceM, timeS }: RoadPathCost): DriveCost {
  return { distanceM, timeS, isEstimate: false };
}

function isStatementTimeoutError(error: unknown): boolean {
  return error instanceof pg.DatabaseError && error.code === QUERY_CANCELED_SQLSTATE;
}

/** Two points on the same back road are not joined by way of a distant highway. */
function isMostlyOnNetwork(path: RoadPathCost, { origins, destinations }: RoadPathQuery): boolean {
  const origin = getElement(origins, path.originIndex);
  const destination = getElement(destinations, path.destinationIndex);
  return path.offNetworkM <= getDistanceM(origin, destination) * MAX_OFF_NETWORK_RATIO;
}
