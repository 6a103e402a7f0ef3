import { range } from 'es-toolkit';
import { beforeEach, describe, expect, it } from 'vitest';
import { seedCatalog } from '../../src/modules/catalog/catalog.service.js';
import { buildCaseForm, type TestUser } from '../support/community.js';
import {
  createTestCase,
  createTestCases,
  createTestUser,
  offsetNorth,
  TEST_POINT,
} from '../support/factories.js';
import { setUpTestServer } from '../support/setUp.js';

const { api, db } = await setUpTestServer();

let moderator: TestUser;

beforeEach(async () => {
  moderator = await createTestUser(db, { role: 'moderator' });
});

function decideCase(caseId: string, action: string, body: object = {}) {
  return api.post(`/moderation/cases/${caseId}/${action}`).set(moderator.headers).send(body);
}

function editCase(caseId: string, overrides: object) {
  return api
    .put(`/moderation/cases/${caseId}`)
    .set(moderator.headers)
    .send(buildCaseForm(overrides));
}

async function getAsModerator(path: string, cursor?: string) {
  return (await api.get(path).query({ cursor }).set(moderator.headers)).body;
}

async function reportCase(caseId: string, reason: string, reporter?: TestUser) {
  const { headers } = reporter ?? (await createTestUser(db));
  await api.post(`/cases/${caseId}/report`).set(headers).send({ reason }).expect(204);
}

async function listPins() {
  return (await api.get('/cases').query({ bbox: '-83,38,-82,39' })).body.pins;
}

