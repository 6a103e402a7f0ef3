import { fireEvent, screen } from '@testing-library/react-native';

import {
  enterText,
  offsetNorth,
  openTab,
  pressButton,
  pressCheckbox,
  pressRadio,
  renderApp,
  server,
  setUpApp,
  TEST_POINT,
} from '../support';
import { createStops, expectServerStopTitles, getServerTrips } from '../support/testTrips';

setUpApp();

async function openSurpriseMe(permission: 'precise' | 'denied' = 'precise') {
  const user = await server.createUser({ isPremium: true });
  const device = await renderApp({ user, permission });
  await openTab('Trips');
  await pressButton('Surprise Me');
  return { user, device };
}

it('draws only cases of the chosen categories', async () => {
  await server.createCases([
    { title: 'Asylum', category: 'haunting', ...offsetNorth(TEST_POINT, 5_000) },
    { title: 'Bridge', category: 'cryptid', ...offsetNorth(TEST_POINT, 10_000) },
    { title: 'Cave', category: 'cryptid', ...offsetNorth(TEST_POINT, 15_000) },
  ]);
  const { user } = await openSurpriseMe();
  await pressCheckbox('Cryptid');

  await pressButton('Build my trip');

  await expectServerStopTitles(user, ['Bridge', 'Cave']);
});

it('asks for a wider range when one case lies within the chosen distance', async () => {
  await createStops(['Asylum', 'Bridge']);
  await openSurpriseMe();
  await pressRadio('Distance');
  fireEvent(await screen.findByLabelText('Distance in miles'), 'valueChange', 10);

  await pressButton('Build my trip');

  expect(await screen.findByText('Not enough cases — widen your range.')).toBeOnTheScreen();
});

it('starts from a searched place when location is off', async () => {
  await server.createPlace({ name: 'Point Pleasant', state: 'WV' });
  await createStops(['Asylum', 'Bridge']);
  const { user } = await openSurpriseMe('denied');
  await pressButton('a place you choose');
  await enterText('Town or ZIP code', 'point');
  await pressButton('Point Pleasant, WV');

  await pressButton('Build my trip');

  await expectServerStopTitles(user, ['Asylum', 'Bridge']);
});

it('creates one trip when the reply is lost and the user builds it again', async () => {
  await createStops(['Asylum', 'Bridge']);
  const { user, device } = await openSurpriseMe();
  device.failRequests('POST /trips/surprise', 'lost_response', 1);
  await pressButton('Build my trip');
  await screen.findByRole('button', { name: 'Retry' });

  await pressButton('Build my trip');

  await screen.findByText('Achievement unlocked');
  expect(await getServerTrips(user)).toHaveLength(1);
});
