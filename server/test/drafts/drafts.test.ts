import { randomUUID } from 'node:crypto';
import { range } from 'es-toolkit';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  createTestCase,
  createTestPlaces,
  createTestUser,
  offsetNorth,
  TEST_POINT,
} from '../support/factories.js';
import {
  COMPLETE_ROW,
  DRAFT_ROW,
  importRows,
  selectAllCases,
  selectAllDrafts,
} from '../support/importFiles.js';
import { setUpTestServer } from '../support/setUp.js';

const { api, db } = await setUpTestServer();

let moderator;

beforeEach(async () => {
  moderator = await createTestUser(db, { role: 'moderator' });
});

async function createTestDraft(overrides = {}) {
  await importRows(db, [{ ...DRAFT_ROW, ...overrides }]);
  return (await selectAllDrafts(db)).at(-1);
}

function importTitles(titles) {
  return importRows(
    db,
    titles.map((title) => ({ ...DRAFT_ROW, title })),
  );
}

async function listDrafts(query = {}) {
  const response = await api.get('/moderation/drafts').query(query).set(moderator.headers);
  return response.body;
}

function getDraft(draftId) {
  return api.get(`/moderation/drafts/${draftId}`).set(moderator.headers);
}

function discardDraft(draftId) {
  return api.delete(`/moderation/drafts/${draftId}`).set(moderator.headers);
}

function publishDraft(draftId, overrides = {}) {
  return api
    .post(`/moderation/drafts/${draftId}/publish`)
    .set(moderator.headers)
    .send({ ...COMPLETE_ROW, ...overrides });
}

describe('GET /moderation/counts', () => {
  it('counts the drafts', async () => {
    await importTitles(['Old Mill', 'Old Jail']);

    const response = await api.get('/moderation/counts').set(moderator.headers);

    expect(response.body.draftCount).toBe(2);
  });
});

describe('GET /moderation/drafts', () => {
  it('lists a draft with its source row and nearest town', async () => {
    await createTestPlaces(db, [{ name: 'Henderson', state: 'WV', ...TEST_POINT }]);
    const { id } = await createTestDraft();

    expect(await listDrafts()).toEqual({
      items: [
        {
          id,
          ...DRAFT_ROW,
          category: null,
          locality: 'Henderson, WV',
          fileName: 'cases.csv',
          rowNumber: 2,
        },
      ],
      nextCursor: null,
    });
  });

  it('continues after the cursor when drafts of the first page are gone', async () => {
    await importTitles(range(1, 33).map((number) => `Mill ${number}`));
    const firstPage = await listDrafts();
    await discardDraft(firstPage.items.at(-1).id);

    const secondPage = await listDrafts({ cursor: firstPage.nextCursor });

    expect(secondPage).toMatchObject({
      items: [{ title: 'Mill 31' }, { title: 'Mill 32' }],
      nextCursor: null,
    });
  });

  it.each([
    ['mil', ['Old Mill', 'Cañon Mill']],
    ['MILL canon', ['Cañon Mill']],
    [' ', ['Old Mill', 'Cañon Mill', 'Old Jail']],
    ["%'!", []],
  ])('finds the titles that match q=%j', async (q, expectedTitles) => {
    await importTitles(['Old Mill', 'Cañon Mill', 'Old Jail']);

    const { items } = await listDrafts({ q });

    expect(items.map(({ title }) => title)).toEqual(expectedTitles);
  });

  it('returns 403 to a user who is not a moderator', async () => {
    const user = await createTestUser(db);

    const response = await api.get('/moderation/drafts').set(user.headers);

    expect(response.status).toBe(403);
  });
});

describe('GET /moderation/drafts/:id', () => {
  it('returns the imported fields, with a long title uncut', async () => {
    const row = { ...COMPLETE_ROW, title: 'Mill'.repeat(30), credit: 'County list' };
    const draft = await createTestDraft(row);

    const response = await getDraft(draft.id);

    expect(response.body).toMatchObject({ ...row, accessType: null, duplicates: [] });
  });

  it('lists a case at the same point as a possible duplicate', async () => {
    await createTestCase(db, { title: 'Creek Light' });
    const draft = await createTestDraft();

    const response = await getDraft(draft.id);

    expect(response.body.duplicates).toMatchObject([{ title: 'Creek Light', distanceM: 0 }]);
  });
});

describe('POST /moderation/drafts/:id/publish', () => {
  const draftOnlyFields = {
    category: 'ghost_lore',
    locality: 'Mill Creek, WV',
    coverScene: 'bridge',
  };

  it("creates a public case from the form, with the draft's other fields", async () => {
    const draft = await createTestDraft({ ...draftOnlyFields, credit: 'County list' });

    const { body } = await publishDraft(draft.id, {
      title: 'Creek Light',
      verification: 'documented',
    });

    const response = await api.get(`/cases/${body.id}`);
    expect(response.body).toMatchObject({
      ...draftOnlyFields,
      title: 'Creek Light',
      verification: 'documented',
      credit: 'County list',
      authorId: null,
    });
  });

  it('uses the nearest town when the form moves the point', async () => {
    await createTestPlaces(db, [{ name: 'Henderson', state: 'WV', ...TEST_POINT }]);
    const draft = await createTestDraft(draftOnlyFields);

    const response = await publishDraft(draft.id, offsetNorth(TEST_POINT, 500));

    expect(response.body.locality).toBe('Henderson, WV');
  });

  it("drops the draft's cover scene when the form changes the category", async () => {
    const draft = await createTestDraft(draftOnlyFields);

    await publishDraft(draft.id, { category: 'uap' });

    expect(await selectAllCases(db)).toMatchObject([{ coverScene: null }]);
  });

  it.each([
    ['validation_failed', { title: 'Mill'.repeat(30) }],
    ['access_point_too_far', { accessLat: offsetNorth(TEST_POINT, 3000).lat }],
  ])('keeps the draft after %s', async (expectedCode, overrides) => {
    const draft = await createTestDraft();

    const response = await publishDraft(draft.id, overrides);

    expect(response.body.code).toBe(expectedCode);
    expect(await selectAllDrafts(db)).toHaveLength(1);
  });
});

describe.each([
  ['discard_draft', discardDraft, 204],
  ['publish_draft', publishDraft, 201],
])('the decision %s', (type, decideDraft, expectedStatus) => {
  it('removes the draft, and a second import does not restore it', async () => {
    const draft = await createTestDraft({ title: 'Report 12' });
    await decideDraft(draft.id);

    await importTitles(['Report 12']);

    expect(await selectAllDrafts(db)).toEqual([]);
  });

  it('is recorded with its moderator', async () => {
    const draft = await createTestDraft();

    await decideDraft(draft.id);

    const actions = await db.selectFrom('moderationActions').selectAll().execute();
    expect(actions).toMatchObject([{ type, moderatorId: moderator.id, importedRowId: draft.id }]);
  });

  it('returns 409 to the second of two concurrent requests', async () => {
    const draft = await createTestDraft();

    const responses = await Promise.all([decideDraft(draft.id), decideDraft(draft.id)]);

    expect(responses.map(({ status }) => status).sort()).toEqual([expectedStatus, 409]);
  });
});

describe('an unknown draft id', () => {
  it.each([getDraft, discardDraft, publishDraft])(
    'returns draft_not_found from %o',
    async (sendRequest) => {
      const response = await sendRequest(randomUUID());

      expect(response.body).toMatchObject({ status: 404, code: 'draft_not_found' });
    },
  );
});
