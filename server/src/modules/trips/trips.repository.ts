import { identity } from 'es-toolkit';
import { sql, type Selectable, type SelectQueryBuilder } from 'kysely';
import { countRows } from '../../common/countRows.js';
import { fetchPageByTime, type Page, type TimeCursor } from '../../common/pagination.js';
import type { Database } from '../../db/database.js';
import type { DB, Trips } from '../../db/tables.js';
import { findCasesById } from '../cases/cases.repository.js';
import type { Case } from '../cases/cases.schemas.js';
import { tripEndpointSchema, tripRouteSchema, type Trip, type TripRoute } from './trips.schemas.js';

const PAGE_SIZE = 20;

export interface CachedRoute {
  route: TripRoute;
  /** A hash of the inputs that `route` was calculated from. */
  routeKey: string;
}

export type TripRecord = Omit<Trip, keyof TripRoute | 'stopIds'> & CachedRoute;

type TripRow = Selectable<Trips> & { stopIds: string[] };

export async function findTrip(
  db: Database,
  ownerId: string,
  tripId: string,
): Promise<TripRecord | undefined> {
  const rows = await selectTrips(db, ownerId).where('id', '=', tripId).execute();
  const [trip] = await toTripRecords(db, rows);
  return trip;
}

export async function findTrips(
  db: Database,
  ownerId: string,
  cursor: TimeCursor | undefined,
): Promise<Page<TripRecord>> {
  const page = await fetchPageByTime(
    selectTrips(db, ownerId),
    { sortColumns: ['updatedAt', 'id'], cursor, pageSize: PAGE_SIZE },
    identity,
  );
  return { ...page, items: await toTripRecords(db, page.items) };
}

export function countTrips(db: Database, ownerId: string): Promise<number> {
  return countRows(db.selectFrom('trips').where('ownerId', '=', ownerId));
}

export async function hasTrip(db: Database, tripId: string): Promise<boolean> {
  return (await countRows(db.selectFrom('trips').where('id', '=', tripId))) > 0;
}

/** Returns false, and writes nothing, if the id is taken. */
export async function insertTrip(
  transaction: Database,
  { stops, ...columns }: TripRecord,
): Promise<boolean> {
  const row = await transaction
    .insertInto('trips')
    .values(columns)
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returning('id')
    .executeTakeFirst();
  if (row) await replaceStops(transaction, row.id, stops);
  return row !== undefined;
}

/** Returns false, and writes nothing, unless the stored trip has `expectedVersion`. */
export async function replaceTrip(
  transaction: Database,
  { id, stops, ...columns }: TripRecord,
  expectedVersion: number,
): Promise<boolean> {
  const row = await transaction
    .updateTable('trips')
    .set(columns)
    .where('id', '=', id)
    .where('version', '=', expectedVersion)
    .returning('id')
    .executeTakeFirst();
  if (row) await replaceStops(transaction, id, stops);
  return row !== undefined;
}

/** Is not an edit: keeps the version, and writes nothing if an edit came first. */
export async function updateCachedRoute(
  db: Database,
  { id, version, route, routeKey }: TripRecord,
): Promise<void> {
  await db
    .updateTable('trips')
    .set({ route, routeKey })
    .where('id', '=', id)
    .where('version', '=', version)
    .execute();
}

export async function deleteTrip(db: Database, ownerId: string, tripId: string): Promise<void> {
  await db.deleteFrom('trips').where('id', '=', tripId).where('ownerId', '=', ownerId).execute();
}

function selectTrips(db: Database, ownerId: string): SelectQueryBuilder<DB, 'trips', TripRow> {
  const stopIds = sql<string[]>`ARRAY(
    SELECT case_id FROM trip_stops WHERE trip_id = trips.id ORDER BY stop_index
  )`;
  return db
    .selectFrom('trips')
    .selectAll()
    .select(stopIds.as('stopIds'))
    .where('ownerId', '=', ownerId);
}

async function toTripRecords(db: Database, rows: TripRow[]): Promise<TripRecord[]> {
  const casesById = await findCasesById(
    db,
    rows.flatMap((row) => row.stopIds),
  );
  return rows.map(({ stopIds, ...row }) => ({
    ...row,
    origin: tripEndpointSchema.nullable().parse(row.origin),
    destination: tripEndpointSchema.nullable().parse(row.destination),
    route: tripRouteSchema.parse(row.route),
    stops: stopIds.flatMap((id) => casesById.get(id) ?? []),
  }));
}

async function replaceStops(transaction: Database, tripId: string, stops: Case[]): Promise<void> {
  await transaction.deleteFrom('tripStops').where('tripId', '=', tripId).execute();
  if (stops.length === 0) return;
  const rows = stops.map((stop, stopIndex) => ({ tripId, stopIndex, caseId: stop.id }));
  await transaction.insertInto('tripStops').values(rows).execute();
}
