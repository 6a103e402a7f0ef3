import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { createTestCases, createTestUser } from '../support/factories.js';
import { setUpTestServer } from '../support/setUp.js';
import { findTablesContaining } from '../support/tables.js';
import {
  createCasesAtKm,
  createStopIds,
  createTestTrip,
  getEndpointAtKm,
  updateTestCase,
} from '../support/tripFactories.js';

const server = await setUpTestServer();
const { api, db } = server;

const TRIP_ID = '00000000-0000-4000-8000-000000000007';

function postTrip(user, body) {
  return api
    .post('/trips')
    .set(user.headers)
    .send({ name: 'Ohio Valley', ...body });
}

describe('POST /trips', () => {
  it('creates an empty trip without a route', async () => {
    const user = await createTestUser(db);

    const response = await postTrip(user, { id: TRIP_ID, name: ' Ghosts & <Lights> ' });

    expect(response.status).toBe(201);
    expect(response.body).toEqual({
      id: TRIP_ID,
      ownerId: user.id,
      name: 'Ghosts & <Lights>',
      mode: 'manual',
      version: 1,
      origin: null,
      destination: null,
      stopIds: [],
      stops: [],
      routeDistanceM: null,
      routeTimeS: null,
      routeGeometry: null,
      isEstimate: false,
      legs: [],
      corridorBoxes: [],
      updatedAt: expect.any(String),
    });
  });

  it('answers a retry with the stored trip although a stop was unpublished since', async () => {
    const stopIds = await createStopIds(db, 1);
    const { owner, trip } = await createTestTrip(server, { stopIds });
    await updateTestCase(db, stopIds[0], { status: 'unpublished' });

    const response = await postTrip(owner, { id: trip.id, stopIds });

    expect(response.body).toMatchObject({ id: trip.id, stopIds });
  });

  it('routes between the access points of the stops', async () => {
    const user = await createTestUser(db);
    const [first, second] = await createTestCases(db, [
      { lat: 38.01, lng: -82, accessLat: 38 },
      { lat: 38.99, lng: -82, accessLat: 39 },
    ]);

    const response = await postTrip(user, { stopIds: [first.id, second.id] });

    expect(response.body).toMatchObject({
      routeDistanceM: 137_891,
      routeTimeS: 5583,
      routeGeometry: {
        type: 'LineString',
        coordinates: [
          [-82, 38],
          [-82, 39],
        ],
      },
      isEstimate: true,
      legs: [{ stopId: second.id, startIndex: 0, endIndex: 1 }],
    });
  });

  it('adds a leg from the origin and a leg to the destination', async () => {
    const user = await createTestUser(db);
    const stopIds = await createCasesAtKm(db, [10]);

    const response = await postTrip(user, {
      stopIds,
      origin: getEndpointAtKm(0),
      destination: getEndpointAtKm(20),
    });

    expect(response.body.legs.map((leg) => leg.stopId)).toEqual([stopIds[0], null]);
  });

  it.each(['pending', 'rejected', 'unpublished'])(
    'returns 404 for a case that is %s',
    async (status) => {
      const user = await createTestUser(db);
      const stopIds = await createCasesAtKm(db, [0], { status, authorId: user.id });

      const response = await postTrip(user, { stopIds });

      expect(response.body).toMatchObject({ status: 404, code: 'case_not_found' });
    },
  );

  it.each([
    ['a blank name', { name: '  ' }],
    ['a name of 61 characters', { name: 'x'.repeat(61) }],
    ['a repeated case', { stopIds: [TRIP_ID, TRIP_ID] }],
    ['26 stops', { stopIds: range(26).map(() => crypto.randomUUID()) }],
  ])('returns 400 for %s', async (_description, body) => {
    const user = await createTestUser(db, { isPremium: true });

    const response = await postTrip(user, body);

    expect(response.body).toMatchObject({ status: 400, code: 'validation_failed' });
  });

  it('returns the same trip when a free user retries with its id', async () => {
    const user = await createTestUser(db);
    const firstResponse = await postTrip(user, { id: TRIP_ID });

    const response = await postTrip(user, { id: TRIP_ID });

    expect(response.body).toEqual(firstResponse.body);
  });

  it("returns 409 for the id of another user's trip", async () => {
    const { trip } = await createTestTrip(server);

    const response = await postTrip(await createTestUser(db), { id: trip.id });

    expect(response.body).toMatchObject({ status: 409, code: 'id_conflict' });
  });

  it('unlocks the first trip achievement', async () => {
    const user = await createTestUser(db);

    await postTrip(user, {});

    const { body } = await api.get('/me/achievements').set(user.headers);
    const unlocked = body.items.filter((achievement) => achievement.unlockedAt);
    expect(unlocked).toMatchObject([{ metric: 'trips', threshold: 1 }]);
  });
});

