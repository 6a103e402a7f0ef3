import { beforeEach, describe, expect, it } from 'vitest';
import { advanceClock } from '../support/clock.js';
import {
  createTestCase,
  createTestCases,
  createTestUser,
  offsetNorth,
  TEST_POINT,
} from '../support/factories.js';
import { fetchPages } from '../support/pagination.js';
import { setUpTestServer } from '../support/setUp.js';

const { api, db } = await setUpTestServer();

const SATURDAY = '2025-10-25T18:30:00.000Z';
const ACCESS_POINT = offsetNorth(TEST_POINT, 1500);

let user;
let caseId;

beforeEach(async () => {
  user = await createTestUser(db);
  caseId = (await createTestCase(db, { accessLat: ACCESS_POINT.lat })).id;
});

function markFound({ lat, lng }, fields = {}) {
  return api
    .post('/found')
    .set(user.headers)
    .send({ caseId, foundLat: lat, foundLng: lng, ...fields });
}

async function getItems(path) {
  return (await api.get(path).set(user.headers).expect(200)).body.items;
}

describe('POST /found', () => {
  it.each([
    [200, '499 m from the case point', offsetNorth(TEST_POINT, -499)],
    [422, '501 m from the case point', offsetNorth(TEST_POINT, -501)],
    [200, '499 m from the access point', offsetNorth(ACCESS_POINT, 499)],
    [422, '501 m from the access point', offsetNorth(ACCESS_POINT, 501)],
  ])('returns %i at %s', async (expectedStatus, _description, position) => {
    expect((await markFound(position)).status).toBe(expectedStatus);
  });

  it('stores no mark 5 km away', async () => {
    const response = await markFound(offsetNorth(TEST_POINT, -5000));

    expect(response.body.code).toBe('too_far_from_case');
    expect(await getItems('/found')).toEqual([]);
  });

  it('unlocks first_found 100 m from the access point', async () => {
    await markFound(offsetNorth(ACCESS_POINT, 100));

    const achievements = await getItems('/me/achievements');

    expect(achievements.filter((item) => item.unlockedAt)).toMatchObject([{ code: 'first_found' }]);
  });

  it('counts every one of 10 simultaneous marks toward on_a_streak', async () => {
    const cases = await createTestCases(db, Array(10).fill({}));

    await Promise.all(cases.map(({ id }) => markFound(TEST_POINT, { caseId: id })));

    expect(await getItems('/me/achievements')).toContainEqual(
      expect.objectContaining({
        code: 'on_a_streak',
        progress: 10,
        unlockedAt: expect.any(String),
      }),
    );
  });

  it('dates a mark that syncs later by its foundAt', async () => {
    await markFound(TEST_POINT, { foundAt: '2025-10-25T14:30:00-04:00' });

    expect(await getItems('/found')).toMatchObject([{ caseId, foundAt: SATURDAY }]);
  });

  it.each(['2099-01-01T00:00:00Z', undefined])(
    'dates a mark now when foundAt is %s',
    async (foundAt) => {
      advanceClock(0);

      const response = await markFound(TEST_POINT, { foundAt });

      expect(response.body.foundAt).toBe(new Date().toISOString());
    },
  );

  it('keeps the first mark when the case is marked again', async () => {
    await markFound(TEST_POINT, { foundAt: SATURDAY });

    const response = await markFound(TEST_POINT);

    expect(response.body.foundAt).toBe(SATURDAY);
  });

  it('stores one mark for simultaneous retries', async () => {
    await Promise.all(Array.from({ length: 5 }, () => markFound(TEST_POINT).expect(200)));

    expect(await getItems('/found')).toHaveLength(1);
  });

  it('returns 404 for a pending case', async () => {
    const { id } = await createTestCase(db, { status: 'pending' });

    expect((await markFound(TEST_POINT, { caseId: id })).status).toBe(404);
  });
});

describe('POST /found for a case that was unpublished before the mark synced', () => {
  beforeEach(() => db.updateTable('cases').set({ status: 'unpublished' }).execute());

  it('stores the mark', async () => {
    await markFound(TEST_POINT, { foundAt: SATURDAY });

    expect(await getItems('/found')).toMatchObject([{ caseId, foundAt: SATURDAY }]);
  });

  it('returns 404, without the distance, from 5 km away', async () => {
    const response = await markFound(offsetNorth(TEST_POINT, -5000));

    expect(response.body.code).toBe('case_not_found');
  });
});

describe('GET /found', () => {
  it("omits another user's marks", async () => {
    const otherUser = await createTestUser(db);
    await markFound(TEST_POINT);

    const response = await api.get('/found').set(otherUser.headers);

    expect(response.body.items).toEqual([]);
  });

  it('keeps an unpublished case, with its status', async () => {
    await markFound(TEST_POINT);

    await db.updateTable('cases').set({ status: 'unpublished' }).execute();

    expect(await getItems('/found')).toMatchObject([{ case: { status: 'unpublished' } }]);
  });

  it('pages by 100, newest first', async () => {
    const caseIds = (await createTestCases(db, Array(101).fill({}))).map(({ id }) => id);
    const fields = { userId: user.id, foundLat: TEST_POINT.lat, foundLng: TEST_POINT.lng };
    const rows = caseIds.map((id, index) => ({ ...fields, caseId: id, foundAt: new Date(index) }));
    await db.insertInto('foundMarks').values(rows).execute();

    const pages = await fetchPages(() => api.get('/found').set(user.headers));

    expect(pages.map((page) => page.length)).toEqual([100, 1]);
    expect(pages.flat().map((item) => item.caseId)).toEqual(caseIds.toReversed());
  });
});
