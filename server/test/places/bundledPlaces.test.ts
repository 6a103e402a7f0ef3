import { beforeAll, expect, it } from 'vitest';
import { getLocality } from '../../src/modules/cases/locality.js';
import { seedPlaces } from '../../src/modules/places/places.service.js';
import { TEST_POINT } from '../support/factories.js';
import { setUpSharedServer } from '../support/setUp.js';

const { api, db } = await setUpSharedServer();

beforeAll(async () => {
  await seedPlaces(db);
});

it.each([
  ['saint louis', { kind: 'town', name: 'St. Louis', state: 'MO' }],
  ['canon city', { kind: 'town', name: 'Cañon City', state: 'CO' }],
  ['ft worth texas', { kind: 'town', name: 'Fort Worth', state: 'TX' }],
  ['portland me', { kind: 'town', name: 'Portland', state: 'ME' }],
  ['Washington, D.C.', { kind: 'town', name: 'Washington', state: 'DC' }],
  ['fouke', { kind: 'town', name: 'Fouke', state: 'AR' }],
  ['cincinatti', { kind: 'town', name: 'Cincinnati', state: 'OH' }],
  ['west virginia', { kind: 'state', name: 'West Virginia', state: 'WV' }],
  ['NM', { kind: 'state', name: 'New Mexico', state: 'NM' }],
  ['01970', { kind: 'zip_code', name: 'Salem', state: 'MA' }],
  ['Fouke, AR 71837-1234', { kind: 'zip_code', name: 'Fouke', state: 'AR' }],
])('ranks first for "%s": %o', async (q, expectedPlace) => {
  const response = await api.get('/places/search').query({ q });

  expect(response.body.places[0]).toMatchObject(expectedPlace);
});

it('lists a town once when its two sources spell it differently', async () => {
  const response = await api.get('/places/search').query({ q: 'coeur idaho' });

  expect(response.body.places).toMatchObject([{ name: "Coeur d'Alene" }]);
});

it('gives no village the population of the city near it', async () => {
  const response = await api.post('/downloads').send({ boxes: [[-83, 38, -82, 39]] });

  expect(response.body.places[0]).toMatchObject({ name: 'Huntington', state: 'WV' });
});

it('names the nearest town as the locality of a point', async () => {
  expect(await getLocality(db, TEST_POINT)).toBe('Point Pleasant, WV');
});
