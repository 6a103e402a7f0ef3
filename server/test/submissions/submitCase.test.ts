import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { buildCaseForm, uploadTestPhoto, type TestUser } from '../support/community.js';
import {
  createTestCase,
  createTestCases,
  createTestPlaces,
  createTestUser,
  offsetNorth,
  TEST_POINT,
} from '../support/factories.js';
import { setUpTestServer } from '../support/setUp.js';

const { api, db } = await setUpTestServer();

const CASE_ID = '00000000-0000-4000-8000-000000000007';

function submitCase(user: TestUser, overrides: object = {}) {
  return api.post('/cases').set(user.headers).send(buildCaseForm(overrides));
}

function findAllCases() {
  return db.selectFrom('cases').selectAll().execute();
}

function createPendingCases(author: TestUser, count: number) {
  return createTestCases(db, Array(count).fill({ authorId: author.id, status: 'pending' }));
}

describe('POST /cases', () => {
  it('stores a pending case in the nearest town, credited to its author', async () => {
    await createTestPlaces(db, [{ name: 'Gallipolis', state: 'OH' }]);
    const author = await createTestUser(db, { displayName: 'Night Driver' });

    const response = await submitCase(author, { accessType: 'daylight' });

    expect(response.status).toBe(201);
    expect(response.body).toMatchObject({
      status: 'pending',
      locality: 'Gallipolis, OH',
      credit: 'Night Driver',
      accessType: 'daylight',
    });
  });

  it('names no town for a point that is far from every town', async () => {
    await createTestPlaces(db, [{ name: 'Adak', state: 'AK', lat: 51.88, lng: -176.66 }]);

    const response = await submitCase(await createTestUser(db));

    expect(response.body.locality).toBe('38.84° N, 82.14° W');
  });

  it('ignores status and verification in the body', async () => {
    const author = await createTestUser(db);

    const response = await submitCase(author, { status: 'approved', verification: 'documented' });

    expect(response.body).toMatchObject({ status: 'pending', verification: 'unverified' });
  });

  it.each(['<b>Mill</b> & "Pond" \'Old\'', "'); DROP TABLE cases; --", '👻'.repeat(80)])(
    'returns the title %s as typed',
    async (title) => {
      const author = await createTestUser(db);

      const response = await submitCase(author, { title: `  ${title}\n` });

      expect(response.body.title).toBe(title);
    },
  );

  it.each([
    ['title', ' ab '],
    ['title', 'a'.repeat(81)],
    ['story', 'Too short.'],
    ['accessNote', 'a'.repeat(501)],
    ['category', 'vampire'],
    ['photoIds', range(6).map(() => crypto.randomUUID())],
    ['photoIds', [CASE_ID, CASE_ID]],
  ])('names the field of an invalid %s', async (field, value) => {
    const author = await createTestUser(db);

    const response = await submitCase(author, { [field]: value });

    expect(response.body).toMatchObject({ code: 'validation_failed', fieldErrors: [{ field }] });
  });

  it.each([
    [1999, 201],
    [2001, 422],
  ])('answers an access point %i m away with %i', async (distanceM, expectedStatus) => {
    const author = await createTestUser(db);

    const response = await submitCase(author, {
      accessLat: offsetNorth(TEST_POINT, distanceM).lat,
    });

    expect(response.status).toBe(expectedStatus);
  });

  it('makes one record of a retried submission, also at the pending limit', async () => {
    const author = await createTestUser(db);
    await createPendingCases(author, 4);
    await submitCase(author, { id: CASE_ID });

    const response = await submitCase(author, { id: CASE_ID });

    expect(response.body.id).toBe(CASE_ID);
    expect(await findAllCases()).toHaveLength(5);
  });

  it.each([
    ['pending', 'Edited Title'],
    ['approved', 'The Lantern at Mill Creek'],
  ] as const)('gives an edited retry of a %s case the title %s', async (status, expectedTitle) => {
    const author = await createTestUser(db);
    await createTestCase(db, { id: CASE_ID, authorId: author.id, status });

    const response = await submitCase(author, { id: CASE_ID, title: 'Edited Title' });

    expect(response.body).toMatchObject({ status, title: expectedTitle });
  });

  it("returns 409 for the id of another user's case", async () => {
    await submitCase(await createTestUser(db), { id: CASE_ID });

    const response = await submitCase(await createTestUser(db), { id: CASE_ID });

    expect(response.body).toMatchObject({ status: 409, code: 'id_conflict' });
  });

  it('keeps the order of photoIds', async () => {
    const author = await createTestUser(db);
    const first = await uploadTestPhoto(api, author);
    const second = await uploadTestPhoto(api, author);

    const response = await submitCase(author, { photoIds: [second.id, first.id] });

    expect(response.body.photoUrls).toEqual([second.url, first.url]);
  });

  it("stores no case when photoIds names another user's upload", async () => {
    const photo = await uploadTestPhoto(api, await createTestUser(db));

    const response = await submitCase(await createTestUser(db), { photoIds: [photo.id] });

    expect(response.body.code).toBe('photo_unavailable');
    expect(await findAllCases()).toEqual([]);
  });
});

