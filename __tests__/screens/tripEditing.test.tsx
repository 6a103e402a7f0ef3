import { fireEvent, screen } from '@testing-library/react-native';

import {
  enterText,
  expectCaseTitles,
  findMap,
  pressButton,
  pressRadio,
  renderApp,
  returnToForeground,
  server,
  setUpApp,
} from '../support';
import {
  chooseStopAction,
  createStops,
  createStopTitles,
  createTrip,
  dropStop,
  expectServerStopTitles,
  expectStopTitles,
  getStopTitles,
  openTrip,
  renderTrip,
  TRIP_NAME,
} from '../support/testTrips';

const STOP_TITLES = ['Asylum', 'Bridge', 'Cave'];

setUpApp();

describe('Trip Detail', () => {
  it('numbers the stops on the map', async () => {
    await renderTrip(['Asylum', 'Bridge']);

    const map = await findMap();

    expect(map.getWaypoints()).toMatchObject([{ stopNumber: 1 }, { stopNumber: 2 }]);
  });

  it('marks an estimated leg as one', async () => {
    await renderTrip(['Asylum', 'Bridge']);

    const map = await findMap();

    expect(map.getRouteLegs()).toMatchObject([{ isEstimate: true }]);
    expect(screen.getByText('about 8.1 mi · 16 min')).toBeOnTheScreen();
  });

  it("shows a stop's access type", async () => {
    const user = await server.createUser();
    const stop = await server.createCase({ accessType: 'daylight' });
    await createTrip(user, { stopIds: [stop.id] });
    await renderApp({ user });

    await openTrip();

    expect(screen.getByText('Daylight only')).toBeOnTheScreen();
  });
});

describe('drag handle', () => {
  function emitHandleEvent(eventName: string) {
    fireEvent(screen.getAllByTestId('drag-handle', { includeHiddenElements: true })[0], eventName);
  }

  it('starts a drag on a long press', async () => {
    await renderTrip(STOP_TITLES);

    emitHandleEvent('longPress');

    expect(await screen.findByTestId('dragged-stop')).toHaveTextContent(/Asylum/);
  });

  it('starts no drag while offline', async () => {
    const { device } = await renderTrip(STOP_TITLES);
    device.setConditions({ network: 'offline' });

    emitHandleEvent('longPress');

    expect(await screen.findByText(/^Planning needs a connection/)).toBeOnTheScreen();
    expect(screen.queryByTestId('dragged-stop')).toBeNull();
  });
});

describe('editing stops', () => {
  it('shows a dropped stop in its new position before the server replies', async () => {
    const { device } = await renderTrip(STOP_TITLES);
    device.delayNextResponse('PATCH /trips');

    await dropStop(2, 0);

    expect(getStopTitles()).toEqual(['Cave', 'Asylum', 'Bridge']);
  });

  it.each([
    ['Move up', ['Bridge', 'Asylum', 'Cave']],
    ['Move down', ['Asylum', 'Cave', 'Bridge']],
  ])('reorders with the accessibility action %s', async (actionName, expectedTitles) => {
    const { user } = await renderTrip(STOP_TITLES);

    fireEvent(screen.getByRole('button', { name: 'Bridge' }), 'accessibilityAction', {
      nativeEvent: { actionName },
    });

    await expectServerStopTitles(user, expectedTitles);
  });

  it('puts a removed stop back at its index on Undo', async () => {
    const { user } = await renderTrip(STOP_TITLES);
    await chooseStopAction('Bridge', 'Remove from trip');
    await expectServerStopTitles(user, ['Asylum', 'Cave']);

    await pressButton('Undo');

    await expectServerStopTitles(user, STOP_TITLES);
  });

  it('saves an edit that is made while an earlier one awaits its reply', async () => {
    const { user, device } = await renderTrip(STOP_TITLES);
    const releaseResponse = device.delayNextResponse('PATCH /trips');
    await dropStop(2, 0);
    await chooseStopAction('Asylum', 'Remove from trip');

    releaseResponse();

    await expectServerStopTitles(user, ['Cave', 'Bridge']);
  });

  it('rolls a failed edit back', async () => {
    const { device } = await renderTrip(STOP_TITLES);
    device.failRequests('PATCH /trips', 'server_error', 1);

    await dropStop(2, 0);

    await screen.findByText('Can’t reach Lorepike. Check your connection.');
    expect(getStopTitles()).toEqual(STOP_TITLES);
  });

  it('applies a failed edit on Retry', async () => {
    const { user, device } = await renderTrip(STOP_TITLES);
    device.failRequests('PATCH /trips', 'server_error', 1);
    await dropStop(2, 0);

    await pressButton('Retry');

    await expectServerStopTitles(user, ['Cave', 'Asylum', 'Bridge']);
  });

  it("shows another phone's edit, with a message, in place of a conflicting one", async () => {
    const { user, trip, stops } = await renderTrip(STOP_TITLES);
    await screen.findByText(/^Nothing else is this close/);
    await server.createClient(user).PATCH('/trips/{id}', {
      params: { path: { id: trip.id } },
      body: { version: trip.version, stopIds: [stops[0].id, stops[2].id] },
    });

    await dropStop(2, 0);

    expect(await screen.findByText(/changed on another phone/)).toBeOnTheScreen();
    await expectStopTitles(['Asylum', 'Cave']);
  });

  it('says why an edit needs a connection', async () => {
    const { device } = await renderTrip(STOP_TITLES);
    device.setConditions({ network: 'offline' });

    await chooseStopAction('Bridge', 'Remove from trip');

    expect(await screen.findByText(/^Planning needs a connection/)).toBeOnTheScreen();
    expect(getStopTitles()).toEqual(STOP_TITLES);
  });
});

