import { screen } from '@testing-library/react-native';
import { Linking, Share } from 'react-native';

import { getCaseLink } from '@/utils/links';

import {
  findMap,
  openTab,
  pressButton,
  renderApp,
  restartApp,
  server,
  setUpApp,
  TEST_POINT,
} from '../support';

setUpApp();

async function openCase(overrides = {}) {
  const { id } = await server.createCase(overrides);
  const device = await renderApp({ initialUrl: getCaseLink(id) });
  await screen.findByText('Public access');
  return { caseId: id, device };
}

it.each([
  [{ verification: 'unverified' }, 'Legend/unverified'],
  [{ verification: 'documented' }, 'Documented'],
  [{ accessType: 'daylight' }, 'Daylight only'],
  [{ accessNote: 'Seen from the sidewalk.' }, 'Seen from the sidewalk.'],
  [{ accessLat: 38.85, accessLng: -82.14 }, '38.85000, -82.14000'],
  [{ safetyNote: 'The bank is steep.' }, 'The bank is steep.'],
  [{ accessCheckedAt: null }, 'No moderator has checked these access details yet.'],
  [{ accessCheckedAt: '2026-10-31T12:00:00' }, 'Access checked by a moderator on Oct 31, 2026.'],
])('shows %j as "%s"', async (overrides, expectedText) => {
  await openCase(overrides);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('draws the case point and the access point', async () => {
  await openCase({ accessLat: 38.85, accessLng: -82.14 });

  const map = await findMap();

  expect(map.getWaypoints()).toMatchObject([{ lat: 38.85, lng: -82.14 }, TEST_POINT]);
});

it('shares the link that opens the case', async () => {
  const { caseId } = await openCase({ title: 'Mothman', locality: 'Point Pleasant, WV' });

  await pressButton('Share');

  expect(Share.share).toHaveBeenCalledWith({
    title: 'Mothman',
    message: `Mothman (Point Pleasant, WV) on Lorepike: lorepike://cases/${caseId}`,
  });
});

it('says so when no maps app is installed', async () => {
  await openCase();
  jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('No activity found'));

  await pressButton('Directions');

  expect(await screen.findByText('Install a maps app to get directions.')).toBeOnTheScreen();
});

it('offers Directions before the full case has loaded', async () => {
  await server.createCase({ title: 'Mothman' });
  const device = await renderApp();
  await openTab('Nearby');
  await screen.findByText('Mothman');
  device.setConditions({ network: 'hanging' });

  await pressButton(/Mothman/);

  expect(screen.getByRole('button', { name: 'Directions' })).toBeOnTheScreen();
});

it('opens a viewed case in full after an offline restart', async () => {
  const { caseId, device } = await openCase({ story: 'Two couples saw red eyes by the road.' });
  device.setConditions({ network: 'offline' });

  await restartApp(device, { initialUrl: getCaseLink(caseId) });

  expect(screen.getByText('Two couples saw red eyes by the road.')).toBeOnTheScreen();
});

it('removes Directions from a cached case that was unpublished', async () => {
  const { caseId, device } = await openCase();
  await server.runSql("UPDATE cases SET status = 'unpublished'");

  await restartApp(device, { initialUrl: getCaseLink(caseId) });

  expect(await screen.findByText('No longer listed')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Directions' })).not.toBeOnTheScreen();
});

it.each(['7c9e6679-7425-40de-944b-e07fc1f90ae7', '7c9e6679'])(
  'shows "Case not found" for a link to id %s',
  async (caseId) => {
    await renderApp({ initialUrl: getCaseLink(caseId) });

    expect(await screen.findByText('Case not found')).toBeOnTheScreen();
  },
);
