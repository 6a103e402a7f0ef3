import { screen, waitFor } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';

import {
  advanceTimers,
  enterText,
  expectCaseTitles,
  findMap,
  getCaseTitles,
  offsetNorth,
  pressButton,
  pressCheckbox,
  pressHardwareBack,
  renderApp,
  ROSWELL,
  server,
  setUpApp,
  TEST_POINT,
} from '../support';

const SALEM = { lat: 42.5195, lng: -70.8967 };

setUpApp();

async function openMap(expectedTitles, options = {}) {
  const device = await renderApp(options);
  const map = await findMap();
  await waitFor(() => expect(map.getPinTitles().sort()).toEqual(expectedTitles));
  return { device, map };
}

function countMarkerRequests(device) {
  return device.requests.filter((request) => request.startsWith('GET /cases?')).length;
}

describe('markers', () => {
  it('shows only the selected categories', async () => {
    await server.createCases([
      { title: 'Bigfoot', category: 'cryptid' },
      { title: 'Saucer', category: 'uap' },
    ]);
    const { map } = await openMap(['Bigfoot', 'Saucer']);

    await pressCheckbox('UAP');

    await waitFor(() => expect(map.getPinTitles()).toEqual(['Saucer']));
  });

  it('sends one request for a pan of many frames', async () => {
    await server.createCases([{ title: 'Mothman' }, { title: 'Saucer', ...ROSWELL }]);
    const { device, map } = await openMap(['Mothman']);
    const requestCount = countMarkerRequests(device);

    for (const lng of [-90, -95, -100, ROSWELL.lng]) map.panTo({ center: { ...ROSWELL, lng } });

    await waitFor(() => expect(map.getPinTitles()).toEqual(['Saucer']));
    expect(countMarkerRequests(device)).toBe(requestCount + 1);
  });

  it('ignores a slow reply that arrives after a newer one', async () => {
    await server.createCases([
      { title: 'Mothman' },
      { title: 'Saucer', ...ROSWELL },
      { title: 'Witch House', ...SALEM },
    ]);
    const { device, map } = await openMap(['Mothman']);
    const requestCount = countMarkerRequests(device);
    const releaseSlowReply = device.delayNextResponse('GET /cases?');
    map.panTo({ center: ROSWELL });
    await waitFor(() => expect(countMarkerRequests(device)).toBe(requestCount + 1));
    map.panTo({ center: SALEM });
    await waitFor(() => expect(map.getPinTitles()).toEqual(['Witch House']));

    releaseSlowReply();

    await pressButton('List cases in view');
    await expectCaseTitles(['Witch House']);
    expect(map.getPinTitles()).toEqual(['Witch House']);
  });

  it('keeps the pins when a load fails', async () => {
    await server.createCase({ title: 'Mothman' });
    const { device, map } = await openMap(['Mothman']);
    device.failRequests('GET /cases?', 'server_error');

    map.panTo({ center: offsetNorth(TEST_POINT, 5_000) });

    await screen.findByRole('button', { name: 'Retry' });
    expect(map.getPinTitles()).toEqual(['Mothman']);
  });

  it('loads the pins on Retry', async () => {
    await server.createCase({ title: 'Mothman' });
    const device = await renderApp();
    device.failRequests('GET /cases?', 'server_error', 1);
    const map = await findMap();

    await pressButton('Retry');

    await waitFor(() => expect(map.getPinTitles()).toEqual(['Mothman']));
  });
});

describe('preview card', () => {
  it('opens Case Detail', async () => {
    await server.createCase({ title: 'Mothman', story: 'Two couples saw red eyes by the road.' });
    const { map } = await openMap(['Mothman']);
    map.pressPin('Mothman');

    await pressButton(/Mothman/);

    expect(await screen.findByText('Two couples saw red eyes by the road.')).toBeOnTheScreen();
  });

  it('closes, and its pin leaves, when Case Detail finds the case unpublished', async () => {
    await server.createCase({ title: 'Mothman' });
    const { map } = await openMap(['Mothman']);
    map.pressPin('Mothman');
    await server.runSql("UPDATE cases SET status = 'unpublished'");
    await pressButton(/Mothman/);
    await screen.findByText('No longer listed');

    await pressButton('Back');

    await waitFor(() => expect(map.getPinTitles()).toEqual([]));
    expect(screen.queryByRole('button', { name: 'Directions' })).toBeNull();
  });

  if (Platform.OS === 'android') {
    it('closes on the hardware Back button', async () => {
      await server.createCase({ title: 'Mothman' });
      const { map } = await openMap(['Mothman']);
      map.pressPin('Mothman');

      await pressHardwareBack();

      expect(map.getSelectedPin()).toBeUndefined();
    });
  }
});

