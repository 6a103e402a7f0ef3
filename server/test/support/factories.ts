import { randomUUID } from 'node:crypto';
import type { Insertable } from 'kysely';
import type { Coordinates } from '../../src/common/schemas.js';
import type { Database } from '../../src/db/database.js';
import type { Cases, Places, Users } from '../../src/db/tables.js';
import { createSession } from '../../src/modules/auth/sessions.service.js';
import { toUser } from '../../src/modules/users/users.repository.js';

const METERS_PER_DEGREE_OF_LATITUDE = 111_195.08;

/** Where a test case stands by default: Point Pleasant, WV. */
export const TEST_POINT = { lat: 38.8445, lng: -82.1371 };

export type UserOverrides = Partial<Insertable<Users>> & { isPremium?: boolean };
export type CaseOverrides = Partial<Insertable<Cases>>;
export type PlaceOverrides = Partial<Insertable<Places>>;

export function offsetNorth({ lat, lng }: Coordinates, distanceM: number) {
  return { lat: lat + distanceM / METERS_PER_DEGREE_OF_LATITUDE, lng };
}

/** Creates a signed-in user. Authenticate a request with `.set(user.headers)`. */
export async function createTestUser(
  db: Database,
  { isPremium, ...overrides }: UserOverrides = {},
) {
  const row = await db
    .insertInto('users')
    .values({
      email: `${randomUUID()}@lorepike.test`,
      displayName: 'Test Explorer',
      premiumExpiresAt: isPremium ? new Date('2099-01-01T12:00:00Z') : null,
      ...overrides,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  const token = await createSession(db, row.id);
  return { ...toUser(row), token, headers: { Authorization: `Bearer ${token}` } };
}

/** Creates an approved case whose access point is, by default, the case point. */
export function createTestCase(db: Database, overrides: CaseOverrides = {}) {
  return db
    .insertInto('cases')
    .values(buildCaseRow(overrides))
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Creates one case for each item of `overridesList`, in one statement. */
export function createTestCases(db: Database, overridesList: CaseOverrides[]) {
  return db.insertInto('cases').values(overridesList.map(buildCaseRow)).returningAll().execute();
}

/** Creates one place, by default a town, for each item of `overridesList`. */
export function createTestPlaces(db: Database, overridesList: PlaceOverrides[]) {
  const defaults = { kind: 'town', name: 'Point Pleasant', state: 'WV', population: 4000 } as const;
  const rows = overridesList.map((overrides) => ({ ...defaults, ...TEST_POINT, ...overrides }));
  return db.insertInto('places').values(rows).returningAll().execute();
}

function buildCaseRow(overrides: CaseOverrides): Insertable<Cases> {
  const { lat = TEST_POINT.lat, lng = TEST_POINT.lng } = overrides;
  return {
    title: 'The Lantern at Mill Creek',
    category: 'ghost_lore',
    story: 'Drivers report a swinging light that follows the creek after dark.',
    locality: 'Point Pleasant, WV',
    lat,
    lng,
    accessLat: lat,
    accessLng: lng,
    accessNote: 'Visible from the public sidewalk.',
    status: 'approved',
    source: overrides.authorId ? 'submitted' : 'imported',
    ...overrides,
  };
}
