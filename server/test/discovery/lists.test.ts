import { describe, expect, it } from 'vitest';
import { createTestCases, offsetNorth, TEST_POINT } from '../support/factories.js';
import { fetchPages } from '../support/pagination.js';
import { setUpTestServer } from '../support/setUp.js';

const { api, db } = await setUpTestServer();

const NEARBY_URL = `/cases/nearby?lat=${TEST_POINT.lat}&lng=${TEST_POINT.lng}&radiusMi=10`;
const IN_VIEW_URL = '/cases/in-view?bbox=-83,38,-81,40';

async function getTitles(url) {
  const response = await api.get(url).expect(200);
  return response.body.items.map((item) => item.title);
}

describe('GET /cases/nearby', () => {
  it('returns the cases within radiusMi, sorted by distanceM', async () => {
    const distancesM = [9000, 16_094, 1000, 16_093];
    await createTestCases(
      db,
      distancesM.map((distanceM) => offsetNorth(TEST_POINT, distanceM)),
    );

    const response = await api.get(NEARBY_URL);

    expect(response.body.items.map((item) => Math.round(item.distanceM))).toEqual([
      1000, 9000, 16_093,
    ]);
  });

  it('lists the nearest case first although Web Mercator draws 60 others nearer', async () => {
    const origin = { lat: 70, lng: -150 };
    await createTestCases(db, [
      ...Array(60).fill(offsetNorth(origin, -151_000)),
      { title: 'North', ...offsetNorth(origin, 150_000) },
    ]);

    const titles = await getTitles('/cases/nearby?lat=70&lng=-150&radiusMi=100');

    expect(titles[0]).toBe('North');
  });

  it.each([
    { origin: 'lat=52&lng=179.99', lat: 52, lng: -179.99 },
    { origin: 'lat=52&lng=-180', lat: 52, lng: 179.99 },
    { origin: 'lat=89.95&lng=10', lat: 89.95, lng: -170 },
    { origin: 'lat=-90&lng=0', lat: -90, lng: 120 },
  ])('finds a case at $lat, $lng from $origin', async ({ origin, lat, lng }) => {
    await createTestCases(db, [{ title: 'Across', lat, lng }]);

    expect(await getTitles(`/cases/nearby?${origin}&radiusMi=10`)).toEqual(['Across']);
  });

  it.each([5e-324, 1e-12])('finds a case at the origin when radiusMi is %s', async (radiusMi) => {
    await createTestCases(db, [{ title: 'Origin', lat: 0, lng: 0 }]);

    expect(await getTitles(`/cases/nearby?lat=0&lng=0&radiusMi=${radiusMi}`)).toEqual(['Origin']);
  });

  it('returns no nextCursor when only cases outside radiusMi remain', async () => {
    await createTestCases(db, [...Array(50).fill({}), offsetNorth(TEST_POINT, 20_000)]);

    const response = await api.get(NEARBY_URL);

    expect(response.body.nextCursor).toBeNull();
  });
});

describe('GET /cases/in-view', () => {
  it('returns the cases in bbox, nearest its center first', async () => {
    await createTestCases(db, [
      { title: 'Corner', lat: 40, lng: -81 },
      { title: 'Outside', lat: 40.000001, lng: -82 },
      { title: 'Center', lat: 39, lng: -82 },
      { title: 'Midway', lat: 39, lng: -82.5 },
    ]);

    expect(await getTitles(IN_VIEW_URL)).toEqual(['Center', 'Midway', 'Corner']);
  });

  it('measures from the center across the antimeridian', async () => {
    const longitudes = [173.2, -176.6, -152.4, 179.5, -170];
    await createTestCases(
      db,
      longitudes.map((lng) => ({ title: `${lng}`, lat: 55, lng })),
    );

    const titles = await getTitles('/cases/in-view?bbox=170,50,-165,60');

    expect(titles).toEqual(['-176.6', '179.5', '-170', '173.2']);
  });
});

describe.each([NEARBY_URL, IN_VIEW_URL])('GET %s', (url) => {
  it('pages through cases at the same coordinates without a gap or a repeat', async () => {
    const rows = await createTestCases(db, Array(120).fill({}));

    const pages = await fetchPages(() => api.get(url));

    expect(pages.map((page) => page.length)).toEqual([50, 50, 20]);
    expect(pages.flat().map((item) => item.id)).toEqual(rows.map((row) => row.id).sort());
  });

  it('omits pending, rejected and unpublished cases', async () => {
    await createTestCases(db, [
      { status: 'pending' },
      { status: 'rejected' },
      { status: 'unpublished' },
    ]);

    expect(await getTitles(url)).toEqual([]);
  });

  it('merges several categories by distance, each case once', async () => {
    await createTestCases(db, [
      { title: 'First', category: 'uap' },
      { title: 'Second', category: 'cryptid', ...offsetNorth(TEST_POINT, -1000) },
      { title: 'Third', category: 'uap', ...offsetNorth(TEST_POINT, -2000) },
    ]);

    const titles = await getTitles(`${url}&categories=uap,cryptid,uap`);

    expect(titles).toEqual(['First', 'Second', 'Third']);
  });

  it('filters by categories and accessType', async () => {
    await createTestCases(db, [
      { title: 'Match', category: 'uap', accessType: 'any_time' },
      { category: 'uap', accessType: 'ticketed' },
      { category: 'cryptid', accessType: 'any_time' },
    ]);

    expect(await getTitles(`${url}&categories=uap&accessType=any_time`)).toEqual(['Match']);
  });
});
