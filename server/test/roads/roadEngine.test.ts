import { range } from 'es-toolkit';
import { sql } from 'kysely';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createRoadEngine } from '../../src/modules/roads/roadEngine.js';
import { importRoads } from '../../src/modules/roads/roads.service.js';
import {
  ARCH_ROAD,
  buildRoad,
  NORTHEAST,
  NORTHWEST,
  SOUTHEAST,
  SOUTHWEST,
  toPoint,
} from '../support/roadFactories.js';
import { setUpTestServer } from '../support/setUp.js';

const { api, db, dependencies } = await setUpTestServer();

const EASTBOUND_ROAD = buildRoad([SOUTHWEST, SOUTHEAST], { isOneWay: true });

async function getRoute(...positions) {
  const response = await api
    .post('/route')
    .send({ points: positions.map(toPoint) })
    .expect(200);
  return response.body;
}

async function getDistanceKm(...positions) {
  return Math.round((await getRoute(...positions)).distanceM / 1000);
}

/** Blocks every path search until the test ends. */
async function lockRoadEdges() {
  const transaction = await db.startTransaction().execute();
  await sql`LOCK TABLE road_edges`.execute(transaction);
  onTestFinished(() => transaction.rollback().execute());
}

describe('POST /route with roads', () => {
  it('follows the road in its line and totals', async () => {
    await importRoads(db, [ARCH_ROAD]);

    expect(await getRoute(SOUTHWEST, SOUTHEAST)).toMatchObject({
      distanceM: 333_568,
      timeS: 12_436,
      isEstimate: false,
      geometry: { coordinates: [SOUTHWEST, NORTHWEST, NORTHEAST, SOUTHEAST] },
    });
  });

  it('draws each road in the direction of travel', async () => {
    await importRoads(db, [
      buildRoad([SOUTHWEST, NORTHWEST]),
      buildRoad([NORTHWEST, [0.5, 1.2], NORTHEAST]),
      buildRoad([SOUTHEAST, NORTHEAST]),
    ]);

    const route = await getRoute(SOUTHEAST, SOUTHWEST);

    expect(route.geometry.coordinates).toEqual([
      SOUTHEAST,
      NORTHEAST,
      [0.5, 1.2],
      NORTHWEST,
      SOUTHWEST,
    ]);
  });

  it('takes the faster road, not the shorter one', async () => {
    await importRoads(db, [ARCH_ROAD, buildRoad([SOUTHWEST, SOUTHEAST], { speedMph: 15 })]);

    expect(await getDistanceKm(SOUTHWEST, SOUTHEAST)).toBe(334);
  });

  it('joins a road between its junctions', async () => {
    await importRoads(db, [ARCH_ROAD]);

    const route = await getRoute([0.01, 0.4], [0.01, 0.6]);

    expect(route.geometry.coordinates).toEqual([
      [0.01, 0.4],
      [0, 0.4],
      [0, 0.6],
      [0.01, 0.6],
    ]);
  });

  it.each([
    ['along it', SOUTHWEST, SOUTHEAST, 111],
    ['against it', SOUTHEAST, SOUTHWEST, 334],
    ['along part of it', [0.4, 0], [0.6, 0], 22],
    ['against part of it', [0.6, 0], [0.4, 0], 423],
  ])('obeys a one-way road for a drive %s', async (_description, from, to, expectedKm) => {
    await importRoads(db, [ARCH_ROAD, EASTBOUND_ROAD]);

    expect(await getDistanceKm(from, to)).toBe(expectedKm);
  });

  it('uses the far carriageway of a divided highway', async () => {
    const westboundRoad = buildRoad(
      [
        [1, 0.0005],
        [0, 0.0005],
      ],
      { isOneWay: true },
    );
    await importRoads(db, [EASTBOUND_ROAD, westboundRoad]);

    const route = await getRoute([0.6, 0], [0.4, 0]);

    expect(route.geometry.coordinates).toContainEqual([0.6, 0.0005]);
  });

  it('estimates only the leg that leaves the network', async () => {
    await importRoads(db, [ARCH_ROAD]);

    expect(await getRoute(SOUTHWEST, SOUTHEAST, [3, 0])).toMatchObject({
      isEstimate: true,
      legs: [
        { isEstimate: false, startIndex: 0, endIndex: 3 },
        { isEstimate: true, startIndex: 3, endIndex: 4 },
      ],
    });
  });

  it('estimates a leg between roads that are not connected', async () => {
    await importRoads(db, [buildRoad([SOUTHWEST, NORTHWEST]), buildRoad([SOUTHEAST, NORTHEAST])]);

    expect(await getRoute(SOUTHWEST, SOUTHEAST)).toMatchObject({ isEstimate: true });
  });

  it('estimates a leg between neighbors that are far from the road', async () => {
    await importRoads(db, [ARCH_ROAD]);

    expect(await getRoute([0.1, 0.5], [0.1, 0.51])).toMatchObject({ isEstimate: true });
  });
});

describe('the road engine', () => {
  const points = [SOUTHWEST, SOUTHEAST].map(toPoint);

  it('gives each direction its own cost in a matrix', async () => {
    await importRoads(db, [ARCH_ROAD, EASTBOUND_ROAD]);

    const matrix = await dependencies.routingEngine.getMatrix(points, points);

    expect([matrix(0, 1).distanceM, matrix(1, 0).distanceM]).toEqual([111_195, 333_568]);
  });

  it('falls back to an estimate at the statement timeout', async () => {
    await importRoads(db, [ARCH_ROAD]);
    await lockRoadEdges();

    const drives = await createRoadEngine(db, dependencies.logger, 50).getDrives(points);

    expect(drives).toMatchObject([{ isEstimate: true, distanceM: 137_891 }]);
  });

  it('leaves connections for other requests while 20 searches are blocked', async () => {
    await lockRoadEdges();
    const searches = range(20).map(() => dependencies.routingEngine.getDrives(points));

    const firstResult = await Promise.race([api.get('/health'), ...searches]);

    expect(firstResult.status).toBe(200);
  });
});