describe('Add stop', () => {
  it("lists nearby cases by their distance from the trip's last stop", async () => {
    await server.createCase({ title: 'Fort' });
    await renderTrip(['Asylum', 'Bridge']);

    await pressButton('Add stop');

    await expectCaseTitles(['Bridge', 'Asylum', 'Fort']);
  });

  it('adds a searched case', async () => {
    await server.createCase({ title: 'Roswell Crash Site', lat: 33.4, lng: -104.5 });
    const { user } = await renderTrip(['Asylum']);
    await pressButton('Add stop');
    await enterText('Search cases', 'roswell');

    await pressButton('Add Roswell Crash Site');

    await expectServerStopTitles(user, ['Asylum', 'Roswell Crash Site']);
  });

  it('adds a saved case', async () => {
    const savedCase = await server.createCase({ title: 'Witch House', lat: 42.5, lng: -70.9 });
    const { user } = await renderTrip([]);
    await server.createClient(user).POST('/saves', { body: { caseId: savedCase.id } });
    await returnToForeground();
    await pressButton('Add stop');
    await pressRadio('Saved');

    await pressButton('Add Witch House');
    await pressButton('Done');

    await expectStopTitles(['Witch House']);
  });

  it('refuses a 26th stop', async () => {
    await server.createCase({ title: 'Fort' });
    await renderTrip(createStopTitles(25), { isPremium: true });

    await pressButton('Add Fort');

    expect(await screen.findByText(/^A trip holds up to 25 stops/)).toBeOnTheScreen();
  });
});

describe('Auto-route', () => {
  async function renderZigzagTrip() {
    const user = await server.createUser({ isPremium: true });
    const [asylum, bridge, cave] = await createStops(STOP_TITLES);
    await createTrip(user, { stopIds: [asylum.id, cave.id, bridge.id] });
    await renderApp({ user });
    await openTrip();
    return user;
  }

  it('reorders the stops and shows the miles saved', async () => {
    await renderZigzagTrip();

    await pressButton('Auto-route');

    expect(await screen.findByText('Auto-route saved 7.9 mi.')).toBeOnTheScreen();
    await expectStopTitles(STOP_TITLES);
  });

  it('restores the previous order on Undo', async () => {
    const user = await renderZigzagTrip();
    await pressButton('Auto-route');

    await pressButton('Undo');

    await expectServerStopTitles(user, ['Asylum', 'Cave', 'Bridge']);
  });

  it('says so when it finds no shorter order', async () => {
    await renderTrip(STOP_TITLES, { isPremium: true });

    await pressButton('Auto-route');

    expect(await screen.findByText(/found no shorter order/)).toBeOnTheScreen();
  });
});

describe('Add to Trip', () => {
  async function openTripChoice() {
    const user = await server.createUser({ isPremium: true });
    const [asylum, bridge] = await createStops(['Asylum', 'Bridge']);
    await createTrip(user, { stopIds: [asylum.id] });
    const device = await renderApp({ user, initialUrl: `lorepike://cases/${bridge.id}` });
    await pressButton('Add to Trip');
    return { user, device };
  }

  it('appends the case to the chosen trip', async () => {
    const { user } = await openTripChoice();

    await pressButton(`${TRIP_NAME}, 1 stop`);

    expect(await screen.findByText(`Added to ${TRIP_NAME}.`)).toBeOnTheScreen();
    await expectServerStopTitles(user, ['Asylum', 'Bridge']);
  });

  it('confirms the addition when its reply is lost and the user retries', async () => {
    const { device } = await openTripChoice();
    device.failRequests('POST /trips', 'lost_response', 1);
    await pressButton(`${TRIP_NAME}, 1 stop`);

    await pressButton('Retry');

    expect(await screen.findByText(`Added to ${TRIP_NAME}.`)).toBeOnTheScreen();
  });

  it('starts a new trip with the case', async () => {
    const { user } = await openTripChoice();

    await pressButton('New Trip');
    await pressButton('Create trip');

    await expectServerStopTitles(user, ['Bridge']);
  });
});