describe('clusters', () => {
  it('zooms in on a cluster that can split', async () => {
    await server.createCases([
      { title: 'North', ...offsetNorth(TEST_POINT, 3_000) },
      { title: 'South' },
    ]);
    const { map } = await openMap(['North', 'South']);

    map.pressCluster();

    expect(map.getCamera().zoom).toBeGreaterThan(12);
  });

  it('lists both cases of a cluster at one coordinate', async () => {
    await server.createCases([{ title: 'Museum' }, { title: 'Statue' }]);
    const { map } = await openMap(['Museum', 'Statue']);

    map.pressCluster();

    await waitFor(() => expect(getCaseTitles().sort()).toEqual(['Museum', 'Statue']));
  });
});

describe('search', () => {
  it('selects a searched case and moves the camera to it', async () => {
    await server.createCase({ title: 'Saucer Crash', ...ROSWELL });
    const { map } = await openMap([]);
    await pressButton('Search places and cases');
    await enterText('Place or case', ' saucer ');

    await pressButton(/Saucer Crash/);

    expect(map.getSelectedPin().title).toBe('Saucer Crash');
    expect(map.getCamera()).toMatchObject(ROSWELL);
  });

  it('stays at town zoom when the searched place becomes the first origin', async () => {
    await server.createPlace({ name: 'Roswell', state: 'NM', ...ROSWELL });
    const { map } = await openMap([], { permission: 'denied' });
    await pressButton('Search places and cases');
    await enterText('Place or case', 'roswell');

    await pressButton('Roswell, NM');

    expect(map.getCamera()).toEqual({ ...ROSWELL, zoom: 9.5 });
  });

  it('says when nothing matches', async () => {
    await renderApp();
    await pressButton('Search places and cases');

    await enterText('Place or case', 'xyzzy');

    expect(await screen.findByText(/Nothing matches “xyzzy”/)).toBeOnTheScreen();
  });
});

describe('locate button', () => {
  it('moves the camera to the current position', async () => {
    const { device, map } = await openMap([]);
    await waitFor(() => expect(map.getUserPosition()).toMatchObject(TEST_POINT));
    device.setConditions({ position: SALEM });

    await pressButton('Show my location');

    await waitFor(() => expect(map.getCamera()).toMatchObject(SALEM));
  });

  it('moves the camera to the known position while it waits for a fix', async () => {
    const { map } = await openMap([], { hasPositionFix: false, lastKnownPosition: SALEM });
    await waitFor(() => expect(map.getUserPosition()).toMatchObject(SALEM));

    await pressButton('Show my location');

    await waitFor(() => expect(map.getCamera()).toEqual({ ...SALEM, zoom: 9.5 }));
  });

  it('offers Open Settings when permission is denied', async () => {
    await openMap([], { permission: 'denied' });
    await pressButton('Show my location');

    await pressButton('Open Settings');

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });

  it('offers Retry when the position request has not answered after 15 s', async () => {
    await openMap([], { hasPositionFix: false });
    await pressButton('Show my location');

    await advanceTimers(15_000);

    expect(await screen.findByTestId('toast')).toHaveTextContent(
      /Couldn’t find your position.*Retry/,
    );
  });
});

describe('without map tiles', () => {
  it('says that the token is missing', async () => {
    await renderApp({ mapboxToken: '' });

    await findMap();

    expect(await screen.findByText('This build has no Mapbox token')).toBeOnTheScreen();
  });

  it('lists the cases in view after the tiles fail', async () => {
    await server.createCase({ title: 'Mothman' });
    const { map } = await openMap(['Mothman']);
    map.failTiles();

    await pressButton('Show the list');

    await expectCaseTitles(['Mothman']);
  });
});
