import { ApiError } from '../../common/apiError.js';
import type { Page, TimeCursor } from '../../common/pagination.js';
import type { Database } from '../../db/database.js';
import type { Dependencies } from '../../dependencies.js';
import { resolveTripRoute } from './tripRoute.service.js';
import { findTrip, findTrips, updateCachedRoute, type TripRecord } from './trips.repository.js';
import type { Trip } from './trips.schemas.js';

export async function listTrips(
  dependencies: Dependencies,
  ownerId: string,
  cursor: TimeCursor | undefined,
): Promise<Page<Trip>> {
  const page = await findTrips(dependencies.db, ownerId, cursor);
  const items: Trip[] = [];
  // One at a time, so that a list of outdated routes takes one routing connection.
  for (const record of page.items) items.push(await refreshRoute(dependencies, record));
  return { ...page, items };
}

export async function getTrip(
  dependencies: Dependencies,
  ownerId: string,
  tripId: string,
): Promise<Trip> {
  return refreshRoute(dependencies, await getTripRecord(dependencies.db, ownerId, tripId));
}

/** Returns the trip that an earlier request with the same client-made `tripId` created. */
export async function findRetriedTrip(
  dependencies: Dependencies,
  ownerId: string,
  tripId: string | undefined,
): Promise<Trip | undefined> {
  const record = tripId ? await findTrip(dependencies.db, ownerId, tripId) : undefined;
  return record && refreshRoute(dependencies, record);
}

export async function getTripRecord(
  db: Database,
  ownerId: string,
  tripId: string,
): Promise<TripRecord> {
  const record = await findTrip(db, ownerId, tripId);
  if (!record) throw createTripNotFoundError(tripId);
  return record;
}

export function toTrip({ route, routeKey, ...fields }: TripRecord): Trip {
  return { ...fields, ...route, stopIds: fields.stops.map((stop) => stop.id) };
}

/** Another user's trip gets the same error as a missing one. */
export function createTripNotFoundError(tripId: string): ApiError {
  return new ApiError('trip_not_found', `The user has no trip with id ${tripId}`);
}

async function refreshRoute(
  { db, routingEngine }: Dependencies,
  record: TripRecord,
): Promise<Trip> {
  const refreshed = { ...record, ...(await resolveTripRoute(db, routingEngine, record, record)) };
  if (refreshed.routeKey !== record.routeKey) await updateCachedRoute(db, refreshed);
  return toTrip(refreshed);
}
