import { screen, waitFor } from '@testing-library/react-native';

import { getCaseLink } from '@/utils/links';

import {
  expectCaseTitles,
  offsetNorth,
  openTab,
  pressButton,
  renderApp,
  server,
  setUpApp,
  signIn,
  TEST_POINT,
} from '../support';

setUpApp();

describe('acceptance check 5: Found too far', () => {
  it('says "Get closer" and creates no FoundMark at 5 km', async () => {
    const { id } = await server.createCase();
    const { email } = await server.createUser();
    await renderApp({ position: offsetNorth(TEST_POINT, 5_000), initialUrl: getCaseLink(id) });

    await pressButton('Mark Found');
    await signIn(email);

    expect(await screen.findByText('Get closer to mark this Found.')).toBeOnTheScreen();
    expect(await server.runSql('SELECT * FROM found_marks')).toEqual([]);
  });
});

describe('acceptance check 6: Found nearby', () => {
  it('unlocks First Found and shows the Found badge 100 m from the access point', async () => {
    const accessPoint = offsetNorth(TEST_POINT, 1_500);
    const { id } = await server.createCase({
      accessLat: accessPoint.lat,
      accessLng: accessPoint.lng,
    });
    const { email } = await server.createUser();
    await renderApp({ position: offsetNorth(accessPoint, 100), initialUrl: getCaseLink(id) });

    await pressButton('Mark Found');
    await signIn(email);

    expect(await screen.findByRole('heading', { name: 'First Found' })).toBeOnTheScreen();
    await pressButton('Keep exploring');
    expect(screen.getByText('Found')).toBeOnTheScreen();
  });
});

describe('acceptance check 7: offline save', () => {
  async function saveCaseOffline() {
    const { id } = await server.createCase({ title: 'Mothman Statue' });
    const device = await renderApp({
      user: await server.createUser(),
      initialUrl: getCaseLink(id),
    });
    await screen.findByText('Public access');
    device.setConditions({ network: 'offline' });
    await pressButton('Save');
    return { caseId: id, device };
  }

  it('lists the case in Saved with "Will sync"', async () => {
    await saveCaseOffline();

    await pressButton('Back');
    await openTab('Saved');

    await expectCaseTitles(['Mothman Statue']);
    expect(screen.getByText('Will sync')).toBeOnTheScreen();
  });

  it('creates the record on the server after reconnecting', async () => {
    const { caseId, device } = await saveCaseOffline();

    device.setConditions({ network: 'online' });

    await waitFor(() => expect(screen.queryByText('Will sync')).not.toBeOnTheScreen());
    expect(await server.runSql('SELECT case_id FROM saved_cases')).toEqual([{ caseId }]);
  });
});
