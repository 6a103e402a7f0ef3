import { screen } from '@testing-library/react-native';

import { getCaseLink } from '@/utils/links';

import {
  expectCaseTitles,
  openDeepLink,
  openTab,
  pressButton,
  renderApp,
  restartApp,
  server,
  setUpApp,
} from '../support';

setUpApp();

async function finishOnboarding() {
  await pressButton('Accept');
  await pressButton('Use my location');
}

it('does not show the disclaimer again after a restart', async () => {
  const device = await renderApp({ isOnboarded: false });
  await finishOnboarding();
  await screen.findByRole('tab', { name: 'Map' });

  await restartApp(device);

  expect(screen.getByRole('tab', { name: 'Map' })).toBeSelected();
});

it('opens the Privacy Policy before Accept', async () => {
  await renderApp({ isOnboarded: false });

  await pressButton('Privacy Policy');

  expect(await screen.findByRole('heading', { name: 'Your location' })).toBeOnTheScreen();
});

it('opens the case of a launch link after onboarding', async () => {
  const { id } = await server.createCase({ title: 'Mothman Statue' });
  await renderApp({ isOnboarded: false, initialUrl: getCaseLink(id) });

  await finishOnboarding();

  expect(await screen.findByRole('heading', { name: 'Mothman Statue' })).toBeOnTheScreen();
});

it('opens the case of a link that arrives during onboarding', async () => {
  const { id } = await server.createCase({ title: 'Mothman Statue' });
  await renderApp({ isOnboarded: false });
  await openDeepLink(getCaseLink(id));

  await finishOnboarding();

  expect(await screen.findByRole('heading', { name: 'Mothman Statue' })).toBeOnTheScreen();
});

it('goes back to the map from a case that a link opened', async () => {
  const { id } = await server.createCase();
  await renderApp({ isOnboarded: false });
  await openDeepLink(getCaseLink(id));
  await finishOnboarding();
  await screen.findByText('Public access');

  await pressButton('Back');

  expect(await screen.findByRole('tab', { name: 'Map' })).toBeSelected();
});

it('starts Nearby from a suggested town', async () => {
  await server.createCase({ title: 'The Roswell Incident', lat: 33.39, lng: -104.52 });
  await renderApp({ isOnboarded: false });
  for (const name of ['Accept', 'Not now', 'Search for a place']) await pressButton(name);

  await pressButton(/^Roswell/);

  await openTab('Nearby');
  await expectCaseTitles(['The Roswell Incident']);
});
