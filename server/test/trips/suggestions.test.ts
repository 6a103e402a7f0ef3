import { describe, expect, it } from 'vitest';
import { importRoads } from '../../src/modules/roads/roads.service.js';
import { createTestCase } from '../support/factories.js';
import { ARCH_ROAD, SOUTHEAST, SOUTHWEST, toPoint } from '../support/roadFactories.js';
import { setUpTestServer } from '../support/setUp.js';
import {
  createCasesAtKm,
  createTestTrip,
  getEndpointAtKm,
  updateTestCase,
} from '../support/tripFactories.js';

const server = await setUpTestServer();
const { api, db } = server;

function createNorthboundTrip(overrides) {
  return createTestTrip(server, {
    origin: getEndpointAtKm(0),
    destination: getEndpointAtKm(300),
    ...overrides,
  });
}

async function createArchTrip() {
  await importRoads(db, [ARCH_ROAD]);
  return createTestTrip(server, {
    origin: { name: 'Southwest', ...toPoint(SOUTHWEST) },
    destination: { name: 'Southeast', ...toPoint(SOUTHEAST) },
  });
}

async function getSuggestions({ owner, path }, query = {}) {
  const response = await api.get(`${path}/suggestions`).query(query).set(owner.headers).expect(200);
  return response.body.items;
}

async function getSuggestedIds(testTrip, query) {
  return (await getSuggestions(testTrip, query)).map((suggestion) => suggestion.case.id);
}

describe('GET /trips/:id/suggestions', () => {
  it('lists cases in driving order, each with its best insertIndex', async () => {
    const testTrip = await createNorthboundTrip({ stopIds: await createCasesAtKm(db, [100, 200]) });
    const [km250, km50, km180, km120] = await createCasesAtKm(db, [250, 50, 180, 120]);

    expect(await getSuggestions(testTrip)).toMatchObject([
      { case: { id: km50 }, insertIndex: 0 },
      { case: { id: km120 }, insertIndex: 1 },
      { case: { id: km180 }, insertIndex: 1 },
      { case: { id: km250 }, insertIndex: 2 },
    ]);
  });

  it('suggests cases before the first stop and after the last when the ends are open', async () => {
    const testTrip = await createTestTrip(server, {
      stopIds: await createCasesAtKm(db, [20, 100]),
    });
    const [km110, km10, km0] = await createCasesAtKm(db, [110, 10, 0]);

    expect(await getSuggestions(testTrip)).toMatchObject([
      { case: { id: km0 }, insertIndex: 0 },
      { case: { id: km10 }, insertIndex: 0 },
      { case: { id: km110 }, insertIndex: 2 },
    ]);
  });

  it('counts an unpublished stop in insertIndex', async () => {
    const stopIds = await createCasesAtKm(db, [50, 100, 200]);
    const testTrip = await createNorthboundTrip({ stopIds });
    await updateTestCase(db, stopIds[0], { status: 'unpublished' });
    await createCasesAtKm(db, [150]);

    expect(await getSuggestions(testTrip)).toMatchObject([{ insertIndex: 2 }]);
  });

  it('lists only approved cases of the categories', async () => {
    const testTrip = await createNorthboundTrip();
    const expectedIds = await createCasesAtKm(db, [10], { category: 'uap' });
    await createCasesAtKm(db, [20], { category: 'uap', status: 'pending' });
    await createCasesAtKm(db, [30], { category: 'haunting' });

    expect(await getSuggestedIds(testTrip, { categories: 'uap,cryptid' })).toEqual(expectedIds);
  });

  it('applies accessType before the limit of 40', async () => {
    const testTrip = await createNorthboundTrip();
    await createCasesAtKm(db, Array(50).fill(10), { accessType: 'ticketed' });
    const expectedIds = await createCasesAtKm(db, [10], { lng: -82.2, accessType: 'any_time' });

    expect(await getSuggestedIds(testTrip, { accessType: 'any_time' })).toEqual(expectedIds);
  });

  it('keeps a lone case when one town has more than the 40 that are listed', async () => {
    const testTrip = await createNorthboundTrip();
    await createCasesAtKm(db, Array(50).fill(10));
    const loneCase = await createTestCase(db, { lat: 41, lng: -82.2 });

    const suggestedIds = await getSuggestedIds(testTrip);

    expect(suggestedIds).toHaveLength(40);
    expect(suggestedIds.at(-1)).toBe(loneCase.id);
  });

  it('suggests cases around the only stop', async () => {
    const testTrip = await createTestTrip(server, { stopIds: await createCasesAtKm(db, [0]) });
    const [nearId] = await createCasesAtKm(db, [10, 500]);

    expect(await getSuggestions(testTrip)).toMatchObject([
      { case: { id: nearId }, insertIndex: 1 },
    ]);
  });

  it('suggests nothing for an empty trip', async () => {
    await createCasesAtKm(db, [0]);

    expect(await getSuggestions(await createTestTrip(server))).toEqual([]);
  });
});

describe('GET /trips/:id/suggestions with roads', () => {
  it('suggests a case on the road, and not one on the straight line', async () => {
    const testTrip = await createArchTrip();
    const roadsideCase = await createTestCase(db, { lat: 1, lng: 0.5 });
    await createTestCase(db, { lat: 0, lng: 0.5 });

    expect(await getSuggestedIds(testTrip)).toEqual([roadsideCase.id]);
  });

  it('reports the time by which inserting the case lengthens the trip', async () => {
    const testTrip = await createArchTrip();
    const { id } = await createTestCase(db, { lat: 0.5, lng: 0.03 });

    const [suggestion] = await getSuggestions(testTrip);

    const { body: longerTrip } = await api
      .patch(testTrip.path)
      .set(testTrip.owner.headers)
      .send({ version: 1, stopIds: [id] });
    expect(suggestion.addedTimeS).toBe(longerTrip.routeTimeS - testTrip.trip.routeTimeS);
  });

  it('does not report a case outside the network as adding no time', async () => {
    const testTrip = await createArchTrip();
    await createTestCase(db, { lat: 0.5, lng: 0.5 });

    const [suggestion] = await getSuggestions(testTrip, { maxDetourS: 7200 });

    expect(Math.round(suggestion.addedTimeS / 60)).toBe(48);
  });

  // 3.3 km from the road and back at 20 mph is 746 s.
  it.each([
    [720, 0],
    [780, 1],
  ])(
    'with maxDetourS %i lists %i cases that are 3.3 km off the road',
    async (maxDetourS, expectedCount) => {
      const testTrip = await createArchTrip();
      await createTestCase(db, { lat: 0.5, lng: 0.03 });

      expect(await getSuggestions(testTrip, { maxDetourS })).toHaveLength(expectedCount);
    },
  );
});
