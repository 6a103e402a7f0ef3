import { randomUUID } from 'node:crypto';
import { ApiError } from '../../common/apiError.js';
import type { Page, TimeCursor } from '../../common/pagination.js';
import type { Database } from '../../db/database.js';
import type { Dependencies } from '../../dependencies.js';
import { recordAchievementProgress } from '../achievements/achievements.service.js';
import type { Case } from '../cases/cases.schemas.js';
import { createCaseNotFoundError } from '../cases/cases.service.js';
import { requirePremium } from '../premium/premium.service.js';
import { getRateLimitedEngine } from '../routing/routing.service.js';
import type { User } from '../users/users.schemas.js';
import { runWithUserLock } from '../users/users.service.js';
import { enforceFreeStopLimit, enforceFreeTripLimit } from './freeLimits.js';
import { resolveTripRoute } from './tripRoute.service.js';
import {
  countTrips,
  deleteTrip,
  findCasesById,
  findTrip,
  findTrips,
  insertTrip,
  replaceTrip,
  updateCachedRoute,
  type TripRecord,
} from './trips.repository.js';
import {
  MAX_TRIP_STOPS,
  type StopAddition,
  type Trip,
  type TripCreate,
  type TripUpdate,
} from './trips.schemas.js';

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

/** Throws `stale_version` unless the stored trip has `version`. */
export async function getTripAtVersion(
  db: Database,
  ownerId: string,
  tripId: string,
  version: number,
): Promise<TripRecord> {
  const record = await getTripRecord(db, ownerId, tripId);
  if (record.version !== version) throw createStaleVersionError(version);
  return record;
}

// A route can take seconds, so createTrip and updateTrip calculate it before they take the lock.
export async function createTrip(
  dependencies: Dependencies,
  ownerId: string,
  input: TripCreate,
  mode: Trip['mode'],
): Promise<Trip> {
  const { db } = dependencies;
  const { id = randomUUID(), name, stopIds = [], origin = null, destination = null } = input;
  const itinerary = { origin, destination, stops: await getStops(db, stopIds, []) };
  const route = await resolveTripRoute(db, getRateLimitedEngine(dependencies, ownerId), itinerary);
  const record = {
    id,
    ownerId,
    name,
    mode,
    version: 1,
    updatedAt: new Date(),
    ...itinerary,
    ...route,
  };
  return toTrip(await saveNewTrip(db, record));
}

export async function updateTrip(
  dependencies: Dependencies,
  ownerId: string,
  tripId: string,
  { version, stopIds, ...changes }: TripUpdate,
): Promise<Trip> {
  const { db } = dependencies;
  const current = await getTripAtVersion(db, ownerId, tripId, version);
  const stops = stopIds ? await getStops(db, stopIds, current.stops) : current.stops;
  const edited = { ...current, ...changes, stops };
  const engine = getRateLimitedEngine(dependencies, ownerId);
  const route = await resolveTripRoute(db, engine, edited, current);
  const record = { ...edited, ...route, version: version + 1, updatedAt: new Date() };

  await runWithUserLock(db, ownerId, async (transaction, user) => {
    enforceFreeStopLimit(user, stops, current.stops);
    if (!(await replaceTrip(transaction, record, version))) throw createStaleVersionError(version);
  });
  return toTrip(record);
}

/** Add to Trip from a case's own screen, which is a Premium action. */
export async function appendStop(
  dependencies: Dependencies,
  user: User,
  tripId: string,
  { version, caseId }: StopAddition,
): Promise<Trip> {
  requirePremium(user);
  const { stopIds } = toTrip(await getTripAtVersion(dependencies.db, user.id, tripId, version));
  if (stopIds.includes(caseId)) {
    throw new ApiError('duplicate_stop', `Case ${caseId} is already a stop of the trip`);
  }
  if (stopIds.length >= MAX_TRIP_STOPS) {
    throw new ApiError('trip_stop_limit', `A trip can have ${MAX_TRIP_STOPS} stops`);
  }
  return updateTrip(dependencies, user.id, tripId, { version, stopIds: [...stopIds, caseId] });
}

export async function removeTrip(db: Database, ownerId: string, tripId: string): Promise<void> {
  if (!(await deleteTrip(db, ownerId, tripId))) throw createTripNotFoundError(tripId);
}

/** Returns the stored trip instead if the owner already has one with this id. */
function saveNewTrip(db: Database, record: TripRecord): Promise<TripRecord> {
  return runWithUserLock(db, record.ownerId, async (transaction, user) => {
    const existing = await findTrip(transaction, user.id, record.id);
    if (existing) return existing;

    const tripCount = (await countTrips(transaction, user.id)) + 1;
    enforceFreeTripLimit(user, tripCount);
    enforceFreeStopLimit(user, record.stops, []);
    if (!(await insertTrip(transaction, record))) {
      throw new ApiError('id_conflict', `id ${record.id} belongs to another user's trip`);
    }
    await recordAchievementProgress(transaction, user.id, 'trips', tripCount);
    return record;
  });
}

async function getTripRecord(db: Database, ownerId: string, tripId: string): Promise<TripRecord> {
  const record = await findTrip(db, ownerId, tripId);
  if (!record) throw createTripNotFoundError(tripId);
  return record;
}

/** A new stop must be approved. One of `currentStops` can stay after it is unpublished. */
async function getStops(db: Database, stopIds: string[], currentStops: Case[]): Promise<Case[]> {
  const casesById = await findCasesById(db, stopIds);
  return stopIds.map((id) => {
    const caseRecord = casesById.get(id);
    const stop =
      caseRecord?.status === 'approved'
        ? caseRecord
        : currentStops.find((current) => current.id === id);
    if (!stop) throw createCaseNotFoundError(id);
    return stop;
  });
}

async function refreshRoute(
  { db, routingEngine }: Dependencies,
  record: TripRecord,
): Promise<Trip> {
  const refreshed = { ...record, ...(await resolveTripRoute(db, routingEngine, record, record)) };
  if (refreshed.routeKey !== record.routeKey) await updateCachedRoute(db, refreshed);
  return toTrip(refreshed);
}

function toTrip({ route, routeKey, ...fields }: TripRecord): Trip {
  return { ...fields, ...route, stopIds: fields.stops.map((stop) => stop.id) };
}

/** Another user's trip gets the same error as a missing one. */
function createTripNotFoundError(tripId: string): ApiError {
  return new ApiError('trip_not_found', `The user has no trip with id ${tripId}`);
}

function createStaleVersionError(version: number): ApiError {
  return new ApiError('stale_version', `version ${version} is not the trip's current version`);
}
