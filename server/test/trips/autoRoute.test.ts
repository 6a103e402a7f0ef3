import { describe, expect, it } from 'vitest';
import { importRoads } from '../../src/modules/roads/roads.service.js';
import { createTestCases } from '../support/factories.js';
import { ARCH_ROAD, NORTHEAST, SOUTHEAST, SOUTHWEST, toPoint } from '../support/roadFactories.js';
import { setUpTestServer } from '../support/setUp.js';
import {
  createCasesAtKm,
  createTestTrip,
  getEndpointAtKm,
  updateTestCase,
} from '../support/tripFactories.js';

const server = await setUpTestServer();
const { api, db } = server;

function postAutoRoute({ owner, path }, version = 1) {
  return api.post(`${path}/auto-route`).set(owner.headers).send({ version });
}

describe('POST /trips/:id/auto-route', () => {
  it('keeps the first stop and orders the rest for the shortest drive', async () => {
    const [km10, km50, km0, km15] = await createCasesAtKm(db, [10, 50, 0, 15]);
    const testTrip = await createTestTrip(server, {
      isPremium: true,
      stopIds: [km10, km50, km0, km15],
      origin: getEndpointAtKm(-5),
    });

    const response = await postAutoRoute(testTrip);

    expect(response.body).toMatchObject({ version: 2, stopIds: [km10, km0, km15, km50] });
  });

  it('counts the leg to the destination', async () => {
    const [start, south, north] = await createCasesAtKm(db, [0, -10, 50]);
    const testTrip = await createTestTrip(server, {
      isPremium: true,
      stopIds: [start, south, north],
      destination: getEndpointAtKm(-90),
    });

    const response = await postAutoRoute(testTrip);

    expect(response.body.stopIds).toEqual([start, north, south]);
  });

  it('leaves an unpublished stop at its index', async () => {
    const [km0, unpublished, km20, km10] = await createCasesAtKm(db, [0, 90, 20, 10]);
    const testTrip = await createTestTrip(server, {
      isPremium: true,
      stopIds: [km0, unpublished, km20, km10],
    });
    await updateTestCase(db, unpublished, { status: 'unpublished' });

    const response = await postAutoRoute(testTrip);

    expect(response.body.stopIds).toEqual([km0, unpublished, km10, km20]);
  });

  it('orders by road distance when roads are loaded', async () => {
    await importRoads(db, [ARCH_ROAD]);
    const cases = await createTestCases(db, [SOUTHWEST, SOUTHEAST, NORTHEAST].map(toPoint));
    const [southwest, southeast, northeast] = cases.map(({ id }) => id);
    const testTrip = await createTestTrip(server, {
      isPremium: true,
      stopIds: [southwest, southeast, northeast],
    });

    const response = await postAutoRoute(testTrip);

    expect(response.body.stopIds).toEqual([southwest, northeast, southeast]);
  });

  it('accepts a trip without stops', async () => {
    const response = await postAutoRoute(await createTestTrip(server, { isPremium: true }));

    expect(response.body.stopIds).toEqual([]);
  });

  it('returns 409 for a stale version', async () => {
    const testTrip = await createTestTrip(server, { isPremium: true });
    await postAutoRoute(testTrip, 1);

    const response = await postAutoRoute(testTrip, 1);

    expect(response.body).toMatchObject({ status: 409, code: 'stale_version' });
  });
});
