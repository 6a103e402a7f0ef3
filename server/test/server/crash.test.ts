import { randomUUID } from 'node:crypto';
import { range } from 'es-toolkit';
import { expect, it } from 'vitest';
import { countRows } from '../../src/common/countRows.js';
import { createTestUser } from '../support/factories.js';
import { startServerProcess } from '../support/serverProcess.js';
import { setUpTestServer } from '../support/setUp.js';
import { createStopIds } from '../support/tripFactories.js';

const { api, db, dependencies } = await setUpTestServer();

const TRIP_COUNT = 20;

/** Sends TRIP_COUNT new trips at once to a server process, and kills it at the first response. */
async function killServerDuringWrites() {
  const { headers } = await createTestUser(db, { isPremium: true });
  const stopIds = await createStopIds(db, 3);
  const trips = range(TRIP_COUNT).map(() => ({ id: randomUUID(), name: 'Loop', stopIds }));
  const serverProcess = await startServerProcess(dependencies.config);
  const acknowledgedTrips = [];

  await Promise.allSettled(
    trips.map(async (trip) => {
      await serverProcess.api.post('/trips').set(headers).send(trip).expect(201);
      acknowledgedTrips.push(trip);
      await serverProcess.kill();
    }),
  );
  return { headers, trips, acknowledgedTrips };
}

async function listStoredTrips(headers) {
  const response = await api.get('/trips').set(headers);
  return response.body.items.map(({ id, name, stopIds }) => ({ id, name, stopIds }));
}

it('keeps each acknowledged write, and no partial one, after SIGKILL', async () => {
  const { headers, trips, acknowledgedTrips } = await killServerDuringWrites();

  const storedTrips = await listStoredTrips(headers);

  expect(acknowledgedTrips).not.toEqual([]);
  expect(storedTrips).toEqual(expect.arrayContaining(acknowledgedTrips));
  expect(trips).toEqual(expect.arrayContaining(storedTrips));
});

it('stores each write once when all are retried after SIGKILL', async () => {
  const { headers, trips } = await killServerDuringWrites();

  await Promise.all(trips.map((trip) => api.post('/trips').set(headers).send(trip).expect(201)));

  expect(await countRows(db.selectFrom('trips'))).toBe(TRIP_COUNT);
});

it('deletes expired data at each start', async () => {
  await createTestUser(db);
  await db
    .updateTable('sessions')
    .set({ lastUsedAt: new Date(0) })
    .execute();

  await startServerProcess(dependencies.config);

  await expect.poll(() => countRows(db.selectFrom('sessions')), { timeout: 30_000 }).toBe(0);
});
