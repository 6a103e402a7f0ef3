import { randomUUID } from 'node:crypto';
import { ApiError } from '../../common/apiError.js';
import type { Database } from '../../db/database.js';
import type { Dependencies } from '../../dependencies.js';
import { recordAchievementProgress } from '../achievements/achievements.service.js';
import { findCasesById } from '../cases/cases.repository.js';
import type { Case } from '../cases/cases.schemas.js';
import { createCaseNotFoundError } from '../cases/cases.service.js';
import { assertPremium } from '../premium/premium.service.js';
import { getRateLimitedEngine } from '../routing/routing.service.js';
import { runWithUserLock } from '../users/userLock.js';
import type { User } from '../users/users.schemas.js';
import { assertWithinFreeStopLimit, assertWithinFreeTripLimit } from './freeLimits.js';
import { resolveTripRoute } from './tripRoute.service.js';
import {
  countTrips,
  deleteTrip,
  findTrip,
  hasTrip,
  insertTrip,
  replaceTrip,
  type TripRecord,
} from './trips.repository.js';
import {
  MAX_TRIP_STOPS,
  type StopAddition,
  type Trip,
  type TripCreate,
  type TripUpdate,
} from './trips.schemas.js';
import {
  createTripNotFoundError,
  findRetriedTrip,
  getTripRecord,
  toTrip,
} from './trips.service.js';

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
  const storedTrip = await findRetriedTrip(dependencies, ownerId, input.id);
  if (storedTrip) return storedTrip;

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
    assertWithinFreeStopLimit(user, stops, current.stops);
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
  assertPremium(user);
  const { stopIds } = toTrip(await getTripAtVersion(dependencies.db, user.id, tripId, version));
  if (stopIds.includes(caseId)) {
    throw new ApiError('duplicate_stop', `Case ${caseId} is already a stop of the trip`);
  }
  if (stopIds.length >= MAX_TRIP_STOPS) {
    throw new ApiError('trip_stop_limit', `A trip can have ${MAX_TRIP_STOPS} stops`);
  }
  return updateTrip(dependencies, user.id, tripId, { version, stopIds: [...stopIds, caseId] });
}

/** Succeeds when the trip is already gone, so that a retry does too. */
export async function deleteOwnTrip(db: Database, ownerId: string, tripId: string): Promise<void> {
  await deleteTrip(db, ownerId, tripId);
  if (await hasTrip(db, tripId)) throw createTripNotFoundError(tripId);
}

/** Returns the stored trip instead if a simultaneous retry has just created it. */
function saveNewTrip(db: Database, record: TripRecord): Promise<TripRecord> {
  return runWithUserLock(db, record.ownerId, async (transaction, user) => {
    const existing = await findTrip(transaction, user.id, record.id);
    if (existing) return existing;

    const tripCount = (await countTrips(transaction, user.id)) + 1;
    assertWithinFreeTripLimit(user, tripCount);
    assertWithinFreeStopLimit(user, record.stops, []);
    if (!(await insertTrip(transaction, record))) {
      throw new ApiError('id_conflict', `id ${record.id} belongs to another user's trip`);
    }
    await recordAchievementProgress(transaction, user.id, 'trips', tripCount);
    return record;
  });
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

function createStaleVersionError(version: number): ApiError {
  return new ApiError('stale_version', `version ${version} is not the trip's current version`);
}
