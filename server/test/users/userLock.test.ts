import { describe, expect, it } from 'vitest';
import { runWithUserLock } from '../../src/modules/users/userLock.js';
import { deleteUser, findUserForUpdate } from '../../src/modules/users/users.repository.js';
import { createTestComment } from '../support/community.js';
import { createTestCase, createTestUser } from '../support/factories.js';
import { waitForBlockedBackend } from '../support/locks.js';
import { setUpTestServer } from '../support/setUp.js';

const { api, db } = await setUpTestServer();

const ID = '00000000-0000-4000-8000-000000000007';

/** Sends `request`, and deletes the user once it has authenticated and waits for a lock. */
async function deleteUserDuring(userId, request) {
  let pendingResponse;
  await runWithUserLock(db, userId, async (transaction) => {
    pendingResponse = Promise.resolve(request);
    await waitForBlockedBackend(db);
    await deleteUser(transaction, userId);
  });
  return pendingResponse;
}

describe('runWithUserLock', () => {
  it('completes both sides of a deadlock', async () => {
    const [first, second] = [await createTestUser(db), await createTestUser(db)];
    const lockedIds = new Set();
    function lockBoth(userId, otherUserId) {
      return runWithUserLock(db, userId, async (transaction) => {
        lockedIds.add(userId);
        await expect.poll(() => lockedIds.size, { timeout: 30_000 }).toBe(2);
        return findUserForUpdate(transaction, otherUserId);
      });
    }

    const results = await Promise.all([
      lockBoth(first.id, second.id),
      lockBoth(second.id, first.id),
    ]);

    expect(results).toMatchObject([{ id: second.id }, { id: first.id }]);
  });
});

it.each([
  ['/premium/receipts', { receipt: 'fake:store-1:2099-01-01T00:00:00Z', intent: 'claim' }],
  ['/saves', { caseId: ID }],
  [`/moderation/cases/${ID}/unpublish`, {}],
  [`/moderation/comments/${ID}/hide`, {}],
  [`/moderation/users/${ID}/suspend`, {}],
])('returns 401 when the caller is deleted during POST %s', async (path, body) => {
  await createTestUser(db, { id: ID });
  await createTestCase(db, { id: ID });
  await createTestComment(db, { id: ID });
  const caller = await createTestUser(db, { role: 'moderator' });

  const response = await deleteUserDuring(caller.id, api.post(path).set(caller.headers).send(body));

  expect(response.status).toBe(401);
});
