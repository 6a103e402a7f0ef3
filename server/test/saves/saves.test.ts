import { beforeEach, describe, expect, it } from 'vitest';
import { createTestCase, createTestCases, createTestUser } from '../support/factories.js';
import { fetchPages } from '../support/pagination.js';
import { setUpTestServer } from '../support/setUp.js';

const { api, db } = await setUpTestServer();

let user;

beforeEach(async () => {
  user = await createTestUser(db);
});

function saveCase(caseId) {
  return api.post('/saves').set(user.headers).send({ caseId });
}

async function listSaves() {
  return (await api.get('/saves').set(user.headers).expect(200)).body.items;
}

describe('POST /saves', () => {
  it('adds the case to the list in full', async () => {
    const { id } = await createTestCase(db);
    const { body: expectedCase } = await api.get(`/cases/${id}`);

    await saveCase(id).expect(200);

    expect(await listSaves()).toEqual([
      { caseId: id, savedAt: expect.any(String), case: expectedCase },
    ]);
  });

  it('keeps one unchanged record when the request is retried', async () => {
    const { id } = await createTestCase(db);
    const { body: firstRecord } = await saveCase(id);

    await Promise.all([saveCase(id).expect(200), saveCase(id).expect(200)]);

    expect(await listSaves()).toEqual([firstRecord]);
  });

  it.each(['pending', 'rejected', 'unpublished'])(
    'returns 404 for a case with status %s',
    async (status) => {
      const { id } = await createTestCase(db, { status });

      expect((await saveCase(id)).body).toMatchObject({ status: 404, code: 'case_not_found' });
    },
  );

  it("returns 404 for the user's own pending case", async () => {
    const { id } = await createTestCase(db, { status: 'pending', authorId: user.id });

    expect((await saveCase(id)).status).toBe(404);
  });
});

describe('DELETE /saves/:caseId', () => {
  it('removes the save', async () => {
    const { id } = await createTestCase(db);
    await saveCase(id);

    await api.delete(`/saves/${id}`).set(user.headers).expect(204);

    expect(await listSaves()).toEqual([]);
  });

  it("returns 204 and keeps another user's save when the caller has none", async () => {
    const { id } = await createTestCase(db);
    const otherUser = await createTestUser(db);
    await saveCase(id);

    await api.delete(`/saves/${id}`).set(otherUser.headers).expect(204);

    expect(await listSaves()).toHaveLength(1);
  });
});

describe('GET /saves', () => {
  it("omits another user's saves", async () => {
    const otherUser = await createTestUser(db);
    await saveCase((await createTestCase(db)).id);

    const response = await api.get('/saves').set(otherUser.headers);

    expect(response.body).toEqual({ items: [], nextCursor: null });
  });

  it('pages by 100, newest first, without a gap or a repeat at equal times', async () => {
    const cases = await createTestCases(db, Array(130).fill({}));
    const rows = cases.map(({ id }, index) => ({
      userId: user.id,
      caseId: id,
      savedAt: new Date(index % 3),
    }));
    await db.insertInto('savedCases').values(rows).execute();

    const pages = await fetchPages(() => api.get('/saves').set(user.headers));

    const times = pages.flat().map((item) => item.savedAt);
    expect(pages.map((page) => page.length)).toEqual([100, 30]);
    expect(new Set(pages.flat().map((item) => item.caseId)).size).toBe(130);
    expect(times).toEqual(times.toSorted().reverse());
  });
});

describe('a saved case that is then unpublished', () => {
  let caseId;

  beforeEach(async () => {
    caseId = (await createTestCase(db)).id;
    await saveCase(caseId);
    await db.updateTable('cases').set({ status: 'unpublished' }).execute();
  });

  it('stays in the list with its status', async () => {
    expect(await listSaves()).toMatchObject([{ case: { status: 'unpublished' } }]);
  });

  it('still opens for that user', async () => {
    const response = await api.get(`/cases/${caseId}`).set(user.headers);

    expect(response.body).toMatchObject({ id: caseId, status: 'unpublished' });
  });

  it('accepts a retry of the save', async () => {
    expect((await saveCase(caseId)).status).toBe(200);
  });
});
