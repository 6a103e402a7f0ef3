import fc from 'fast-check';
import { expect, it } from 'vitest';
import { getDistanceM, METERS_PER_MILE } from '../../src/common/geo.js';
import { createTestCases } from '../support/factories.js';
import { fetchPages } from '../support/pagination.js';
import { setUpTestServer } from '../support/setUp.js';
import { countCases } from './countCases.js';

const { api, db } = await setUpTestServer();

const PARAMETERS = { seed: 1966, numRuns: 100 };
const CATEGORIES = ['haunting', 'cryptid', 'uap'];
// An ordinary area, the antimeridian, and a corner that cells of every level share.
const CENTERS = [
  { lat: 39, lng: -82 },
  { lat: 52, lng: 180 },
  { lat: 0, lng: 0 },
];

const offsetArbitrary = fc.integer({ min: -2_000_000, max: 2_000_000 }).map((value) => value / 1e6);
const pointArbitrary = fc
  .tuple(fc.constantFrom(...CENTERS), offsetArbitrary, offsetArbitrary)
  .map(([center, north, east]) => ({
    lat: center.lat + north,
    lng: wrapLongitude(center.lng + east),
  }));
const bboxArbitrary = fc
  .tuple(pointArbitrary, fc.constantFrom(0, 0.001, 0.1, 1, 3, 30))
  .map(([{ lat, lng }, margin]) => [
    wrapLongitude(lng - margin),
    lat - margin,
    wrapLongitude(lng + margin),
    lat + margin,
  ]);
const categoriesArbitrary = fc.subarray(CATEGORIES, { minLength: 1 });
const caseArbitrary = fc
  .tuple(
    pointArbitrary,
    fc.constantFrom(...CATEGORIES),
    fc.constantFrom('approved', 'approved', 'pending'),
  )
  .map(([point, category, status]) => ({ ...point, category, status }));

function wrapLongitude(lng) {
  return Math.abs(lng) > 180 ? lng - 360 * Math.sign(lng) : lng;
}

function isInBox({ lat, lng }, [west, south, east, north]) {
  const isInLongitudeRange = west <= east ? west <= lng && lng <= east : west <= lng || lng <= east;
  return isInLongitudeRange && south <= lat && lat <= north;
}

// A cell excludes its east and north edges, except at longitude 180.
function isInCell(point, bbox) {
  const [, , east, north] = bbox;
  return isInBox(point, bbox) && point.lat < north && (point.lng < east || east === 180);
}

function filterListed(rows, categories) {
  return rows.filter((row) => row.status === 'approved' && categories.includes(row.category));
}

function createRandomCases() {
  return createTestCases(db, fc.sample(caseArbitrary, { ...PARAMETERS, numRuns: 900 }));
}

it('represents each case that a plain scan finds in bbox by exactly one marker', async () => {
  const rows = await createRandomCases();

  const property = fc.asyncProperty(
    bboxArbitrary,
    categoriesArbitrary,
    fc.integer({ min: 1, max: 100 }),
    async (bbox, categories, limit) => {
      const listedRows = filterListed(rows, categories);
      const rowsInBox = listedRows.filter((row) => isInBox(row, bbox));

      const { body } = await api
        .get('/cases')
        .query({ bbox: bbox.join(), categories: categories.join(), limit });

      expect(body.pins.length + body.clusters.length).toBeLessThanOrEqual(limit);
      if (rowsInBox.length <= limit) expect(countCases(body)).toBe(rowsInBox.length);
      for (const cluster of body.clusters) {
        expect(listedRows.filter((row) => isInCell(row, cluster.bbox))).toHaveLength(
          cluster.caseCount,
        );
      }
      for (const row of rowsInBox) {
        const pins = body.pins.filter((pin) => pin.id === row.id);
        const clusters = body.clusters.filter((cluster) => isInCell(row, cluster.bbox));
        expect(pins.length + clusters.length).toBe(1);
      }
    },
  );

  await fc.assert(property, PARAMETERS);
});

it('lists the Nearby cases of a plain haversine scan, in its order', async () => {
  const rows = await createRandomCases();

  const property = fc.asyncProperty(
    pointArbitrary,
    categoriesArbitrary,
    fc.constantFrom(10, 25, 50, 100),
    async (origin, categories, radiusMi) => {
      const expectedDistancesM = filterListed(rows, categories)
        .map((row) => getDistanceM(origin, row))
        .filter((distanceM) => distanceM <= radiusMi * METERS_PER_MILE)
        .sort((first, second) => first - second);

      const query = { ...origin, radiusMi, categories: categories.join() };
      const items = (await fetchPages(() => api.get('/cases/nearby').query(query))).flat();

      expect(new Set(items.map((item) => item.id)).size).toBe(items.length);
      expect(items.map((item) => getDistanceM(origin, item))).toEqual(
        expectedDistancesM.map((distanceM) => expect.closeTo(distanceM)),
      );
    },
  );

  await fc.assert(property, PARAMETERS);
});
