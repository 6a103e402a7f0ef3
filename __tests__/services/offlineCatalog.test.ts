import { sumBy } from 'es-toolkit/math';
import { randomUUID } from 'expo-crypto';
import fc from 'fast-check';

import { CATEGORIES } from '@/constants/categories';
import type { CaseFilter } from '@/models/case';
import type { BoundingBox } from '@/models/geo';
import { listNearbyCases, searchPlaces } from '@/services/api/cases';
import { getAllPages } from '@/services/api/client';
import { EMPTY_FILTER } from '@/stores/filterStore';
import { normalizeSearchText } from '@/utils/searchText';

import { createTestDownload, getCatalog, TEST_BOX } from '../support/downloads';
import { createTestRuntime, startSignedInRuntime } from '../support/testRuntime';
import { server, setUpServer } from '../support/testServer';

setUpServer();

const createPosition = (lat: number, lng: number) => ({ lat, lng, accessLat: lat, accessLng: lng });

function createScatteredCases(caseCount: number) {
  const arbitraryCase = fc.record({
    lat: fc.integer({ min: 37_900, max: 39_800 }),
    lng: fc.integer({ min: -83_400, max: -80_900 }),
    category: fc.constantFrom(...CATEGORIES),
    accessType: fc.constantFrom('any_time', 'daylight', null),
  });
  const samples = fc.sample(arbitraryCase, { seed: 1, numRuns: caseCount, unbiased: true });
  return server.createCases(
    samples.map((sample) => ({
      ...sample,
      ...createPosition(sample.lat / 1000, sample.lng / 1000),
    })),
  );
}

async function downloadBoxes(boxes = [TEST_BOX]) {
  const runtime = createTestRuntime();
  await createTestDownload(runtime, { boxes });
  return { api: runtime.api, catalog: getCatalog(runtime) };
}

describe('listNearbyCases', () => {
  it.each<[number, CaseFilter]>([
    [10, EMPTY_FILTER],
    [50, EMPTY_FILTER],
    [50, { categories: ['cryptid', 'uap'], isOpenAnyTime: true }],
  ])('equals every page from the server within %i miles for %j', async (radiusMi, filter) => {
    await createScatteredCases(200);
    await server.createCases([{}, {}, {}, {}]);
    const { api, catalog } = await downloadBoxes();
    const query = { origin: { lat: 38.8, lng: -82.1 }, radiusMi, filter };
    const expectedCases = await getAllPages((cursor) => listNearbyCases(api, query, { cursor }));

    const cases = catalog.listNearbyCases(query);

    expect(cases).not.toHaveLength(0);
    expect(cases).toMatchObject(
      expectedCases.map((item) => ({ ...item, distanceM: expect.closeTo(item.distanceM) })),
    );
  });
});

describe('getMapMarkers', () => {
  it('counts 301 cases in at most 300 markers', async () => {
    await createScatteredCases(301);
    const { catalog } = await downloadBoxes();

    const { pins, clusters } = catalog.getMapMarkers({ bbox: TEST_BOX, filter: EMPTY_FILTER });

    expect(pins.length + sumBy(clusters, ({ caseCount }) => caseCount)).toBe(301);
    expect(pins.length + clusters.length).toBeLessThanOrEqual(300);
  });

  it('includes both sides of the antimeridian', async () => {
    await server.createCases([173.2, -176.6, -152.4].map((lng) => createPosition(52, lng)));
    const { catalog } = await downloadBoxes([[170, 51.5, -150, 52.5]]);
    const bbox: BoundingBox = [170, 51, -165, 53];

    const { pins } = catalog.getMapMarkers({ bbox, filter: EMPTY_FILTER });

    expect(pins.map(({ lng }) => lng).sort()).toEqual([-176.6, 173.2]);
  });
});

