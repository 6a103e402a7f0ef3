import { describe, expect, it } from 'vitest';
import { createTestCase, createTestCases, createTestPlaces } from '../support/factories.js';
import { setUpTestServer } from '../support/setUp.js';
import { createCasesAtKm, createTestTrip } from '../support/tripFactories.js';

const server = await setUpTestServer();
const { api, db } = server;

const BOX = [-83, 38, -82, 39];

async function getDownloadedCaseIds(boxes) {
  const response = await api.post('/downloads').send({ boxes }).expect(200);
  return response.body.cases.map(({ id }) => id).sort();
}

describe('POST /downloads', () => {
  it('returns the approved cases of the box in full, without sign-in', async () => {
    const [inside] = await createTestCases(db, [
      {},
      { status: 'unpublished' },
      { status: 'pending' },
      { lat: 39.01 },
    ]);
    const { body: expectedCase } = await api.get(`/cases/${inside.id}`);

    const response = await api.post('/downloads').send({ boxes: [BOX] });

    expect(response.body.cases).toEqual([expectedCase]);
  });

  it('returns the place names of the box with their population', async () => {
    const gallipolis = {
      kind: 'town',
      name: 'Gallipolis',
      state: 'OH',
      lat: 38.81,
      lng: -82.2,
      population: 3300,
    };
    await createTestPlaces(db, [gallipolis, { name: 'Athens', lat: 39.33 }]);

    const response = await api.post('/downloads').send({ boxes: [BOX] });

    expect(response.body.places).toEqual([gallipolis]);
  });

  it('returns a case once when boxes overlap', async () => {
    const { id } = await createTestCase(db);

    expect(await getDownloadedCaseIds([BOX, [-82.5, 38.5, -81, 40]])).toEqual([id]);
  });

  it('covers both sides of the antimeridian', async () => {
    const [attu, adak] = await createTestCases(
      db,
      [173.2, -176.6, -152.4].map((lng) => ({ lat: 52, lng })),
    );

    expect(await getDownloadedCaseIds([[170, 51, -165, 53]])).toEqual([attu.id, adak.id].sort());
  });
});

describe("a trip's corridorBoxes", () => {
  it('cover a coast-to-coast diagonal but not the rest of its bounding box', async () => {
    const { trip } = await createTestTrip(server, {
      origin: { name: 'Seattle', lat: 47.61, lng: -122.33 },
      destination: { name: 'Miami', lat: 25.76, lng: -80.19 },
    });
    const [midpoint] = await createTestCases(db, [
      { lat: 38.56, lng: -98.09 },
      { lat: 32.72, lng: -117.16 },
    ]);

    expect(await getDownloadedCaseIds(trip.corridorBoxes)).toEqual([midpoint.id]);
  });

  it('cover 10 miles around the only stop', async () => {
    const [stopId, nearId] = await createCasesAtKm(db, [0, 15, 17]);
    const { trip } = await createTestTrip(server, { stopIds: [stopId] });

    expect(await getDownloadedCaseIds(trip.corridorBoxes)).toEqual([stopId, nearId].sort());
  });
});

describe('POST /downloads/estimate', () => {
  it('counts the cases, the places, and the bytes with 25 kB for each thumbnail', async () => {
    await createTestCases(db, [{}, { photoIds: [crypto.randomUUID()] }]);
    await createTestPlaces(db, [{}]);
    const download = await api.post('/downloads').send({ boxes: [BOX] });

    const response = await api.post('/downloads/estimate').send({ boxes: [BOX] });

    expect(response.body).toEqual({
      caseCount: 2,
      placeCount: 1,
      sizeBytes: download.text.length + 25_000,
    });
  });
});

describe.each(['/downloads', '/downloads/estimate'])('the limits of POST %s', (path) => {
  it.each([
    ['the contiguous states', [-125, 24, -66, 50]],
    ['the world', [-180, -90, 180, 90]],
    ['a wide box across the antimeridian', [1, 38, 0, 39]],
  ])('return 422 for %s', async (_description, box) => {
    const response = await api.post(path).send({ boxes: [box] });

    expect(response.body).toMatchObject({ status: 422, code: 'download_area_limit' });
  });

  it('return 422 for 2,001 cases', async () => {
    await createTestCases(db, Array(2001).fill({}));

    const response = await api.post(path).send({ boxes: [BOX] });

    expect(response.body).toMatchObject({ status: 422, code: 'download_case_limit' });
  });

  it.each([
    ['no box', []],
    ['41 boxes', Array(41).fill(BOX)],
    ['south above north', [[-83, 39, -82, 38]]],
  ])('return 400 for %s', async (_description, boxes) => {
    const response = await api.post(path).send({ boxes });

    expect(response.body).toMatchObject({ status: 400, code: 'validation_failed' });
  });
});