describe('GET /trips/:id', () => {
  it('returns each stop as a full case, in trip order', async () => {
    const stopIds = (await createStopIds(db, 3)).toReversed();
    const { owner, path } = await createTestTrip(server, { stopIds });
    const caseResponses = await Promise.all(stopIds.map((id) => api.get(`/cases/${id}`)));

    const response = await api.get(path).set(owner.headers);

    expect(response.body.stops).toEqual(caseResponses.map(({ body }) => body));
  });
});

describe('GET /trips', () => {
  it("lists only the user's own trips", async () => {
    await createTestTrip(server);
    const { owner, trip } = await createTestTrip(server);

    const response = await api.get('/trips').set(owner.headers);

    expect(response.body).toMatchObject({ items: [{ id: trip.id }], nextCursor: null });
  });

  it('puts the least recently updated of 21 trips on the second page', async () => {
    const { owner, trip } = await createTestTrip(server, { isPremium: true });
    await Promise.all(range(20).map(() => postTrip(owner, {})));
    const firstPage = await api.get('/trips').set(owner.headers);

    const response = await api
      .get('/trips')
      .query({ cursor: firstPage.body.nextCursor })
      .set(owner.headers);

    expect(response.body).toMatchObject({ items: [{ id: trip.id }], nextCursor: null });
  });
});

describe('PATCH /trips/:id', () => {
  it('changes only the given fields and increments the version', async () => {
    const stopIds = await createStopIds(db, 2);
    const origin = getEndpointAtKm(-5);
    const { owner, path } = await createTestTrip(server, { stopIds, origin });

    await api.patch(path).set(owner.headers).send({ version: 1, name: 'River Ghosts' });

    const response = await api.get(path).set(owner.headers);
    expect(response.body).toMatchObject({ name: 'River Ghosts', version: 2, stopIds, origin });
  });

  it('recalculates the legs for a new order', async () => {
    const [a, b, c] = await createStopIds(db, 3);
    const { owner, path } = await createTestTrip(server, { stopIds: [a, b, c] });

    const response = await api
      .patch(path)
      .set(owner.headers)
      .send({ version: 1, stopIds: [c, a, b] });

    expect(response.body.legs.map((leg) => leg.stopId)).toEqual([a, b]);
  });

  it('removes the origin when it is null', async () => {
    const stopIds = await createStopIds(db, 1);
    const { owner, path } = await createTestTrip(server, { stopIds, origin: getEndpointAtKm(-5) });

    const response = await api.patch(path).set(owner.headers).send({ version: 1, origin: null });

    expect(response.body).toMatchObject({ origin: null, legs: [], routeDistanceM: null });
  });

  it('returns 409 for a stale version', async () => {
    const { owner, path } = await createTestTrip(server);
    await api.patch(path).set(owner.headers).send({ version: 1, name: 'First phone' });

    const response = await api
      .patch(path)
      .set(owner.headers)
      .send({ version: 1, name: 'Second phone' });

    expect(response.body).toMatchObject({ status: 409, code: 'stale_version' });
  });

  it('stores one of several simultaneous edits and returns 409 for the rest', async () => {
    const caseIds = await createStopIds(db, 4);
    const { owner, path } = await createTestTrip(server);

    const responses = await Promise.all(
      caseIds.map((id) =>
        api
          .patch(path)
          .set(owner.headers)
          .send({ version: 1, stopIds: [id] }),
      ),
    );

    const stored = await api.get(path).set(owner.headers);
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409, 409, 409]);
    expect(stored.body).toEqual(responses.find(({ ok }) => ok).body);
  });
});

describe('trip deletion', () => {
  it('removes the trip and its stops on DELETE /trips/:id', async () => {
    const { owner, trip, path } = await createTestTrip(server, {
      stopIds: await createStopIds(db, 2),
    });

    await api.delete(path).set(owner.headers).expect(204);

    expect(await findTablesContaining(db, trip.id)).toEqual([]);
  });

  it('answers a retry with 204', async () => {
    const { owner, path } = await createTestTrip(server);
    await api.delete(path).set(owner.headers);

    const response = await api.delete(path).set(owner.headers);

    expect(response.status).toBe(204);
  });

  it('removes the trip with its account', async () => {
    const { owner, trip } = await createTestTrip(server, { stopIds: await createStopIds(db, 2) });

    await api.delete('/me').set(owner.headers).expect(204);

    expect(await findTablesContaining(db, trip.id)).toEqual([]);
  });
});

describe("another user's trip", () => {
  it.each([
    ['get', ''],
    ['patch', ''],
    ['delete', ''],
    ['post', '/stops'],
    ['post', '/auto-route'],
    ['get', '/suggestions'],
  ])('returns 404 for %s /trips/:id%s', async (method, suffix) => {
    const { path } = await createTestTrip(server);
    const [caseId] = await createStopIds(db, 1);
    const otherUser = await createTestUser(db, { isPremium: true });

    const response = await api[method](path + suffix)
      .set(otherUser.headers)
      .send({ version: 1, caseId });

    expect(response.body).toMatchObject({ status: 404, code: 'trip_not_found' });
  });
});
