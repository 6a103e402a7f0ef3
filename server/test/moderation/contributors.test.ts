import { describe, expect, it } from 'vitest';
import { buildCaseForm, createTestComment, uploadTestPhoto } from '../support/community.js';
import { createTestCase, createTestUser } from '../support/factories.js';
import { setUpTestServer } from '../support/setUp.js';
import { findTablesContaining } from '../support/tables.js';

const { api, db } = await setUpTestServer();

const CASE_ID = '00000000-0000-4000-8000-000000000007';

async function moderateUser(userId: string, action: 'suspend' | 'reinstate') {
  const moderator = await createTestUser(db, { role: 'moderator' });
  return api.post(`/moderation/users/${userId}/${action}`).set(moderator.headers);
}

describe('suspension', () => {
  it.each([
    ['/cases', buildCaseForm()],
    [`/cases/${CASE_ID}/comments`, { text: 'Boo' }],
    [`/cases/${CASE_ID}/report`, { reason: 'other' }],
  ])('refuses POST %s', async (path, body) => {
    await createTestCase(db, { id: CASE_ID });
    const user = await createTestUser(db);
    await moderateUser(user.id, 'suspend');

    const response = await api.post(path).set(user.headers).send(body);

    expect(response.body).toMatchObject({ status: 403, code: 'account_suspended' });
  });

  it('refuses a new display name', async () => {
    const user = await createTestUser(db, { suspendedAt: new Date() });

    const response = await api.patch('/me').set(user.headers).send({ displayName: 'Buy now' });

    expect(response.body).toMatchObject({ status: 403, code: 'account_suspended' });
  });

  it('ends on reinstate', async () => {
    const user = await createTestUser(db, { suspendedAt: new Date() });
    await moderateUser(user.id, 'reinstate');

    const response = await api.post('/cases').set(user.headers).send(buildCaseForm());

    expect(response.status).toBe(201);
  });

  it('does not apply to a moderator', async () => {
    const { id } = await createTestUser(db, { role: 'moderator' });

    const response = await moderateUser(id, 'suspend');

    expect(response.body.code).toBe('moderator_not_suspendable');
  });
});

describe('DELETE /me', () => {
  it('leaves the id in no comment, report, block, photo, case or moderation record', async () => {
    const user = await createTestUser(db, { role: 'moderator' });
    const { id, caseId, authorId } = await createTestComment(db);
    const photo = await uploadTestPhoto(api, user);
    const bodiesByPath = {
      '/cases': buildCaseForm({ id: CASE_ID, photoIds: [photo.id] }),
      [`/moderation/cases/${CASE_ID}/approve`]: {},
      [`/cases/${caseId}/comments`]: { text: 'Boo' },
      [`/cases/${caseId}/report`]: { reason: 'other' },
      [`/comments/${id}/report`]: {},
      '/blocks': { userId: authorId },
    };
    for (const [path, body] of Object.entries(bodiesByPath)) {
      expect((await api.post(path).set(user.headers).send(body)).ok).toBe(true);
    }

    await api.delete('/me').set(user.headers);

    expect(await findTablesContaining(db, user.id)).toEqual([]);
  });
});
