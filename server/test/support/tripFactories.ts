import { range } from 'es-toolkit';
import type { Database } from '../../src/db/database.js';
import { createTrip } from '../../src/modules/trips/tripEdits.service.js';
import type { TripCreate } from '../../src/modules/trips/trips.schemas.js';
import {
  createTestCases,
  createTestUser,
  offsetNorth,
  TEST_POINT,
  type CaseOverrides,
} from './factories.js';
import type { TestServer } from './testServer.js';

type TripOverrides = Partial<TripCreate> & { isPremium?: boolean };

/** Returns the point `distanceKm` north of TEST_POINT. */
export function getPointAtKm(distanceKm: number) {
  return offsetNorth(TEST_POINT, distanceKm * 1000);
}

export function getEndpointAtKm(distanceKm: number) {
  return { name: `Kilometer ${distanceKm}`, ...getPointAtKm(distanceKm) };
}

/** Creates a case at each distance north of TEST_POINT, and returns the ids. */
export async function createCasesAtKm(
  db: Database,
  distancesKm: number[],
  overrides: CaseOverrides = {},
) {
  const rows = distancesKm.map((distanceKm) => ({ ...getPointAtKm(distanceKm), ...overrides }));
  return (await createTestCases(db, rows)).map(({ id }) => id);
}

export function createStopIds(db: Database, stopCount: number) {
  return createCasesAtKm(db, range(stopCount));
}

/** Creates a user and a trip of theirs. `path` is the trip's URL path. */
export async function createTestTrip(
  { db, dependencies }: TestServer,
  { isPremium, ...overrides }: TripOverrides = {},
) {
  const owner = await createTestUser(db, { isPremium });
  const trip = await createTrip(
    dependencies,
    owner.id,
    { name: 'Ohio Valley', ...overrides },
    'manual',
  );
  return { owner, trip, path: `/trips/${trip.id}` };
}

export async function updateTestCase(db: Database, caseId: string, changes: CaseOverrides) {
  await db.updateTable('cases').set(changes).where('id', '=', caseId).execute();
}
