import { screen, waitFor } from '@testing-library/react-native';

import { openTab, pressButton, restartApp, server, setUpApp } from '../support';
import { RECORDS, writeRecords } from '../support/storageFormat1';
import { createTestDevice } from '../support/testDevice';
import { createTestRuntime, startSession } from '../support/testRuntime';

setUpApp();

function createDevice(overrides?: Record<string, unknown>) {
  const device = createTestDevice({ network: 'offline', permission: 'precise' });
  device.dependencies.tokenStore.setToken('token-1');
  writeRecords(device.dependencies.storage, overrides);
  return device;
}

describe('stored format 1', () => {
  it.each([
    ['preferences', 'preferences'],
    ['user/session', 'session'],
    ['user/library', 'library'],
    ['user/trip-progress', 'tripProgress'],
    ['user/drafts', 'drafts'],
    ['downloads', 'downloads'],
  ] as const)('opens %s whole', (key, storeName) => {
    const { stores } = createTestRuntime(createDevice());

    expect(stores[storeName].getState()).toEqual(RECORDS[key]);
  });

  it('opens a full case and a summary whole', () => {
    const { caseCache } = createTestRuntime(createDevice());

    expect(caseCache.getUserCases()).toEqual([RECORDS['cases/case-1'], RECORDS['cases/case-2']]);
  });

  it('opens a trip whole, with its stops', () => {
    const { stores } = createTestRuntime(createDevice());

    expect(stores.trips.getState().confirmedTrips).toEqual([
      { ...RECORDS['user/trips/trip-1'], stops: [RECORDS['cases/case-1']] },
    ]);
  });

  it("opens a download's content whole", () => {
    const { downloadStorage } = createTestRuntime(createDevice());

    expect(downloadStorage.getIndex('download-1')).toEqual(RECORDS['download-indexes/download-1']);
    expect(downloadStorage.getCaseIds('download-1')).toEqual(['case-1']);
  });

  it('names the owner whose queue another user must not inherit', async () => {
    const runtime = createTestRuntime(createDevice());

    startSession(runtime, await server.createUser());

    expect(runtime.stores.library.getState().queue).toEqual([]);
  });

  it('fills Submit Case with the draft', async () => {
    await restartApp(createDevice());

    await pressButton('Submit a case');

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('The Grassman');
  });

  it('shows the achievements on Profile', async () => {
    await restartApp(createDevice());

    await openTab('Profile');

    expect(await screen.findByText('First Found')).toBeOnTheScreen();
  });

  it('sends the pending claim', async () => {
    const device = createDevice();
    device.setConditions({ subscriptionExpiresAt: RECORDS['user/session'].user.premiumExpiresAt });

    await restartApp(device);

    await waitFor(() => expect(device.requests).toContain('POST /premium/receipts'));
  });
});

describe('a record of the wrong shape', () => {
  it.each([
    ['user/session', { user: 7 }],
    ['user/library', { confirmed: null, queue: null }],
    ['user/achievements', {}],
    ['user/trips/trip-1', {}],
    ['user/trip-progress', { 'trip-1': 7 }],
    ['user/drafts', { caseForms: null, pickerRoute: 7 }],
    ['cases/case-1', 7],
    ['downloads', { downloads: [null] }],
    ['download-indexes/download-1', {}],
  ])('at %s leaves every tab usable', async (key, value) => {
    await restartApp(createDevice({ [key]: value }));

    for (const name of ['Nearby', 'Trips', 'Saved', 'Profile']) await openTab(name);

    expect(await screen.findByRole('button', { name: 'Settings' })).toBeOnTheScreen();
  });

  it('in the confirmed library leaves the queue whole', () => {
    const { queue } = RECORDS['user/library'];

    const { stores } = createTestRuntime(createDevice({ 'user/library': { confirmed: 7, queue } }));

    expect(stores.library.getState().queue).toEqual(queue);
  });
});