describe('listCasesInView', () => {
  const query = { bbox: TEST_BOX, filter: EMPTY_FILTER };

  it('includes a trip stop without a download', async () => {
    const { id } = await server.createCase({ title: 'TNT Bunkers' });
    const { runtime } = await startSignedInRuntime();

    await runtime.tripManager.createTrip({ id: randomUUID(), name: 'Monsters', stopIds: [id] });

    expect(getCatalog(runtime).listCasesInView(query)).toMatchObject([{ title: 'TNT Bunkers' }]);
  });

  it('drops a downloaded case as soon as its viewed copy is unlisted', async () => {
    const { id } = await server.createCase();
    const runtime = createTestRuntime();
    await createTestDownload(runtime);
    const catalog = getCatalog(runtime);
    runtime.caseCache.recordView(catalog.listCasesInView(query)[0]);

    runtime.caseCache.markUnlisted(id);

    expect(catalog.listCasesInView(query)).toEqual([]);
  });
});

describe('searchPlaces', () => {
  beforeEach(async () => {
    const places = [
      { name: 'St. Louis', state: 'MO', population: 300_000 },
      { name: 'Saint Louis', state: 'MI', population: 7000 },
      { name: 'East St. Louis', state: 'IL', population: 26_000 },
      { name: 'Cañon City', state: 'CO', population: 16_000 },
      { name: 'Salem', state: 'OR', population: 160_000 },
      { name: 'Salem', state: 'MA', population: 42_000 },
      { name: 'Salem', state: 'WV', population: 1500 },
      { name: 'Port Washington', state: 'NY', population: 15_000 },
      { name: 'West Virginia', state: 'WV', population: 1_800_000, kind: 'state' as const },
    ];
    await Promise.all(places.map(server.createPlace));
    await server.createCases([
      { title: 'Mothman Statue', locality: 'Point Pleasant, WV' },
      { title: 'Chicago Mothman', locality: 'Chicago, IL' },
      { title: 'Devil’s Mill & Pond', locality: 'Athens, OH' },
    ]);
  });

  it.each([
    ['saint louis', 'St. Louis', 'MO'],
    ['ST LOUIS', 'St. Louis', 'MO'],
    ['canon city', 'Cañon City', 'CO'],
    ['salem', 'Salem', 'OR'],
    ['Salem, MA', 'Salem', 'MA'],
    ['salem west virginia', 'Salem', 'WV'],
    ['salem w.v.', 'Salem', 'WV'],
    ['port washington', 'Port Washington', 'NY'],
    ['wv', 'West Virginia', 'WV'],
  ])(
    'ranks the places for "%s" as the server does, with %s, %s first',
    async (query, name, state) => {
      const { api, catalog } = await downloadBoxes();
      const expected = await searchPlaces(api, query, new AbortController().signal);

      const { places } = catalog.searchPlaces(query);

      expect(places[0]).toMatchObject({ name, state });
      expect(places).toEqual(expected.places);
    },
  );

  it.each([
    ['moth', ['Mothman Statue', 'Chicago Mothman']],
    ['mothman st', ['Mothman Statue']],
    ['mothman illinois', ['Chicago Mothman']],
    ['devils mill and pond', ['Devil’s Mill & Pond']],
    ['othman', []],
    ['?!', []],
  ])('finds the cases for "%s"', async (query, expectedTitles) => {
    const { catalog } = await downloadBoxes();

    const { cases } = catalog.searchPlaces(query);

    expect(cases.map(({ title }) => title)).toEqual(expectedTitles);
  });
});

describe('normalizeSearchText', () => {
  it.each([
    'Sault Ste. Marie',
    'Ft. Mt. St',
    "Coeur d'Alene",
    'Devil’s Mill & Pond (Old)',
    '  ÆSIR—Straße #5 ',
    'Puʻuhonua o Hōnaunau',
    'Area 51 👽',
  ])('equals normalize_search_text for "%s"', async (text) => {
    const [{ expected }] = await server.runSql('SELECT normalize_search_text($1) AS expected', [
      text,
    ]);

    expect(normalizeSearchText(text)).toBe(expected);
  });
});
