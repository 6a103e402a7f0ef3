import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { findComment } from '../../src/modules/comments/comments.repository.js';
import { createTestComment, type TestUser } from '../support/community.js';
import { createTestCase, createTestUser } from '../support/factories.js';
import { setUpTestServer } from '../support/setUp.js';

const { api, db } = await setUpTestServer();

function createUsers(count: number) {
  return Promise.all(range(count).map(() => createTestUser(db)));
}

function reportComment(commentId: string, reporters: TestUser[]) {
  return Promise.all(
    reporters.map(({ headers }) =>
      api.post(`/comments/${commentId}/report`).set(headers).send({ reason: 'Spam' }).expect(204),
    ),
  );
}

async function decideComment(commentId: string, decision: 'hide' | 'keep') {
  const moderator = await createTestUser(db, { role: 'moderator' });
  return api.post(`/moderation/comments/${commentId}/${decision}`).set(moderator.headers);
}

async function listQueue() {
  const moderator = await createTestUser(db, { role: 'moderator' });
  return (await api.get('/moderation/comments').set(moderator.headers)).body.items;
}

describe('comment reports', () => {
  it.each([
    [2, false],
    [3, true],
  ])('by %i users queue the comment with hidden %s', async (reportCount, hidden) => {
    const { id } = await createTestComment(db);

    await reportComment(id, await createUsers(reportCount));

    expect(await listQueue()).toMatchObject([{ id, hidden, reportCount, reasons: ['Spam'] }]);
  });

  it('count once for a user who reports three times', async () => {
    const { id } = await createTestComment(db);
    const reporter = await createTestUser(db);

    await reportComment(id, [reporter, reporter, reporter]);

    expect(await findComment(db, id)).toMatchObject({ hidden: false, reportCount: 1 });
  });

  it('by the same users cannot hide a kept comment again', async () => {
    const { id } = await createTestComment(db);
    const reporters = await createUsers(3);
    await reportComment(id, reporters);
    await decideComment(id, 'keep');

    await reportComment(id, reporters);

    expect(await findComment(db, id)).toMatchObject({ hidden: false, reportCount: 0 });
    expect(await listQueue()).toEqual([]);
  });

  it('by a new user queue a kept comment again', async () => {
    const { id } = await createTestComment(db);
    await decideComment(id, 'keep');

    await reportComment(id, await createUsers(1));

    expect(await listQueue()).toMatchObject([{ id }]);
  });

  it("do not undo a moderator's Hide", async () => {
    const { id } = await createTestComment(db);
    await decideComment(id, 'hide');

    await reportComment(id, await createUsers(1));

    expect(await findComment(db, id)).toMatchObject({ hidden: true, queuedAt: null });
  });
});

describe('the comment queue', () => {
  it('holds a comment that the word filter flags, still visible', async () => {
    const author = await createTestUser(db);
    const { id } = await createTestCase(db);

    await api.post(`/cases/${id}/comments`).set(author.headers).send({ text: 'Total sh1t.' });

    expect(await listQueue()).toMatchObject([{ isFlagged: true, hidden: false, reportCount: 0 }]);
  });

  it('answers the second of two simultaneous decisions with 409', async () => {
    const { id } = await createTestComment(db, { queuedAt: new Date() });

    const responses = await Promise.all([decideComment(id, 'hide'), decideComment(id, 'keep')]);

    expect(responses.map(({ status }) => status).sort()).toEqual([204, 409]);
  });
});
