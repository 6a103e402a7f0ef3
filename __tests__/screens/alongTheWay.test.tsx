import { screen, waitFor } from '@testing-library/react-native';

import {
  enterText,
  expectCaseTitles,
  offsetNorth,
  pressButton,
  pressCheckbox,
  pressRadio,
  renderApp,
  server,
  setUpApp,
  TEST_POINT,
} from '../support';
import {
  createTrip,
  expectServerStopTitles,
  getServerTrips,
  openTrip,
  renderTrip,
} from '../support/testTrips';

const ORIGIN = { name: 'Point Pleasant, WV', ...TEST_POINT };
const DESTINATION = { name: 'Zanesville, OH', ...offsetNorth(TEST_POINT, 120_000) };

setUpApp();

/** Asylum and Cave lie on the drive. Bridge lies between them, 40 miles east of it. */
async function renderDrive() {
  await server.createCases([
    { title: 'Cave', category: 'cryptid', ...offsetNorth(TEST_POINT, 90_000) },
    { title: 'Bridge', category: 'cryptid', ...offsetNorth(TEST_POINT, 60_000), lng: -81.38 },
    { title: 'Asylum', category: 'haunting', ...offsetNorth(TEST_POINT, 30_000) },
  ]);
  const user = await server.createUser();
  await createTrip(user, { origin: ORIGIN, destination: DESTINATION });
  const device = await renderApp({ user });
  await openTrip();
  return { user, device };
}

describe('origin and destination', () => {
  it("sets the origin to the user's position", async () => {
    const { user } = await renderTrip([]);
    await pressButton('Add a starting point');

    await pressButton('Use my location');

    await waitFor(async () =>
      expect((await getServerTrips(user))[0].origin).toMatchObject(TEST_POINT),
    );
  });

  it('sets the destination to a searched place', async () => {
    await server.createPlace({ name: 'Roswell', state: 'NM', lat: 33.39, lng: -104.52 });
    const { user } = await renderTrip([]);
    await pressButton('Add a destination');
    await enterText('Town or ZIP code', 'roswell');

    await pressButton('Roswell, NM');

    await waitFor(async () => {
      const [trip] = await getServerTrips(user);
      expect(trip.destination).toEqual({ name: 'Roswell, NM', lat: 33.39, lng: -104.52 });
    });
  });

  it('clears the destination', async () => {
    const { user } = await renderDrive();
    await pressButton(DESTINATION.name);

    await pressButton('Remove');

    await waitFor(async () => expect((await getServerTrips(user))[0].destination).toBeNull());
  });
});

describe('suggestions', () => {
  it('lists cases near the route in driving order, with the minutes that each adds', async () => {
    await renderDrive();

    await expectCaseTitles(['Asylum', 'Cave']);
    expect(screen.getAllByText(/^Adds 14 min/)).toHaveLength(2);
  });

  it('filters by category', async () => {
    await renderDrive();

    await pressCheckbox('Cryptid');

    await expectCaseTitles(['Cave']);
  });

  it('includes a farther case when the longest detour is raised', async () => {
    await renderDrive();

    await pressRadio('2 h');

    expect(await screen.findByRole('button', { name: 'Add Bridge' })).toBeOnTheScreen();
  });

  it('inserts a case between the stops that it lies between', async () => {
    await server.createCase({ title: 'Midway Motel', ...offsetNorth(TEST_POINT, 15_000) });
    const { user } = await renderTrip(['Asylum', 'Bridge']);

    await pressButton('Add Midway Motel');

    await expectServerStopTitles(user, ['Asylum', 'Midway Motel', 'Bridge']);
  });

  it('keeps driving order when two cases are added before the first reply', async () => {
    const { user, device } = await renderDrive();
    const releaseResponse = device.delayNextResponse('PATCH /trips');
    await pressButton('Add Cave');
    await pressButton('Add Asylum');

    releaseResponse();

    await expectServerStopTitles(user, ['Asylum', 'Cave']);
  });
});
