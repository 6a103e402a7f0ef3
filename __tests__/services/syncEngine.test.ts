import { requestSignInCode, verifySignInCode } from '@/services/api/account';
import { getRetryDelayMs } from '@/services/sync/syncEngine';

import { createSyncAction, getServerCaseIds } from '../support/syncActions';
import { restartRuntime, startSession, startSignedInRuntime } from '../support/testRuntime';
import { offsetNorth, server, setUpServer, TEST_POINT } from '../support/testServer';
import { advanceTimers, trackTimers } from '../support/testTimers';

setUpServer();
trackTimers();

const getQueue = (runtime) => runtime.stores.library.getState().queue;

it('dates a Found by its tap, and accepts it when synced 200 miles away', async () => {
  const { id } = await server.createCase();
  const { device, runtime } = await startSignedInRuntime();
  device.setConditions({ network: 'offline' });
  await runtime.syncEngine.enqueueAction(createSyncAction('found', id, '2024-06-01T15:00:00.000Z'));
  device.setConditions({ network: 'online', position: offsetNorth(TEST_POINT, 322_000) });

  await restartRuntime(device).syncEngine.synchronize();

  expect(await server.runSql('SELECT found_at FROM found_marks')).toEqual([
    { foundAt: '2024-06-01T15:00:00.000Z' },
  ]);
});

it.each([
  ['save', '/saves'],
  ['found', '/found'],
])('creates one record when the reply to a %s is lost', async (type, path) => {
  const { id } = await server.createCase();
  const { user, device, runtime } = await startSignedInRuntime();
  device.failRequests(`POST ${path}`, 'lost_response', 1);
  await runtime.syncEngine.enqueueAction(createSyncAction(type, id));

  await runtime.syncEngine.synchronize();

  expect(await getServerCaseIds(user, path)).toEqual([id]);
  expect(getQueue(runtime)).toEqual([]);
});

it.each(['server_error', 'captive_portal'])('keeps the action after a %s reply', async (fault) => {
  const { id } = await server.createCase();
  const { device, runtime } = await startSignedInRuntime();
  device.failRequests('POST /saves', fault);

  await runtime.syncEngine.enqueueAction(createSyncAction('save', id));

  expect(getQueue(runtime)).toMatchObject([{ type: 'save', caseId: id }]);
});

it('sends a failed action again after the retry delay', async () => {
  const { id } = await server.createCase();
  const { device, runtime } = await startSignedInRuntime();
  device.failRequests('POST /saves', 'server_error');
  await runtime.syncEngine.enqueueAction(createSyncAction('save', id));

  await advanceTimers(2_000);

  expect(device.requests).toEqual(['POST /saves', 'POST /saves']);
});

it.each([
  [1, 2_000],
  [2, 4_000],
  [5, 32_000],
  [50, 300_000],
])('waits after failure %i for %i ms', (failureCount, expectedDelayMs) => {
  expect(getRetryDelayMs(failureCount)).toBe(expectedDelayMs);
});

it('removes an action that the server rejects, and shows the reason', async () => {
  const farCase = await server.createCase({ title: 'Mothman', ...offsetNorth(TEST_POINT, 5_000) });
  const { runtime } = await startSignedInRuntime();
  runtime.caseCache.putCase(farCase);

  await runtime.syncEngine.enqueueAction(createSyncAction('found', farCase.id));

  expect(getQueue(runtime)).toEqual([]);
  expect(runtime.stores.toast.getState().toast).toEqual({
    message: 'Mothman didn’t sync. Get closer to mark this Found.',
  });
});

it('sends the queue although its case record is damaged', async () => {
  const { id } = await server.createCase();
  const { user, device, runtime } = await startSignedInRuntime();
  device.failRequests('POST /saves', 'server_error', 1);
  await runtime.syncEngine.enqueueAction(createSyncAction('save', id));
  device.dependencies.storage.set(`cases/${id}`, '{"version":1,"val');

  await restartRuntime(device).syncEngine.synchronize();

  expect(await getServerCaseIds(user, '/saves')).toEqual([id]);
});

describe('when the token expires with three actions queued', () => {
  async function expireTokenWithQueue() {
    const cases = await server.createCases([{}, {}, {}]);
    const { user, runtime } = await startSignedInRuntime();
    await server.runSql('DELETE FROM sessions');
    for (const { id } of cases)
      await runtime.syncEngine.enqueueAction(createSyncAction('save', id));
    return { user, runtime };
  }

  it('sends them after the same user signs in again', async () => {
    const { user, runtime } = await expireTokenWithQueue();
    await requestSignInCode(runtime.api, user.email);
    const code = await server.getEmailedCode(user.email);
    runtime.sessionManager.startSession(await verifySignInCode(runtime.api, user.email, code));

    await runtime.syncEngine.synchronize();

    expect(await server.runSql('SELECT * FROM saved_cases')).toHaveLength(3);
  });

  it('never sends them as another user', async () => {
    const { runtime } = await expireTokenWithQueue();
    startSession(runtime, await server.createUser());

    await runtime.syncEngine.synchronize();

    expect(await server.runSql('SELECT * FROM saved_cases')).toEqual([]);
  });
});

describe('when the session record is damaged', () => {
  async function damageSessionWithQueue() {
    const { id } = await server.createCase();
    const { user, device, runtime } = await startSignedInRuntime();
    device.failRequests('POST /saves', 'server_error', 1);
    await runtime.syncEngine.enqueueAction(createSyncAction('save', id));
    device.dependencies.storage.set('user/session', '{');
    return { user, runtime: restartRuntime(device) };
  }

  it('sends the queue after its owner signs in again', async () => {
    const { user, runtime } = await damageSessionWithQueue();
    startSession(runtime, user);

    await runtime.syncEngine.synchronize();

    expect(await server.runSql('SELECT user_id FROM saved_cases')).toEqual([{ userId: user.id }]);
  });

  it('never sends the queue as another user', async () => {
    const { runtime } = await damageSessionWithQueue();
    startSession(runtime, await server.createUser());

    await runtime.syncEngine.synchronize();

    expect(await server.runSql('SELECT * FROM saved_cases')).toEqual([]);
  });
});
