import { screen, waitFor } from '@testing-library/react-native';

import {
  enterText,
  openTab,
  pressButton,
  renderApp,
  server,
  setUpApp,
  signIn,
  signOut,
} from '../support';
import {
  createStops,
  createTrip,
  getServerTrips,
  renderTrip,
  TRIP_NAME,
} from '../support/testTrips';

setUpApp();

async function openNewTripForm() {
  const user = await server.createUser({ isPremium: true });
  const device = await renderApp({ user });
  await openTab('Trips');
  await pressButton('New Trip');
  return { user, device };
}

it("shows a trip's stop count and estimated totals on its card", async () => {
  const user = await server.createUser();
  const stops = await createStops(['Asylum', 'Bridge']);
  await createTrip(user, { stopIds: stops.map((stop) => stop.id) });
  await renderApp({ user });

  await openTab('Trips');

  expect(await screen.findByText('2 stops · about 8.1 mi · 16 min')).toBeOnTheScreen();
});

it('opens a new trip under its trimmed name', async () => {
  await openNewTripForm();
  await enterText('Trip name', '  Ghosts & <Lights> ');

  await pressButton('Create trip');
  await pressButton('Keep exploring');

  expect(await screen.findByRole('heading', { name: 'Ghosts & <Lights>' })).toBeOnTheScreen();
});

it.each([
  ['   ', 'This can’t be empty.'],
  ['x'.repeat(61), 'Use at most 60 characters.'],
])('refuses the name "%s"', async (name, expectedMessage) => {
  await openNewTripForm();
  await enterText('Trip name', name);

  await pressButton('Create trip');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

it('creates one trip when the reply is lost and the user retries', async () => {
  const { user, device } = await openNewTripForm();
  device.failRequests('POST /trips', 'lost_response', 1);
  await pressButton('Create trip');

  await pressButton('Retry');
  await pressButton('Keep exploring');

  expect(await screen.findByRole('button', { name: 'Add stop' })).toBeOnTheScreen();
  expect(await getServerTrips(user)).toHaveLength(1);
});

it('opens the New Trip form after sign-in', async () => {
  const user = await server.createUser();
  await renderApp();
  await openTab('Trips');
  await pressButton('New Trip');

  await signIn(user.email);

  expect(await screen.findByLabelText('Trip name')).toBeOnTheScreen();
});

it('renames a trip', async () => {
  const { user } = await renderTrip([]);
  await pressButton('More');
  await pressButton('Rename');
  await enterText('Trip name', 'River Legends');

  await pressButton('Save name');

  expect(await screen.findByRole('heading', { name: 'River Legends' })).toBeOnTheScreen();
  await waitFor(async () => expect((await getServerTrips(user))[0].name).toBe('River Legends'));
});

it('returns to the empty list after the open trip is deleted', async () => {
  const { user } = await renderTrip([]);
  await pressButton('More');
  await pressButton('Delete trip');

  await pressButton('Delete for good');

  expect(await screen.findByText('No trips yet')).toBeOnTheScreen();
  expect(await getServerTrips(user)).toEqual([]);
});

it('closes a trip that was deleted on another phone', async () => {
  const { user, trip } = await renderTrip([]);
  await pressButton('Add stop');
  await server.createClient(user).DELETE('/trips/{id}', { params: { path: { id: trip.id } } });

  await pressButton('Done');

  expect(await screen.findByText('This trip has been deleted.')).toBeOnTheScreen();
  expect(await screen.findByText('No trips yet')).toBeOnTheScreen();
});

it('counts trips on Profile', async () => {
  const user = await server.createUser();
  await createTrip(user);
  await renderApp({ user });

  await openTab('Profile');

  expect(await screen.findByText(/· 1 trip$/)).toBeOnTheScreen();
});

it('removes trips, their stops and their progress from the phone at sign-out', async () => {
  const { device, trip } = await renderTrip(['Asylum']);
  await pressButton('Start');
  await pressButton('Back');

  await signOut();

  expect(device.getStoredText()).not.toMatch(new RegExp(`${trip.id}|${TRIP_NAME}|Asylum`));
});
