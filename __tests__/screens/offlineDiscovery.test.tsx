import { screen, waitFor } from '@testing-library/react-native';

import {
  advanceTimers,
  enterText,
  expectCaseTitles,
  findMap,
  getOpenedUrls,
  offsetNorth,
  openTab,
  pressButton,
  pressRadio,
  renderApp,
  restartApp,
  ROSWELL,
  server,
  setUpApp,
  TEST_POINT,
  type TestDevice,
  type TestUser,
} from '../support';
import { downloadMapView } from '../support/downloads';

setUpApp();

const NEAREST_FIRST = ['Silver Bridge', 'Mothman Statue', 'TNT Bunkers'];

beforeEach(async () => {
  await server.createPlace({ name: 'Point Pleasant', state: 'WV' });
  await server.createCases([
    { title: 'TNT Bunkers', ...offsetNorth(TEST_POINT, 30_000) },
    { title: 'Silver Bridge', story: 'The bridge fell in December 1967.' },
    { title: 'Mothman Statue', ...offsetNorth(TEST_POINT, 5000) },
  ]);
});

async function restartWithNetwork(device: TestDevice, network: 'offline' | 'hanging') {
  device.setConditions({ network });
  await restartApp(device);
}

async function installWithDownload(user?: TestUser) {
  const device = await renderApp({ user });
  await downloadMapView();
  return device;
}

async function searchFor(text: string) {
  await pressButton('Search places and cases');
  await enterText('Place or case', text);
}

describe.each(['offline', 'hanging'] as const)('after a restart with the network %s', (network) => {
  it('gives the same Nearby rows in the same order as the server did', async () => {
    const device = await renderApp();
    await openTab('Nearby');
    await expectCaseTitles(NEAREST_FIRST);
    await openTab('Map');
    await downloadMapView();

    await restartWithNetwork(device, network);
    await openTab('Nearby');

    await expectCaseTitles(NEAREST_FIRST);
    expect(await screen.findByText('Showing your download.')).toBeOnTheScreen();
  });

  it('shows the pins and the list in view', async () => {
    await restartWithNetwork(await installWithDownload(), network);
    const map = await findMap();

    await pressButton('List cases in view');

    await expectCaseTitles(NEAREST_FIRST);
    expect(map.getPinTitles()).toEqual(['Mothman Statue', 'Silver Bridge', 'TNT Bunkers']);
  });

  it('finds a downloaded place name and says where it searched', async () => {
    await restartWithNetwork(await installWithDownload(), network);

    await searchFor('point pl');

    expect(await screen.findByRole('button', { name: 'Point Pleasant, WV' })).toBeOnTheScreen();
    expect(await screen.findByText('Searching this phone only.')).toBeOnTheScreen();
  });
});

it('says that an area outside every download is not downloaded', async () => {
  const device = await installWithDownload();
  device.setConditions({ position: ROSWELL });
  await restartWithNetwork(device, 'offline');

  await openTab('Nearby');

  expect(await screen.findByText('This area isn’t downloaded')).toBeOnTheScreen();
  expect(screen.queryByText(/No cases within this radius/)).toBeNull();
});

describe('a downloaded case with no connection', () => {
  beforeEach(async () => {
    await restartWithNetwork(await installWithDownload(await server.createUser()), 'offline');
    await openTab('Nearby');
    await pressButton(/Silver Bridge/);
  });

  it('shows its story', async () => {
    expect(await screen.findByText('The bridge fell in December 1967.')).toBeOnTheScreen();
  });

  it('gives directions', async () => {
    await pressButton('Directions');

    expect(getOpenedUrls()).toEqual([expect.stringContaining('38.844500,-82.137100')]);
  });

  it('can be marked Found', async () => {
    await pressButton('Mark Found');

    expect(await screen.findByText('Will sync')).toBeOnTheScreen();
  });
});

it("replaces the phone's rows with the server's when they arrive", async () => {
  const device = await installWithDownload();
  await server.createCase({ title: 'New Sighting', ...offsetNorth(TEST_POINT, 40_000) });
  const releaseResponse = device.delayNextResponse('GET /cases/nearby');
  await openTab('Nearby');
  await expectCaseTitles(NEAREST_FIRST);

  releaseResponse();

  await expectCaseTitles([...NEAREST_FIRST, 'New Sighting']);
  expect(screen.queryByText(/Showing your download/)).toBeNull();
});

it('shows no error toast when a request times out inside a download', async () => {
  await restartWithNetwork(await installWithDownload(), 'hanging');
  await openTab('Nearby');
  await expectCaseTitles(NEAREST_FIRST);

  await advanceTimers(12_000);

  await screen.findByText(/^Offline/);
  expect(screen.queryByTestId('toast')).toBeNull();
});

it('warns when the radius reaches past the download', async () => {
  await restartWithNetwork(await installWithDownload(), 'offline');
  await openTab('Nearby');

  await pressRadio('100 mi');

  expect(await screen.findByText(/cases may be missing/)).toBeOnTheScreen();
});

it('does not claim that nothing matches a search of the phone alone', async () => {
  await renderApp({ network: 'offline' });

  await searchFor('mothman');

  expect(await screen.findByText('Not on this phone')).toBeOnTheScreen();
});

describe('a saved case', () => {
  let user: TestUser;

  beforeEach(async () => {
    user = await server.createUser();
    const { id } = await server.createCase({ title: 'Lowe Hotel' });
    await server.createClient(user).POST('/saves', { body: { caseId: id } });
  });

  it('is on the offline map without a download', async () => {
    const device = await renderApp({ user });
    await openTab('Saved');
    await expectCaseTitles(['Lowe Hotel']);

    await restartWithNetwork(device, 'offline');

    const map = await findMap();
    await waitFor(() => expect(map.getPinTitles()).toEqual(['Lowe Hotel']));
    expect(screen.getByText('This area isn’t downloaded')).toBeOnTheScreen();
  });

  it('reads "No longer listed" and leaves the offline map after a reconnect', async () => {
    const device = await installWithDownload(user);
    device.setConditions({ network: 'offline' });
    await server.runSql(`UPDATE cases SET status = 'unpublished' WHERE title = 'Lowe Hotel'`);
    await openTab('Saved');

    device.setConditions({ network: 'online' });

    await screen.findByText('No longer listed');
    await waitFor(() =>
      expect(device.dependencies.storage.getString('downloads')).toContain('"caseCount":3'),
    );
    await restartWithNetwork(device, 'offline');
    const map = await findMap();
    await waitFor(() =>
      expect(map.getPinTitles()).toEqual(['Mothman Statue', 'Silver Bridge', 'TNT Bunkers']),
    );
  });
});
