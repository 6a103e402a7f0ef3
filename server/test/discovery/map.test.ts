import { describe, expect, it } from 'vitest';
import { createTestCase, createTestCases } from '../support/factories.js';
import { setUpTestServer } from '../support/setUp.js';
import { countCases } from './countCases.js';

const { api, db } = await setUpTestServer();

const US_BBOX = '-125,24,-66,50';

async function getMarkers(query) {
  const response = await api
    .get('/cases')
    .query({ bbox: US_BBOX, ...query })
    .expect(200);
  return response.body;
}

function spreadAcrossUs(caseCount) {
  return Array.from({ length: caseCount }, (_, index) => ({
    lat: 30 + (index % 17),
    lng: -120 + index / 7,
  }));
}

describe('GET /cases', () => {
  it('returns 300 cases as 300 pins', async () => {
    await createTestCases(db, spreadAcrossUs(300));

    const { pins, clusters } = await getMarkers({});

    expect(pins).toHaveLength(300);
    expect(clusters).toEqual([]);
  });

  it('returns 301 cases as at most 300 markers whose counts add up to 301', async () => {
    await createTestCases(db, spreadAcrossUs(301));

    const markers = await getMarkers({});

    expect(countCases(markers)).toBe(301);
    expect(markers.pins.length + markers.clusters.length).toBeLessThanOrEqual(300);
  });

  it('returns a pin for each of two cases at the same coordinates', async () => {
    await createTestCases(db, [{ title: 'First' }, { title: 'Second' }]);

    const { pins } = await getMarkers({});

    expect(pins.map((pin) => pin.title).sort()).toEqual(['First', 'Second']);
  });

  it('includes both sides of the antimeridian when west > east', async () => {
    await createTestCases(
      db,
      [173.2, -176.6, -152.4].map((lng) => ({ lat: 52, lng })),
    );

    const { pins } = await getMarkers({ bbox: '170,50,-165,60' });

    expect(pins.map((pin) => pin.lng).sort()).toEqual([-176.6, 173.2]);
  });

  it("describes a cluster by its mean position, commonest category and cell's bbox", async () => {
    await createTestCases(db, [
      { lat: 30, lng: -80, category: 'haunting' },
      { lat: 33, lng: -83, category: 'uap' },
      { lat: 36, lng: -86, category: 'uap' },
    ]);

    const { clusters } = await getMarkers({ limit: 2 });

    expect(clusters).toEqual([
      {
        lat: 33,
        lng: -83,
        caseCount: 3,
        category: 'uap',
        bbox: [-90, 0, 0, expect.closeTo(66.513)],
      },
    ]);
  });

  it('returns the only case of a cell as a pin', async () => {
    await createTestCases(db, [{}, {}, { title: 'Isolated', lng: -120 }]);

    const markers = await getMarkers({ limit: 2 });

    expect(markers).toMatchObject({ pins: [{ title: 'Isolated' }], clusters: [{ caseCount: 2 }] });
  });

  describe.each([
    { markerType: 'pins', limit: 300 },
    { markerType: 'clusters', limit: 1 },
  ])('as $markerType', ({ limit }) => {
    it('counts only approved cases', async () => {
      const statuses = ['approved', 'approved', 'pending', 'rejected', 'unpublished'];
      await createTestCases(
        db,
        statuses.map((status) => ({ status })),
      );

      expect(countCases(await getMarkers({ limit }))).toBe(2);
    });

    it('filters by categories', async () => {
      const categories = ['uap', 'cryptid', 'haunting'];
      await createTestCases(
        db,
        categories.map((category) => ({ category })),
      );

      expect(countCases(await getMarkers({ limit, categories: 'uap,cryptid' }))).toBe(2);
    });

    it('treats empty categories as no filter', async () => {
      await createTestCases(db, [{ category: 'uap' }, { category: 'cryptid' }]);

      expect(countCases(await getMarkers({ limit, categories: '' }))).toBe(2);
    });

    it('filters by accessType', async () => {
      const accessTypes = ['any_time', 'any_time', 'daylight', null];
      await createTestCases(
        db,
        accessTypes.map((accessType) => ({ accessType })),
      );

      expect(countCases(await getMarkers({ limit, accessType: 'any_time' }))).toBe(2);
    });
  });
});

describe('cluster counts', () => {
  it.each([
    { changes: { status: 'unpublished' }, expectedCount: 3 },
    { changes: { category: 'uap' }, expectedCount: 3 },
    { changes: { lng: 10, accessLng: 10 }, expectedCount: 3 },
    { changes: { title: 'Renamed' }, expectedCount: 4 },
  ])(
    'go from 4 to $expectedCount after the update $changes',
    async ({ changes, expectedCount }) => {
      const [{ id }] = await createTestCases(db, [{}, {}, {}, {}]);

      await db.updateTable('cases').set(changes).where('id', '=', id).execute();

      expect(countCases(await getMarkers({ limit: 2, categories: 'ghost_lore' }))).toBe(
        expectedCount,
      );
    },
  );

  it('drop a deleted case', async () => {
    const [{ id }] = await createTestCases(db, [{}, {}, {}]);

    await db.deleteFrom('cases').where('id', '=', id).execute();

    expect(countCases(await getMarkers({ limit: 1 }))).toBe(2);
  });

  it('include every one of 30 concurrent inserts', async () => {
    await Promise.all(spreadAcrossUs(30).map((point) => createTestCase(db, point)));

    expect(countCases(await getMarkers({ limit: 1 }))).toBe(30);
  });
});
