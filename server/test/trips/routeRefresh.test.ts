import { describe, expect, it, vi } from 'vitest';
import { importRoads } from '../../src/modules/roads/roads.service.js';
import { estimateDrive } from '../../src/modules/routing/estimate.js';
import { advanceClock } from '../support/clock.js';
import { createTestUser } from '../support/factories.js';
import { ARCH_ROAD, SOUTHEAST, SOUTHWEST, toPoint } from '../support/roadFactories.js';
import { setUpTestServer, startExtraServer } from '../support/setUp.js';
import { createStopIds, createTestTrip, updateTestCase } from '../support/tripFactories.js';

const server = await setUpTestServer();
const { api, db } = server;

const ARCH_ENDPOINTS = {
  origin: { name: 'Southwest', ...toPoint(SOUTHWEST) },
  destination: { name: 'Southeast', ...toPoint(SOUTHEAST) },
};

describe('a trip with an unpublished stop', () => {
  it('keeps the stop and leaves it out of the route', async () => {
    const [a, b, c] = await createStopIds(db, 3);
    const { owner, path } = await createTestTrip(server, { stopIds: [a, b, c] });
    await updateTestCase(db, b, { status: 'unpublished' });

    const response = await api.get(path).set(owner.headers);

    expect(response.body).toMatchObject({
      version: 1,
      stops: [{ id: a }, { id: b, status: 'unpublished' }, { id: c }],
      legs: [{ stopId: c }],
    });
  });

  it('opens the stop for the owner only', async () => {
    const [caseId] = await createStopIds(db, 1);
    const { owner } = await createTestTrip(server, { stopIds: [caseId] });
    const otherUser = await createTestUser(db);
    await updateTestCase(db, caseId, { status: 'unpublished' });

    const responses = await Promise.all(
      [owner, otherUser].map(({ headers }) => api.get(`/cases/${caseId}`).set(headers)),
    );

    expect(responses.map(({ status }) => status)).toEqual([200, 404]);
  });

  it('accepts a new order that includes the stop', async () => {
    const [a, b] = await createStopIds(db, 2);
    const { owner, path } = await createTestTrip(server, { stopIds: [a, b] });
    await updateTestCase(db, b, { status: 'unpublished' });

    const response = await api
      .patch(path)
      .set(owner.headers)
      .send({ version: 1, stopIds: [b, a] });

    expect(response.body.stopIds).toEqual([b, a]);
  });
});

describe('a stored route', () => {
  it('follows an access point that was moved', async () => {
    const stopIds = await createStopIds(db, 2);
    const { owner } = await createTestTrip(server, { stopIds });
    await updateTestCase(db, stopIds[0], { accessLat: 38.84, accessLng: -82.14 });

    const response = await api.get('/trips').set(owner.headers);

    expect(response.body.items[0].routeGeometry.coordinates[0]).toEqual([-82.14, 38.84]);
  });

  it('follows roads that were imported later', async () => {
    const { owner, path } = await createTestTrip(server, ARCH_ENDPOINTS);
    await importRoads(db, [ARCH_ROAD]);

    const response = await api.get(path).set(owner.headers);

    expect(response.body).toMatchObject({ isEstimate: false, routeDistanceM: 333_568 });
  });

  it('follows the roads an hour after their search timed out', async () => {
    await importRoads(db, [ARCH_ROAD]);
    const estimate = estimateDrive(ARCH_ENDPOINTS.origin, ARCH_ENDPOINTS.destination);
    vi.spyOn(server.dependencies.routingEngine, 'getDrives').mockResolvedValueOnce([estimate]);
    const { owner, trip, path } = await createTestTrip(server, ARCH_ENDPOINTS);
    advanceClock(3600);

    const response = await api.get(path).set(owner.headers);

    expect([trip.isEstimate, response.body.isEstimate]).toEqual([true, false]);
  });

  it('is calculated without a lock on the user or the trip', async () => {
    const { owner, path } = await createTestTrip(server);
    const { getMatrix, getDrives } = server.dependencies.routingEngine;
    async function lockRowsAndGetDrives(points) {
      await db.selectFrom(['users', 'trips']).select('trips.id').forUpdate().noWait().execute();
      return getDrives(points);
    }
    const routingEngine = { getMatrix, getDrives: lockRowsAndGetDrives };
    const lockingServer = await startExtraServer(server.databaseUrl, {
      dependencies: { routingEngine },
    });
    const stopIds = await createStopIds(db, 2);

    const response = await lockingServer.api
      .patch(path)
      .set(owner.headers)
      .send({ version: 1, stopIds });

    expect(response.status).toBe(200);
  });
});
