import { screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { getCaseLink } from '@/utils/links';

import {
  enterText,
  expectCaseTitles,
  findMap,
  getOpenedUrls,
  offsetNorth,
  openTab,
  pressButton,
  pressRadio,
  renderApp,
  server,
  setUpApp,
  TEST_POINT,
} from '../support';

setUpApp();

describe('acceptance check 1: onboarding', () => {
  it('shows the disclaimer and no map on a fresh install', async () => {
    await renderApp({ isOnboarded: false });

    expect(screen.getByText(/folklore or unverified claims/)).toBeOnTheScreen();
    expect(screen.queryByTestId('map')).toBeNull();
  });

  it('shows the map after Accept and the location request', async () => {
    await server.createCase({ title: 'Mothman Statue' });
    await renderApp({ isOnboarded: false });

    await pressButton('Accept');
    await pressButton('Use my location');

    const map = await findMap();
    await waitFor(() => expect(map.getPinTitles()).toEqual(['Mothman Statue']));
  });
});

describe('acceptance check 2: permission refused', () => {
  it('centers the map on the searched place', async () => {
    await server.createPlace({ name: 'Roswell', state: 'NM', lat: 33.3943, lng: -104.523 });
    await renderApp({ isOnboarded: false, permissionResponse: 'denied' });
    await pressButton('Accept');
    await pressButton('Use my location');

    await pressButton('Search for a place');
    await enterText('Town or ZIP code', 'roswell');
    await pressButton('Roswell, NM');

    const map = await findMap();
    await waitFor(() => expect(map.getCamera()).toMatchObject({ lat: 33.3943, lng: -104.523 }));
  });

  it('disables Mark Found and explains why', async () => {
    const { id } = await server.createCase();

    await renderApp({ permission: 'denied', initialUrl: getCaseLink(id) });

    expect(await screen.findByText(/Mark Found needs your location/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Mark Found' })).toBeDisabled();
  });
});

describe('acceptance check 3: Nearby list', () => {
  it('lists exactly the 3 approved cases within 10 miles, nearest first', async () => {
    await server.createCases([
      { title: 'Nine miles', ...offsetNorth(TEST_POINT, 14_500) },
      { title: 'One mile', ...offsetNorth(TEST_POINT, 1_600) },
      { title: 'Eleven miles', ...offsetNorth(TEST_POINT, 17_700) },
      { title: 'Five miles', ...offsetNorth(TEST_POINT, -8_000) },
      { title: 'Pending', status: 'pending' },
    ]);
    await renderApp();
    await openTab('Nearby');

    await pressRadio('10 mi');

    await expectCaseTitles(['One mile', 'Five miles', 'Nine miles']);
  });
});

describe('acceptance check 4: Directions', () => {
  it('opens the maps app at the access point', async () => {
    const { id } = await server.createCase({
      title: 'Mill & Pond (Old)',
      accessLat: 38.85,
      accessLng: -82.14,
    });
    await renderApp({ initialUrl: getCaseLink(id) });

    await pressButton('Directions');

    expect(getOpenedUrls()).toEqual([
      Platform.select({
        ios: 'https://maps.apple.com/?daddr=38.850000,-82.140000&dirflg=d&q=Mill%20%26%20Pond%20%28Old%29',
        android: 'geo:0,0?q=38.850000,-82.140000(Mill%20%26%20Pond%20%28Old%29)',
      }),
    ]);
  });
});
