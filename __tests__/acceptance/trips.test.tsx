import { fireEvent, screen } from '@testing-library/react-native';

import { openTab, pressButton, pressRadio, renderApp, server, setUpApp, signIn } from '../support';
import {
  createStops,
  createStopTitles,
  expectServerStopTitles,
  expectStopTitles,
  FIVE_STOP_TITLES,
  getServerTrips,
  renderTrip,
} from '../support/testTrips';

const DWELL_TIME_S = 20 * 60;

setUpApp();

describe('acceptance check 9: free trip limit', () => {
  it('shows the paywall when a free user adds a sixth stop', async () => {
    await server.createCase({ title: 'Fort' });
    const { user } = await renderTrip(FIVE_STOP_TITLES);

    await pressButton('Add stop');
    await pressButton('Add Fort');

    expect(await screen.findByRole('heading', { name: 'Lorepike Premium' })).toBeOnTheScreen();
    await expectServerStopTitles(user, FIVE_STOP_TITLES);
  });
});

describe('acceptance check 10: Surprise Me by time', () => {
  it('opens a trip of 2 to 8 stops that fits 3 hours but for its final stop', async () => {
    await createStops(createStopTitles(12));
    const user = await server.createUser({ isPremium: true });
    await renderApp({ user });
    await openTab('Trips');
    await pressButton('Surprise Me');
    await pressRadio('Time');
    fireEvent(screen.getByLabelText('Time in hours'), 'valueChange', 3);

    await pressButton('Build my trip');
    await pressButton('Keep exploring');

    const [trip] = await getServerTrips(user);
    const timeBeforeFinalStopS = trip.legs
      .slice(0, -1)
      .reduce((totalS, leg) => totalS + leg.timeS + DWELL_TIME_S, 0);
    expect(trip.stops.length).toBeGreaterThanOrEqual(2);
    expect(trip.stops.length).toBeLessThanOrEqual(8);
    expect(timeBeforeFinalStopS).toBeLessThanOrEqual(3 * 3600);
    await expectStopTitles(trip.stops.map((stop) => stop.title));
  });
});

describe('acceptance check 12: Restore', () => {
  it('returns Premium on a new install when the store account has an active plan', async () => {
    const user = await server.createUser();
    await renderApp({ subscriptionExpiresAt: '2099-06-15T12:00:00.000Z' });
    await openTab('Profile');
    await pressButton('Go Premium');

    await pressButton('Restore');
    await signIn(user.email);

    expect(await screen.findByText('Active through Jun 15, 2099.')).toBeOnTheScreen();
    expect((await server.createClient(user).GET('/me')).data?.isPremium).toBe(true);
  });
});
