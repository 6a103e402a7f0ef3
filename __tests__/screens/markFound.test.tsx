import { screen, waitFor } from '@testing-library/react-native';

import { getCaseLink } from '@/utils/links';

import {
  advanceTimers,
  findMap,
  offsetNorth,
  openTab,
  pressButton,
  pressRadio,
  expectCaseTitles,
  renderApp,
  server,
  setUpApp,
  TEST_POINT,
} from '../support';

const HOUR_MS = 3_600_000;

setUpApp();

async function openCase(conditions) {
  const { id } = await server.createCase();
  const device = await renderApp({
    user: await server.createUser(),
    initialUrl: getCaseLink(id),
    ...conditions,
  });
  await screen.findByText('Public access');
  return device;
}

async function renderWithFoundCase() {
  const { id } = await server.createCase({ title: 'Mothman' });
  const user = await server.createUser();
  const body = { caseId: id, foundLat: TEST_POINT.lat, foundLng: TEST_POINT.lng };
  await server.createClient(user).POST('/found', { body });
  await server.runSql("UPDATE user_achievements SET unlocked_at = unlocked_at - interval '1 day'");
  await renderApp({ user });
}

it('ignores a last known position that is an hour old', async () => {
  await openCase({
    lastKnownPosition: { ...TEST_POINT, accuracyM: 5, timestampMs: Date.now() - HOUR_MS },
    position: offsetNorth(TEST_POINT, 5_000),
  });

  await pressButton('Mark Found');

  expect(await screen.findByText('Get closer to mark this Found.')).toBeOnTheScreen();
});

it('offers Retry when the position request has not answered after 15 s', async () => {
  await openCase({ hasPositionFix: false });
  await pressButton('Mark Found');

  await advanceTimers(15_000);

  expect(await screen.findByTestId('toast')).toHaveTextContent(
    /Couldn’t find your position.*Retry/,
  );
});

it('explains how to turn on precise location', async () => {
  await openCase({ permission: 'approximate' });

  expect(await screen.findByText(/Turn on Precise Location/)).toBeOnTheScreen();
});

it('marks a case Found with no connection', async () => {
  const device = await openCase({});
  device.setConditions({ network: 'offline' });

  await pressButton('Mark Found');

  expect(await screen.findByText('Found')).toBeOnTheScreen();
  expect(screen.getByText('Will sync')).toBeOnTheScreen();
});

describe('a case found on another phone', () => {
  it('has a tick on its pin', async () => {
    await renderWithFoundCase();

    const map = await findMap();

    await waitFor(() => expect(map.getPins()).toMatchObject([{ isFound: true }]));
  });

  it('has the Found badge in Nearby', async () => {
    await renderWithFoundCase();

    await openTab('Nearby');

    expect(await screen.findByText('Found')).toBeOnTheScreen();
  });

  it('is in the Found list', async () => {
    await renderWithFoundCase();
    await openTab('Saved');

    await pressRadio('Found');

    await expectCaseTitles(['Mothman']);
  });

  it('shows its achievement on Profile without a second celebration', async () => {
    await renderWithFoundCase();

    await openTab('Profile');

    expect(await screen.findByText('Unlocked')).toBeOnTheScreen();
    expect(screen.queryByText('Achievement unlocked')).not.toBeOnTheScreen();
  });
});
