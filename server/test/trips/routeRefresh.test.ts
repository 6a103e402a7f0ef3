import { describe, expect, it } from 'vitest';
import { importRoads } from '../../src/modules/roads/roads.service.js';
import { ARCH_ROAD, SOUTHEAST, SOUTHWEST, toPoint } from '../support/roadFactories.js';
import { setUpTestServer, startExtraServer } from '../support/setUp.js';
import { createStopIds, createTestTrip, updateTestCase } from '../support/tripFactories.js';

const server = await setUpTestServer();
const { api, db } = server;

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
    const { owner, path } = await createTestTrip(server, {
      origin: { name: 'Southwest', ...toPoint(SOUTHWEST) },
      destination: { name: 'Southeast', ...toPoint(SOUTHEAST) },
    });
    await importRoads(db, [ARCH_ROAD]);

    const response = await api.get(path).set(owner.headers);

    expect(response.body).toMatchObject({ isEstimate: false, routeDistanceM: 333_568 });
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
