import { screen, waitFor } from '@testing-library/react-native';

import {
  findMap,
  offsetNorth,
  openTab,
  pressButton,
  renderApp,
  restartApp,
  server,
  setUpApp,
  TEST_POINT,
  type TestDevice,
} from '../support';
import { downloadMapView, openDownloadSheet } from '../support/downloads';

setUpApp();

beforeEach(async () => {
  await server.createPlace({ name: 'Point Pleasant', state: 'WV' });
  await server.createCases([{ title: 'Mothman Statue' }, { title: 'Silver Bridge' }]);
});

async function openDownloads() {
  await openTab('Profile');
  await pressButton('Settings');
  await pressButton(/^Downloads/);
}

async function startHangingDownload(device: TestDevice) {
  await openDownloadSheet();
  await screen.findByRole('button', { name: 'Start download' });
  device.setConditions({ network: 'hanging' });
  await pressButton('Start download');
}

describe('Download this area', () => {
  it('shows the size before it downloads anything', async () => {
    const device = await renderApp();

    await openDownloadSheet();

    expect(await screen.findByText(/^2 cases · \d+ KB$/)).toBeOnTheScreen();
    expect(screen.getByText('Map · about 27 MB')).toBeOnTheScreen();
    expect(screen.getByText(/size is an estimate/)).toBeOnTheScreen();
    expect(device.requests).not.toContain('POST /downloads');
  });

  it('refuses an area past the limit and states the limit', async () => {
    await renderApp();
    const map = await findMap();
    await waitFor(() => expect(map.getPins()).toHaveLength(2));
    map.panTo({ bbox: [-125, 25, -67, 49] });

    await pressButton('Download this area');

    expect(
      await screen.findByText(
        'A download can cover up to 250,000 square miles. Zoom in and try again.',
      ),
    ).toBeOnTheScreen();
  });

  it('goes back to the size when the download is canceled', async () => {
    await startHangingDownload(await renderApp());
    await screen.findByText('0%');

    await pressButton('Cancel download');

    expect(await screen.findByRole('button', { name: 'Start download' })).toBeOnTheScreen();
  });

  it('completes a failed download on Retry', async () => {
    const device = await renderApp();
    await openDownloadSheet();
    await screen.findByRole('button', { name: 'Start download' });
    device.failRequests('POST /downloads', 'lost_response', 1);
    await pressButton('Start download');

    await pressButton('Retry');

    expect(await screen.findByText(/is ready to use offline/)).toBeOnTheScreen();
  });

  it('hides Retry when the user starts the failed download again', async () => {
    const device = await renderApp();
    await openDownloadSheet();
    await screen.findByRole('button', { name: 'Start download' });
    device.failRequests('POST /downloads', 'lost_response', 1);
    await pressButton('Start download');
    await screen.findByRole('button', { name: 'Retry' });
    device.delayNextResponse('POST /downloads');

    await pressButton('Start download');

    await screen.findByText('0%');
    expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
  });

  it('downloads the cases without a Mapbox token, and says so', async () => {
    const device = await renderApp();
    Object.assign(device.dependencies, { tileStore: null });
    await restartApp(device);
    await openDownloadSheet();
    await screen.findByText('No offline map');

    await pressButton('Start download');

    expect(await screen.findByText('The cases are downloaded, without the map.')).toBeOnTheScreen();
  });

  it('says so when only the map fails', async () => {
    const { dependencies } = await renderApp();
    jest.spyOn(dependencies.tileStore, 'downloadTiles').mockRejectedValue(new Error('Disk full'));
    await openDownloadSheet();

    await pressButton('Start download');

    expect(await screen.findByText(/downloaded, but the map isn’t/)).toBeOnTheScreen();
  });
});

describe('Download on a trip', () => {
  it('keeps the cases beside the route for offline use', async () => {
    const user = await server.createUser();
    const stop = await server.createCase({
      title: 'TNT Bunkers',
      ...offsetNorth(TEST_POINT, 9000),
    });
    await server
      .createClient(user)
      .POST('/trips', { body: { name: 'Monsters', stopIds: [stop.id] } });
    const device = await renderApp({ user });
    await openTab('Trips');
    await pressButton(/^Monsters/);
    await pressButton('Download');

    await pressButton('Start download');

    await screen.findByRole('button', { name: 'On phone' });
    device.setConditions({ network: 'offline' });
    await restartApp(device);
    await openTab('Nearby');
    expect(await screen.findByText('Silver Bridge')).toBeOnTheScreen();
  });
});

describe('Downloads in Settings', () => {
  it('cancels a running download', async () => {
    await startHangingDownload(await renderApp());
    await pressButton('Close');
    await openDownloads();

    await pressButton('Cancel Map area');

    expect(await screen.findByText('No downloads yet')).toBeOnTheScreen();
  });

  it('refreshes a download', async () => {
    await renderApp();
    await downloadMapView();
    await server.createCase();
    await openDownloads();
    await pressButton(/Around Point Pleasant, WV/);

    await pressButton(/^Refresh/);

    expect(await screen.findByText('3 cases · about 27 MB')).toBeOnTheScreen();
  });

  it('deletes a download after a confirmation', async () => {
    await renderApp();
    await downloadMapView();
    await openDownloads();
    await pressButton(/Around Point Pleasant, WV/);
    await pressButton('Delete');

    await pressButton('Delete download');

    expect(await screen.findByText('No downloads yet')).toBeOnTheScreen();
  });
});