describe('deciding a submission', () => {
  it('approve puts it on the map with the chosen label', async () => {
    const { id } = await createTestCase(db, { status: 'pending' });

    await decideCase(id, 'approve', { verification: 'documented' });

    expect(await listPins()).toMatchObject([{ id, verification: 'documented' }]);
  });

  it("approve unlocks the author's achievement", async () => {
    const author = await createTestUser(db);
    const { id } = await createTestCase(db, { status: 'pending', authorId: author.id });

    await decideCase(id, 'approve');

    const { body } = await api.get('/me/achievements').set(author.headers);
    expect(body.items).toContainEqual(
      expect.objectContaining({ code: 'on_the_map', unlockedAt: expect.any(String) }),
    );
  });

  it('approve returns 409 when the author edited the case during the review', async () => {
    const author = await createTestUser(db);
    const { id } = await createTestCase(db, { status: 'pending', authorId: author.id });
    const { revision } = await getAsModerator(`/moderation/cases/${id}`);
    await api
      .put(`/cases/${id}`)
      .set(author.headers)
      .send(buildCaseForm({ title: 'Unreviewed' }));

    const response = await decideCase(id, 'approve', { revision });

    expect(response.body).toMatchObject({ status: 409, code: 'case_changed' });
  });

  it('reject requires a reason', async () => {
    const { id } = await createTestCase(db, { status: 'pending' });

    const response = await decideCase(id, 'reject', { reason: '  ' });

    expect(response.body.fieldErrors).toMatchObject([{ field: 'reason' }]);
  });

  it('reject stores the reason and is recorded', async () => {
    const { id } = await createTestCase(db, { status: 'pending' });

    const response = await decideCase(id, 'reject', { reason: 'Private land.' });

    expect(response.body).toMatchObject({ status: 'rejected', rejectReason: 'Private land.' });
    expect(await db.selectFrom('moderationActions').selectAll().execute()).toMatchObject([
      { type: 'reject_case', moderatorId: moderator.id, caseId: id, reason: 'Private land.' },
    ]);
  });

  it('the second of two simultaneous decisions gets 409', async () => {
    const { id } = await createTestCase(db, { status: 'pending' });

    const responses = await Promise.all([
      decideCase(id, 'approve'),
      decideCase(id, 'reject', { reason: 'Private land.' }),
    ]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });
});

describe('changing a published case', () => {
  it('an edit keeps the status, locality and access check', async () => {
    const { id } = await createTestCase(db);
    await decideCase(id, 'check-access');

    const response = await editCase(id, { title: 'Corrected' });

    expect(response.body).toMatchObject({
      title: 'Corrected',
      status: 'approved',
      locality: 'Point Pleasant, WV',
      accessCheckedAt: expect.any(String),
    });
  });

  it('moving the access point clears the access check', async () => {
    const { id } = await createTestCase(db, { accessCheckedAt: new Date() });

    const response = await editCase(id, { accessLat: 38.845 });

    expect(response.body.accessCheckedAt).toBeNull();
  });

  it('unpublish takes it off the map and out of the report queue', async () => {
    const { id } = await createTestCase(db);
    await reportCase(id, 'private_property');

    await decideCase(id, 'unpublish');

    expect(await listPins()).toEqual([]);
    expect((await getAsModerator('/moderation/reported-cases')).items).toEqual([]);
  });

  it('republish puts it back on the map', async () => {
    const { id } = await createTestCase(db, { status: 'unpublished' });

    await decideCase(id, 'republish');

    expect(await listPins()).toMatchObject([{ id }]);
  });

  it('closing a report does not exempt the case from seeding', async () => {
    const { id } = await createTestCase(db, { source: 'bundled' });
    await reportCase(id, 'other');
    const { reports } = await getAsModerator(`/moderation/cases/${id}`);

    await decideCase(id, 'close-reports', { reportIds: [reports[0].id] }).expect(200);

    expect(await seedCatalog(db, [])).toMatchObject({ withdrawnCount: 1 });
  });

  it('closing a report succeeds after its reporter retried it', async () => {
    const { id } = await createTestCase(db);
    const reporter = await createTestUser(db);
    await reportCase(id, 'other', reporter);
    const { reports } = await getAsModerator(`/moderation/cases/${id}`);
    await reportCase(id, 'other', reporter);

    const response = await decideCase(id, 'close-reports', { reportIds: [reports[0].id] });

    expect(response.status).toBe(200);
  });

  it('closing reports leaves open one made during the review', async () => {
    const { id } = await createTestCase(db);
    await reportCase(id, 'other');
    const { reports } = await getAsModerator(`/moderation/cases/${id}`);
    await reportCase(id, 'unsafe');

    await decideCase(id, 'close-reports', { reportIds: [reports[0].id] });

    const review = await getAsModerator(`/moderation/cases/${id}`);
    expect(review.reports).toMatchObject([{ reason: 'unsafe' }]);
  });
});

describe('queues', () => {
  it('count their items', async () => {
    await createTestCases(db, [{ status: 'pending' }, { status: 'pending' }]);
    const { id } = await createTestCase(db);
    await reportCase(id, 'other');
    await reportCase(id, 'unsafe');

    expect(await getAsModerator('/moderation/counts')).toMatchObject({
      submissionCount: 2,
      reportedCaseCount: 1,
      reportedCommentCount: 0,
    });
  });

  it('page submissions oldest first', async () => {
    await createTestCases(
      db,
      range(31).map((index) => ({
        status: 'pending',
        title: `Case ${index}`,
        createdAt: new Date(index),
      })),
    );

    const firstPage = await getAsModerator('/moderation/cases');
    const secondPage = await getAsModerator('/moderation/cases', firstPage.nextCursor);

    expect(firstPage.items[0].title).toBe('Case 0');
    expect(secondPage.items).toMatchObject([{ title: 'Case 30' }]);
  });

  it.each(['private_property', 'unsafe'])('page a late %s report first', async (reason) => {
    const cases = await createTestCases(
      db,
      range(31).map((index) => ({ title: `Case ${index}` })),
    );
    for (const { id, title } of cases) await reportCase(id, title === 'Case 30' ? reason : 'other');

    const firstPage = await getAsModerator('/moderation/reported-cases');
    const secondPage = await getAsModerator('/moderation/reported-cases', firstPage.nextCursor);

    expect(firstPage.items[0]).toMatchObject({ title: 'Case 30', reasons: [reason] });
    expect(secondPage.items).toMatchObject([{ title: 'Case 29' }]);
  });

  it("count only a user's last report on a case", async () => {
    const { id } = await createTestCase(db);
    const reporter = await createTestUser(db);
    await reportCase(id, 'other', reporter);
    await reportCase(id, 'unsafe', reporter);

    const { items } = await getAsModerator('/moderation/reported-cases');

    expect(items).toMatchObject([{ reportCount: 1, reasons: ['unsafe'] }]);
  });
});

describe('GET /moderation/cases/:id', () => {
  it('lists cases on the same spot and similar titles nearby as possible duplicates', async () => {
    const { id } = await createTestCase(db, { status: 'pending' });
    await createTestCases(db, [
      { title: 'Old Gristmill', status: 'pending', ...offsetNorth(TEST_POINT, 100) },
      { title: 'Mill Creek Lantern', ...offsetNorth(TEST_POINT, 3000) },
      { title: 'Mothman Statue', ...offsetNorth(TEST_POINT, 3000) },
    ]);

    const { duplicates } = await getAsModerator(`/moderation/cases/${id}`);

    expect(duplicates).toMatchObject([{ title: 'Old Gristmill' }, { title: 'Mill Creek Lantern' }]);
  });

  it('marks text that the word filter flags', async () => {
    const { id } = await createTestCase(db, { status: 'pending', accessNote: 'The road is sh1t.' });

    expect((await getAsModerator(`/moderation/cases/${id}`)).isFlagged).toBe(true);
  });
});
