import { screen, waitFor } from '@testing-library/react-native';

import {
  advanceTimers,
  findMap,
  openTab,
  pressButton,
  renderApp,
  restartApp,
  ROSWELL,
  server,
  setUpApp,
} from '../support';

setUpApp();

it("draws the server's cases on the map", async () => {
  await server.createCase({ title: 'Mothman Statue' });

  await renderApp();

  const map = await findMap();
  await waitFor(() => expect(map.getPinTitles()).toEqual(['Mothman Statue']));
});

it('lists the cases in view without a Mapbox token', async () => {
  await server.createCase({ title: 'Mothman Statue' });
  await renderApp({ mapboxToken: '' });
  await findMap();

  await pressButton('List cases in view');

  expect(await screen.findByText('Mothman Statue')).toBeOnTheScreen();
});

it('keeps the user signed in after an offline restart', async () => {
  const device = await renderApp({ user: await server.createUser({ displayName: 'Night Owl' }) });
  device.setConditions({ network: 'offline' });

  await restartApp(device);

  await openTab('Profile');
  expect(await screen.findByText('Night Owl')).toBeOnTheScreen();
});

it('offers Retry when the first request hangs', async () => {
  const device = await renderApp({ network: 'hanging' });
  await findMap();
  await waitFor(() => expect(device.requests).toContainEqual(expect.stringContaining('/cases?')));

  await advanceTimers(12_000);

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

it('labels the last known position as such when no fix arrives within 15 s', async () => {
  const lastKnownPosition = { ...ROSWELL, accuracyM: 10, timestampMs: 0 };
  await renderApp({ hasPositionFix: false, lastKnownPosition });
  await openTab('Nearby');
  await screen.findByText('All quiet here');

  await advanceTimers(15_000);

  expect(await screen.findByText('your last known location')).toBeOnTheScreen();
});
