import { range, sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { importRoads } from '../../src/modules/roads/roads.service.js';
import { createTestCases, createTestUser, TEST_POINT } from '../support/factories.js';
import { ARCH_ROAD, NORTHWEST, SOUTHEAST, SOUTHWEST, toPoint } from '../support/roadFactories.js';
import { setUpTestServer } from '../support/setUp.js';
import { createCasesAtKm } from '../support/tripFactories.js';

const { api, db } = await setUpTestServer();

const SEED = 1947;
const CATEGORIES = ['haunting', 'cryptid', 'uap'];
const THREE_HOURS = { mode: 'time', durationH: 3 };

afterEach(() => vi.restoreAllMocks());

async function postSurprise(body, user) {
  const { headers } = user ?? (await createTestUser(db, { isPremium: true }));
  return api
    .post('/trips/surprise')
    .set(headers)
    .send({ origin: TEST_POINT, ...THREE_HOURS, ...body });
}

async function markCasesFound({ headers }, caseIds) {
  for (const caseId of caseIds) {
    await api
      .post('/found')
      .set(headers)
      .send({ caseId, foundLat: TEST_POINT.lat, foundLng: TEST_POINT.lng });
  }
}

function seedMathRandom() {
  const [integers] = fc.sample(fc.infiniteStream(fc.nat(999)), { seed: SEED, unbiased: true });
  vi.spyOn(Math, 'random').mockImplementation(() => integers.next().value / 1000);
}

/** Creates a 5 x 5 grid around TEST_POINT: few enough that every case is a candidate. */
function createCaseGrid(spacingDegrees, overrides = {}) {
  const rows = range(25).map((index) => ({
    lat: TEST_POINT.lat + (Math.floor(index / 5) - 2) * spacingDegrees,
    lng: TEST_POINT.lng + ((index % 5) - 2) * spacingDegrees,
    category: CATEGORIES[index % 3],
    ...overrides,
  }));
  return createTestCases(db, rows);
}

function getBudgetShare(legs, { mode, distanceMi, durationH }) {
  return mode === 'distance'
    ? sumBy(legs, (leg) => leg.distanceM) / (distanceMi * 1609.344)
    : sumBy(legs, (leg) => leg.timeS + 20 * 60) / (durationH * 3600);
}

describe('POST /trips/surprise', () => {
  it('draws 2 to 8 distinct approved cases of the categories, within the budget but for the last', async () => {
    seedMathRandom();
    await createCaseGrid(0.09);
    await createCaseGrid(0.05, { status: 'pending' });
    const budgets = fc.oneof(
      fc.record({ mode: fc.constant('distance'), distanceMi: fc.integer({ min: 10, max: 300 }) }),
      fc.record({ mode: fc.constant('time'), durationH: fc.integer({ min: 1, max: 10 }) }),
    );

    await fc.assert(
      fc.asyncProperty(
        budgets,
        fc.subarray(CATEGORIES, { minLength: 1 }),
        async (budget, categories) => {
          const { body: trip } = await postSurprise({ ...budget, categories });

          expect(trip.stops.length).toBeOneOf([2, 3, 4, 5, 6, 7, 8]);
          expect(new Set(trip.stopIds).size).toBe(trip.stops.length);
          for (const stop of trip.stops) {
            expect(stop).toMatchObject({
              status: 'approved',
              category: expect.toBeOneOf(categories),
            });
          }
          expect(getBudgetShare(trip.legs.slice(0, -1), budget)).toBeLessThanOrEqual(1);
        },
      ),
      { seed: SEED, numRuns: 50 },
    );
  });

  it('fits 4 or more stops in 3 hours although distant cases are in range', async () => {
    seedMathRandom();
    await createCasesAtKm(db, [2, 4, 6, 8, ...range(100, 200, 10), ...range(-190, -90, 10)]);

    const responses = await Promise.all(range(10).map(() => postSurprise(THREE_HOURS)));

    expect(Math.min(...responses.map(({ body }) => body.stops.length))).toBeGreaterThanOrEqual(4);
  });

  it('fits 4 stops in 3 hours although the nearest case leads away from them', async () => {
    seedMathRandom();
    const [, ...townIds] = await createCasesAtKm(db, [-20, 80, 80.5, 81, 81.5]);

    const response = await postSurprise(THREE_HOURS);

    expect(response.body.stopIds).toEqual(townIds);
  });

  it('draws different stops for the same request', async () => {
    seedMathRandom();
    await createCaseGrid(0.05);

    const first = await postSurprise(THREE_HOURS);
    const second = await postSurprise(THREE_HOURS);

    expect(second.body.stopIds).not.toEqual(first.body.stopIds);
  });

  it('stores a trip from the origin that does not zigzag', async () => {
    const [km15, km5, km20, km10] = await createCasesAtKm(db, [15, 5, 20, 10]);

    const response = await postSurprise({ origin: { name: 'Gallipolis, OH', ...TEST_POINT } });

    expect(response.body).toMatchObject({
      name: 'Surprise trip to Point Pleasant, WV',
      mode: 'surprise',
      origin: { name: 'Gallipolis, OH', ...TEST_POINT },
      stopIds: [km5, km10, km15, km20],
    });
  });

  it('answers a retry with the stored trip although Premium has lapsed since', async () => {
    const user = await createTestUser(db, { isPremium: true });
    await createCasesAtKm(db, [1, 2]);
    const { body: trip } = await postSurprise({}, user);
    await db.updateTable('users').set({ premiumExpiresAt: null }).execute();

    const response = await postSurprise({ id: trip.id }, user);

    expect(response.body).toEqual(trip);
  });

  it('counts 20 minutes at each stop', async () => {
    await createCasesAtKm(db, Array(8).fill(0));

    const response = await postSurprise({ mode: 'time', durationH: 1 });

    expect(response.body.stops).toHaveLength(3);
  });

  it('exceeds the budget with the nearest second stop when only one stop fits', async () => {
    const [km10, km14] = await createCasesAtKm(db, [10, 14, -15]);

    const response = await postSurprise({ mode: 'distance', distanceMi: 10 });

    expect(response.body.stopIds).toEqual([km10, km14]);
  });

  it('draws cases that the user has not Found first', async () => {
    const user = await createTestUser(db, { isPremium: true });
    const notFoundIds = await createCasesAtKm(db, range(1, 9));
    await markCasesFound(user, await createCasesAtKm(db, Array(40).fill(0)));

    const response = await postSurprise({ mode: 'distance', distanceMi: 100 }, user);

    expect(response.body.stopIds).toEqual(notFoundIds);
  });

  it('draws Found cases when no others are in range', async () => {
    const user = await createTestUser(db, { isPremium: true });
    const foundIds = await createCasesAtKm(db, [0.1, 0.2]);
    await markCasesFound(user, foundIds);

    const response = await postSurprise(THREE_HOURS, user);

    expect(response.body.stopIds).toEqual(foundIds);
  });

  it('draws only cases of accessType', async () => {
    const anyTimeIds = await createCasesAtKm(db, [5, 10], { accessType: 'any_time' });
    await createCasesAtKm(db, [1, 2], { accessType: 'ticketed' });
    await createCasesAtKm(db, [3, 4], { accessType: null });

    const response = await postSurprise({ accessType: 'any_time' });

    expect(response.body.stopIds).toEqual(anyTimeIds);
  });

  it.each([
    ['one case is within the radius', [5, 17]],
    ['the drive to each first stop exceeds the budget', [15, 16]],
  ])('returns 422 when %s', async (_description, distancesKm) => {
    await createCasesAtKm(db, distancesKm);

    const response = await postSurprise({ mode: 'distance', distanceMi: 10 });

    expect(response.body).toMatchObject({ status: 422, code: 'not_enough_cases' });
  });

  it('leaves out a case that is near in a straight line but beyond the time by road', async () => {
    await importRoads(db, [ARCH_ROAD]);
    await createTestCases(db, [NORTHWEST, SOUTHEAST].map(toPoint));

    const response = await postSurprise({ ...THREE_HOURS, origin: toPoint(SOUTHWEST) });

    expect(response.body.code).toBe('not_enough_cases');
  });

  it.each([
    { mode: 'distance', distanceMi: 9 },
    { mode: 'distance', distanceMi: 301 },
    { mode: 'time', durationH: 0.5 },
    { mode: 'time', durationH: 11 },
  ])('returns 400 for %o', async (budget) => {
    const response = await postSurprise(budget);

    expect(response.body).toMatchObject({ status: 400, code: 'validation_failed' });
  });
});
