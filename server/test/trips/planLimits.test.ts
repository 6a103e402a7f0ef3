import { describe, expect, it } from 'vitest';
import { updateUser } from '../../src/modules/users/users.repository.js';
import { createTestUser, TEST_POINT } from '../support/factories.js';
import { setUpTestServer } from '../support/setUp.js';
import { createStopIds, createTestTrip, getEndpointAtKm } from '../support/tripFactories.js';

const server = await setUpTestServer();
const { api, db } = server;

async function createLapsedTrip() {
  const stopIds = await createStopIds(db, 12);
  const { owner, path } = await createTestTrip(server, { isPremium: true, stopIds });
  await updateUser(db, owner.id, { premiumExpiresAt: new Date('2020-01-01T00:00:00Z') });
  return { owner, path, stopIds };
}

describe('a free user', () => {
  it('gets 403 for a second trip', async () => {
    const { owner } = await createTestTrip(server);

    const response = await api.post('/trips').set(owner.headers).send({ name: 'Second' });

    expect(response.body).toMatchObject({ status: 403, code: 'free_trip_limit' });
  });

  it('can create a trip after deleting the first', async () => {
    const { owner, path } = await createTestTrip(server);
    await api.delete(path).set(owner.headers);

    const response = await api.post('/trips').set(owner.headers).send({ name: 'Second' });

    expect(response.status).toBe(201);
  });

  it('can have five stops besides an origin and a destination', async () => {
    const { owner, path } = await createTestTrip(server, {
      origin: getEndpointAtKm(-5),
      destination: getEndpointAtKm(10),
    });
    const stopIds = await createStopIds(db, 5);

    const response = await api.patch(path).set(owner.headers).send({ version: 1, stopIds });

    expect(response.body.stopIds).toEqual(stopIds);
  });

  it('gets 403 for a sixth stop', async () => {
    const stopIds = await createStopIds(db, 6);
    const { owner, path } = await createTestTrip(server, { stopIds: stopIds.slice(0, 5) });

    const response = await api.patch(path).set(owner.headers).send({ version: 1, stopIds });

    expect(response.body).toMatchObject({ status: 403, code: 'free_stop_limit' });
  });

  it('gets 403 for a new trip of six stops', async () => {
    const user = await createTestUser(db);
    const stopIds = await createStopIds(db, 6);

    const response = await api.post('/trips').set(user.headers).send({ name: 'Long', stopIds });

    expect(response.body).toMatchObject({ status: 403, code: 'free_stop_limit' });
  });
});

describe('the owner of a 12-stop trip after a lapse', () => {
  it('can read every stop and leg', async () => {
    const { owner, path } = await createLapsedTrip();

    const response = await api.get(path).set(owner.headers);

    expect(response.body.stops).toHaveLength(12);
    expect(response.body.legs).toHaveLength(11);
  });

  it.each([
    ['rename', () => ({ name: 'Renamed' })],
    ['reorder', (stopIds) => ({ stopIds: stopIds.toReversed() })],
    ['shorten', (stopIds) => ({ stopIds: stopIds.slice(1) })],
  ])('can %s it', async (_action, getChanges) => {
    const { owner, path, stopIds } = await createLapsedTrip();
    const changes = getChanges(stopIds);

    const response = await api
      .patch(path)
      .set(owner.headers)
      .send({ version: 1, ...changes });

    expect(response.body).toMatchObject(changes);
  });

  it('can delete it', async () => {
    const { owner, path } = await createLapsedTrip();

    const response = await api.delete(path).set(owner.headers);

    expect(response.status).toBe(204);
  });

  it('gets 403 for replacing a stop with a new one', async () => {
    const { owner, path, stopIds } = await createLapsedTrip();
    const [newId] = await createStopIds(db, 1);

    const response = await api
      .patch(path)
      .set(owner.headers)
      .send({ version: 1, stopIds: stopIds.with(0, newId) });

    expect(response.body).toMatchObject({ status: 403, code: 'free_stop_limit' });
  });

  it.each(['/stops', '/auto-route'])('gets 403 for POST /trips/:id%s', async (suffix) => {
    const { owner, path } = await createLapsedTrip();
    const [caseId] = await createStopIds(db, 1);

    const response = await api
      .post(path + suffix)
      .set(owner.headers)
      .send({ version: 1, caseId });

    expect(response.body).toMatchObject({ status: 403, code: 'premium_required' });
  });

  it('gets 403 for POST /trips/surprise', async () => {
    const { owner } = await createLapsedTrip();

    const response = await api
      .post('/trips/surprise')
      .set(owner.headers)
      .send({ origin: TEST_POINT, mode: 'time', durationH: 3 });

    expect(response.body).toMatchObject({ status: 403, code: 'premium_required' });
  });
});

describe('POST /trips/:id/stops with Premium', () => {
  it('appends the case', async () => {
    const stopIds = await createStopIds(db, 6);
    const { owner, path } = await createTestTrip(server, {
      isPremium: true,
      stopIds: stopIds.slice(0, 5),
    });

    const response = await api
      .post(`${path}/stops`)
      .set(owner.headers)
      .send({ version: 1, caseId: stopIds[5] });

    expect(response.body).toMatchObject({ version: 2, stopIds });
  });

  it('returns 409 for a case that is already a stop', async () => {
    const stopIds = await createStopIds(db, 1);
    const { owner, path } = await createTestTrip(server, { isPremium: true, stopIds });

    const response = await api
      .post(`${path}/stops`)
      .set(owner.headers)
      .send({ version: 1, caseId: stopIds[0] });

    expect(response.body).toMatchObject({ status: 409, code: 'duplicate_stop' });
  });

  it('returns 422 for a 26th stop', async () => {
    const [caseId, ...stopIds] = await createStopIds(db, 26);
    const { owner, path } = await createTestTrip(server, { isPremium: true, stopIds });

    const response = await api
      .post(`${path}/stops`)
      .set(owner.headers)
      .send({ version: 1, caseId });

    expect(response.body).toMatchObject({ status: 422, code: 'trip_stop_limit' });
  });
});
