import { screen } from '@testing-library/react-native';

import {
  getOpenedUrls,
  pressButton,
  renderApp,
  restartApp,
  returnToForeground,
  server,
  setUpApp,
} from '../support';
import {
  chooseStopAction,
  createStopTitles,
  createTrip,
  dropStop,
  getOpenedLabels,
  getStopTitles,
  openTrip,
  renderTrip,
} from '../support/testTrips';

const STOP_TITLES = ['Asylum', 'Bridge', 'Cave'];

setUpApp();

it("opens the maps app at the first stop's access point on Start", async () => {
  const user = await server.createUser();
  const stop = await server.createCase({ accessLat: 38.85, accessLng: -82.14 });
  await createTrip(user, { stopIds: [stop.id] });
  await renderApp({ user });
  await openTrip();

  await pressButton('Start');

  expect(getOpenedUrls()).toEqual([expect.stringContaining('38.850000,-82.140000')]);
});

it('advances through the stops on Next stop', async () => {
  await renderTrip(STOP_TITLES);
  await pressButton('Start');

  await pressButton('Next stop');

  expect(getOpenedLabels()).toEqual(['Asylum', 'Bridge']);
  expect(await screen.findByText('1 of 3 stops visited')).toBeOnTheScreen();
});

it('leads to the destination after the last stop', async () => {
  const user = await server.createUser();
  const stop = await server.createCase({ title: 'Asylum' });
  await createTrip(user, {
    stopIds: [stop.id],
    destination: { name: 'Athens, OH', lat: 39.33, lng: -82.1 },
  });
  await renderApp({ user });
  await openTrip();
  await pressButton('Start');

  await pressButton('Next stop');

  expect(getOpenedLabels()).toEqual(['Asylum', 'Athens, OH']);
});

it('shows a summary on Finish', async () => {
  await renderTrip(['Asylum']);
  await pressButton('Start');

  await pressButton('Finish');

  expect(await screen.findByText('Trip complete')).toBeOnTheScreen();
});

it('keeps a visited stop visited when the stops are reordered', async () => {
  await renderTrip(STOP_TITLES);
  await pressButton('Start');
  await pressButton('Next stop');
  await dropStop(0, 1);

  await pressButton('Next stop');

  expect(getOpenedLabels()).toEqual(['Asylum', 'Bridge', 'Cave']);
});

it('marks an unpublished stop as no longer listed and skips it', async () => {
  await renderTrip(STOP_TITLES);
  await pressButton('Start');
  await server.runSql("UPDATE cases SET status = 'unpublished' WHERE title = 'Bridge'");
  await returnToForeground();
  await screen.findByText('No longer listed');

  await pressButton('Next stop');

  expect(getOpenedLabels()).toEqual(['Asylum', 'Cave']);
});

it.each(['offline', 'hanging'] as const)(
  'continues a started trip after a restart with the network %s',
  async (network) => {
    const { device } = await renderTrip(STOP_TITLES);
    await pressButton('Start');
    device.setConditions({ network });
    await restartApp(device);
    await openTrip();

    await pressButton('Next stop');

    expect(getOpenedLabels().at(-1)).toBe('Bridge');
  },
);

it('opens the story of a stop that was never viewed, after an offline restart', async () => {
  const { device, stops } = await renderTrip(['Asylum']);
  device.setConditions({ network: 'offline' });
  await restartApp(device);
  await openTrip();

  await chooseStopAction('Asylum', 'Open case');

  expect(await screen.findByText(stops[0].story)).toBeOnTheScreen();
});

describe('after Premium lapses', () => {
  async function renderLapsedTrip() {
    const { device } = await renderTrip(createStopTitles(12), { isPremium: true });
    await server.runSql("UPDATE users SET premium_expires_at = now() - interval '1 day'");
    await restartApp(device);
    await openTrip();
    await screen.findByRole('button', { name: 'Auto-route, needs Premium' });
  }

  it('opens and starts a 12-stop trip', async () => {
    await renderLapsedTrip();

    await pressButton('Start');

    expect(getStopTitles()).toHaveLength(12);
    expect(getOpenedLabels()).toEqual(['Case 1']);
  });

  it('asks before removing a stop that could not be added back', async () => {
    await renderLapsedTrip();

    await chooseStopAction('Case 12', 'Remove from trip');

    expect(await screen.findByText(/need Premium to add Case 12 back/)).toBeOnTheScreen();
  });
});
