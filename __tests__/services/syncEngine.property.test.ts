import fc from 'fast-check';

import { createSyncAction, getServerCaseIds } from '../support/syncActions';
import { restartRuntime, startSignedInRuntime } from '../support/testRuntime';
import { server, setUpServer } from '../support/testServer';

const CASE_COUNT = 3;

setUpServer();

const stepArbitrary = fc.oneof(
  {
    weight: 5,
    arbitrary: fc.record({
      action: fc.constantFrom('save', 'unsave', 'found'),
      caseIndex: fc.nat(CASE_COUNT - 1),
    }),
  },
  {
    weight: 2,
    arbitrary: fc.record({
      fault: fc.constantFrom('lost_response', 'server_error', 'captive_portal'),
    }),
  },
  { weight: 2, arbitrary: fc.record({ network: fc.constantFrom('online', 'offline') }) },
  { weight: 1, arbitrary: fc.constant({ isRestart: true }) },
);

function getExpectedIds(cases, steps) {
  const getActions = (caseIndex) =>
    steps.filter((step) => step.caseIndex === caseIndex).map((step) => step.action);
  const selectIds = (predicate) =>
    cases
      .filter((_, index) => predicate(getActions(index)))
      .map(({ id }) => id)
      .sort();
  return {
    saved: selectIds((actions) => actions.findLast((action) => action !== 'found') === 'save'),
    found: selectIds((actions) => actions.includes('found')),
  };
}

/** Runs `steps` for a new user, then syncs once on a good connection. */
async function runSteps(cases, steps) {
  const { user, device, runtime } = await startSignedInRuntime();
  let { syncEngine } = runtime;
  const pendingTasks = [];
  const faultDisposers = [];

  for (const { action, caseIndex, fault, network, isRestart } of steps) {
    // Consecutive actions overlap each other's requests. Other steps wait for those to end.
    if (!action) await Promise.allSettled(pendingTasks);
    if (action)
      pendingTasks.push(syncEngine.enqueueAction(createSyncAction(action, cases[caseIndex].id)));
    if (fault) faultDisposers.push(device.failRequests('', fault, 1));
    if (network) device.setConditions({ network });
    if (isRestart) {
      ({ syncEngine } = restartRuntime(device));
      pendingTasks.push(syncEngine.synchronize());
    }
  }

  await Promise.allSettled(pendingTasks);
  faultDisposers.forEach((endFault) => endFault());
  device.setConditions({ network: 'online' });
  await syncEngine.synchronize();
  return user;
}

it('ends with exactly what the user last asked for on the server', async () => {
  const cases = await server.createCases(Array(CASE_COUNT).fill({}));

  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { minLength: 8, maxLength: 24 }), async (steps) => {
      const user = await runSteps(cases, steps);

      expect({
        saved: await getServerCaseIds(user, '/saves'),
        found: await getServerCaseIds(user, '/found'),
      }).toEqual(getExpectedIds(cases, steps));
    }),
    { seed: 1966, numRuns: 30 },
  );
});