describe('PUT /cases/:id', () => {
  function editCase(author: TestUser) {
    const form = buildCaseForm({ title: 'Edited Title' });
    return api.put(`/cases/${CASE_ID}`).set(author.headers).send(form);
  }

  it('resends a rejected case', async () => {
    const author = await createTestUser(db);
    await createTestCase(db, {
      id: CASE_ID,
      authorId: author.id,
      status: 'rejected',
      rejectReason: 'Vague',
    });

    const response = await editCase(author);

    expect(response.body).toMatchObject({
      title: 'Edited Title',
      status: 'pending',
      rejectReason: null,
    });
  });

  it("clears a moderator's verification and access check", async () => {
    const author = await createTestUser(db);
    await createTestCase(db, {
      id: CASE_ID,
      authorId: author.id,
      status: 'pending',
      verification: 'documented',
      accessCheckedAt: new Date(),
    });

    const response = await editCase(author);

    expect(response.body).toMatchObject({ verification: 'unverified', accessCheckedAt: null });
  });

  it('edits a pending case at the pending limit', async () => {
    const author = await createTestUser(db);
    await createPendingCases(author, 4);
    await createTestCase(db, { id: CASE_ID, authorId: author.id, status: 'pending' });

    const response = await editCase(author);

    expect(response.body.title).toBe('Edited Title');
  });

  it('refuses a resend at the pending limit', async () => {
    const author = await createTestUser(db);
    await createPendingCases(author, 5);
    await createTestCase(db, { id: CASE_ID, authorId: author.id, status: 'rejected' });

    const response = await editCase(author);

    expect(response.body.code).toBe('pending_limit_reached');
  });

  it.each(['approved', 'unpublished'] as const)('returns 409 for an %s case', async (status) => {
    const author = await createTestUser(db);
    await createTestCase(db, { id: CASE_ID, authorId: author.id, status });

    const response = await editCase(author);

    expect(response.body).toMatchObject({ status: 409, code: 'already_decided' });
  });
});

describe('DELETE /cases/:id', () => {
  it('answers a retry with 204', async () => {
    const author = await createTestUser(db);
    const [{ id }] = await createPendingCases(author, 1);
    await api.delete(`/cases/${id}`).set(author.headers);

    const response = await api.delete(`/cases/${id}`).set(author.headers);

    expect(response.status).toBe(204);
  });

  it.each([
    ['pending', 0],
    ['rejected', 0],
    ['approved', 1],
  ] as const)('on a %s case leaves %i rows', async (status, expectedCount) => {
    const author = await createTestUser(db);
    const { id } = await createTestCase(db, { authorId: author.id, status });

    await api.delete(`/cases/${id}`).set(author.headers);

    expect(await findAllCases()).toHaveLength(expectedCount);
  });
});

describe('GET /submissions', () => {
  it("lists only the caller's cases, newest first, with the pending count", async () => {
    const author = await createTestUser(db);
    await createTestCases(db, [
      { authorId: author.id, status: 'approved', createdAt: new Date('2025-01-01') },
      { authorId: author.id, status: 'pending', createdAt: new Date('2025-01-02') },
      { status: 'pending' },
    ]);

    const response = await api.get('/submissions').set(author.headers);

    expect(response.body).toMatchObject({
      items: [{ status: 'pending' }, { status: 'approved' }],
      pendingCount: 1,
      maxPendingCount: 5,
    });
  });
});
