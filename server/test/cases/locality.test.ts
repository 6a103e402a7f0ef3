import { expect, it } from 'vitest';
import { METERS_PER_MILE } from '../../src/common/geo.js';
import { getLocality } from '../../src/modules/cases/locality.js';
import { createTestPlaces, offsetNorth, TEST_POINT } from '../support/factories.js';
import { setUpTestServer } from '../support/setUp.js';

const { db } = await setUpTestServer();

it.each([
  ['Point Pleasant, WV', offsetNorth(TEST_POINT, 15 * METERS_PER_MILE)],
  ['16 mi from Point Pleasant, WV', offsetNorth(TEST_POINT, 16 * METERS_PER_MILE)],
  ['100 mi from Point Pleasant, WV', offsetNorth(TEST_POINT, 100 * METERS_PER_MILE)],
  ['35.68° N, 139.69° E', { lat: 35.6812, lng: 139.6917 }],
  ['14.74° S, 75.13° W', { lat: -14.739, lng: -75.13 }],
])('gives the locality "%s"', async (expectedLocality, point) => {
  await createTestPlaces(db, [{}]);

  expect(await getLocality(db, point)).toBe(expectedLocality);
});

it('gives the coordinates when no places are loaded', async () => {
  expect(await getLocality(db, TEST_POINT)).toBe('38.84° N, 82.14° W');
});
