import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { createTestComment, type TestUser } from '../support/community.js';
import { createTestCase, createTestUser } from '../support/factories.js';
import { setUpTestServer } from '../support/setUp.js';

const { api, db } = await setUpTestServer();

async function postComment(user: TestUser, body: object, caseId?: string) {
  caseId ??= (await createTestCase(db)).id;
  return api.post(`/cases/${caseId}/comments`).set(user.headers).send(body);
}

async function listComments(caseId: string, viewer?: TestUser, cursor?: string) {
  const request = api.get(`/cases/${caseId}/comments`).query({ cursor });
  return (await request.set(viewer?.headers ?? {})).body;
}

describe('POST /cases/:id/comments', () => {
  it.each([
    ['markup and quotes', `<i>Eerie</i> & "cold", isn't it?`],
    ['1,000 emoji', '👻'.repeat(1000)],
  ])('returns %s as typed', async (_name, text) => {
    const response = await postComment(await createTestUser(db), { text });

    expect(response.body.text).toBe(text);
  });

  it.each([
    ['only spaces', ' \n '],
    ['1,001 characters', 'a'.repeat(1001)],
  ])('refuses %s', async (_name, text) => {
    const response = await postComment(await createTestUser(db), { text });

    expect(response.body.code).toBe('validation_failed');
  });

  it('makes one record of a retried comment', async () => {
    const author = await createTestUser(db);
    const { id, text, caseId } = await createTestComment(db, { authorId: author.id });

    const response = await postComment(author, { id, text }, caseId);

    expect(response.body.id).toBe(id);
    expect((await listComments(caseId)).totalCount).toBe(1);
  });

  it('answers a retry although the case was unpublished since', async () => {
    const author = await createTestUser(db);
    const { id: caseId } = await createTestCase(db, { status: 'unpublished' });
    const { id, text } = await createTestComment(db, { authorId: author.id, caseId });

    const response = await postComment(author, { id, text }, caseId);

    expect(response.body.id).toBe(id);
  });

  it('answers a retry of the last comment that the hourly limit allows', async () => {
    const author = await createTestUser(db);
    const responses = await Promise.all(range(30).map(() => postComment(author, { text: 'Boo' })));
    const { id, text, caseId } = responses[29].body;

    const response = await postComment(author, { id, text }, caseId);

    expect(response.status).toBe(201);
  });

  it("returns 409 for the id of another user's comment", async () => {
    const { id, text, caseId } = await createTestComment(db);

    const response = await postComment(await createTestUser(db), { id, text }, caseId);

    expect(response.body.code).toBe('id_conflict');
  });

  it('returns 404 for a case that is not approved', async () => {
    const { id } = await createTestCase(db, { status: 'unpublished' });

    const response = await postComment(await createTestUser(db), { text: 'Gone.' }, id);

    expect(response.status).toBe(404);
  });

  it('unlocks the first comment achievement', async () => {
    const author = await createTestUser(db);

    await postComment(author, { text: 'Worth it.' });

    const { body } = await api.get('/me/achievements').set(author.headers);
    expect(body.items).toContainEqual(
      expect.objectContaining({ code: 'first_word', unlockedAt: expect.any(String) }),
    );
  });
});

describe('GET /cases/:id/comments', () => {
  it('pages newest first', async () => {
    const { id: caseId } = await createTestCase(db);
    const { id: authorId } = await createTestUser(db);
    for (const index of range(31)) {
      await createTestComment(db, {
        caseId,
        authorId,
        text: `#${index}`,
        createdAt: new Date(index),
      });
    }

    const firstPage = await listComments(caseId);
    const secondPage = await listComments(caseId, undefined, firstPage.nextCursor);

    expect(firstPage.items[0].text).toBe('#30');
    expect(secondPage).toMatchObject({ items: [{ text: '#0' }], nextCursor: null, totalCount: 31 });
  });

  it('shows a hidden comment to its author only', async () => {
    const author = await createTestUser(db);
    const { caseId } = await createTestComment(db, { authorId: author.id, hidden: true });

    expect((await listComments(caseId, author)).items).toMatchObject([{ hidden: true }]);
    expect((await listComments(caseId, await createTestUser(db))).items).toEqual([]);
  });
});

describe('DELETE /comments/:id', () => {
  it('answers a retry with 204', async () => {
    const author = await createTestUser(db);
    const { id } = await createTestComment(db, { authorId: author.id });
    await api.delete(`/comments/${id}`).set(author.headers);

    const response = await api.delete(`/comments/${id}`).set(author.headers);

    expect(response.status).toBe(204);
  });
});

describe('blocks', () => {
  async function blockCommentAuthor() {
    const blocker = await createTestUser(db);
    const { caseId, authorId } = await createTestComment(db);
    await api.post('/blocks').set(blocker.headers).send({ userId: authorId }).expect(204);
    return { blocker, caseId, authorId };
  }

  it("hide the blocked user's comments from the blocker only", async () => {
    const { blocker, caseId } = await blockCommentAuthor();

    expect((await listComments(caseId, blocker)).totalCount).toBe(0);
    expect((await listComments(caseId, await createTestUser(db))).totalCount).toBe(1);
  });

  it('are listed by display name, without the email', async () => {
    const { blocker, authorId } = await blockCommentAuthor();

    const response = await api.get('/blocks').set(blocker.headers);

    expect(response.body.items).toEqual([
      { id: authorId, displayName: 'Test Explorer', blockedAt: expect.any(String) },
    ]);
  });

  it('end on DELETE', async () => {
    const { blocker, caseId, authorId } = await blockCommentAuthor();

    await api.delete(`/blocks/${authorId}`).set(blocker.headers);

    expect((await listComments(caseId, blocker)).totalCount).toBe(1);
  });
});
