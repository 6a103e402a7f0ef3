import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { advanceTimers, findMap, renderApp, restartApp, server, setUpApp } from '../support';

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

  await userEvent.press(screen.getByRole('button', { name: 'List cases in view' }));

  expect(await screen.findByText('Mothman Statue')).toBeOnTheScreen();
});

it('keeps the user signed in after an offline restart', async () => {
  const device = await renderApp({ user: await server.createUser({ displayName: 'Night Owl' }) });
  device.setConditions({ network: 'offline' });

  await restartApp(device);

  await userEvent.press(screen.getByText('Profile'));
  expect(await screen.findByText('Night Owl')).toBeOnTheScreen();
});

it('offers Retry when the first request hangs', async () => {
  const device = await renderApp({ network: 'hanging' });
  await findMap();
  await waitFor(() => expect(device.requests).toContainEqual(expect.stringContaining('/cases?')));

  await advanceTimers(12_000);

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});
