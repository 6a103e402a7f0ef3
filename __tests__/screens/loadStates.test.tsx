import { fireEvent, screen, within } from '@testing-library/react-native';

import { getCaseLink } from '@/utils/links';

import {
  advanceTimers,
  enterText,
  expectCaseTitles,
  findMap,
  openTab,
  pressButton,
  pressRadio,
  renderApp,
  restartApp,
  server,
  setUpApp,
} from '../support';
import { openQueue } from '../support/communityActions';
import { openTrip, renderTrip } from '../support/testTrips';

setUpApp();

describe('a list whose first request fails', () => {
  it.each([
    ['Saved', [], 'No connection'],
    ['Trips', [], 'No connection'],
    ['Profile', [], 'Your submissions didn’t load.'],
    ['Profile', [], 'Your achievements didn’t load.'],
    ['Profile', ['See all Achievements'], 'No connection'],
    ['Profile', ['Settings', 'Blocked users'], 'No connection'],
    ['Profile', ['Moderation', 'Reported cases'], 'No connection'],
  ])('at %s %j shows "%s"', async (tabName, buttonNames, expectedText) => {
    await renderApp({ user: await server.createUser({ role: 'moderator' }), network: 'offline' });

    await openTab(tabName);
    for (const name of buttonNames) await pressButton(name);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('shows the error in the Saved list of Add stops', async () => {
    const { device } = await renderTrip([]);
    device.setConditions({ network: 'offline' });
    await restartApp(device);
    await openTrip();
    await pressButton('Add stop');

    await pressRadio('Saved');

    expect(await screen.findByText('No connection')).toBeOnTheScreen();
  });

  it('loads the saved cases on Retry', async () => {
    const user = await server.createUser();
    const device = await renderApp({ user, network: 'offline' });
    const { id } = await server.createCase({ title: 'Mothman' });
    await server.createClient(user).POST('/saves', { body: { caseId: id } });
    const endFault = device.failRequests('GET /saves', 'server_error');
    device.setConditions({ network: 'online' });
    await openTab('Saved');
    const retryButton = await within(screen.getAllByLabelText('Saved cases')[0]).findByRole(
      'button',
      { name: 'Retry' },
    );
    endFault();

    fireEvent.press(retryButton);

    await expectCaseTitles(['Mothman']);
  });
});

it('shows the cause, not "Case not found", when a review responds with 403', async () => {
  await server.createCase({ title: 'The Grassman', status: 'pending' });
  await renderApp({ user: await server.createUser({ role: 'moderator' }) });
  await openQueue(/^Submissions/);
  await screen.findByText('The Grassman');
  await server.runSql("UPDATE users SET role = 'user'");

  await pressButton(/The Grassman/);

  expect(await screen.findByText('That didn’t load')).toBeOnTheScreen();
});

describe('a slow response outside every download', () => {
  beforeEach(async () => {
    await renderApp({ network: 'hanging' });
    await findMap();
  });

  it('is named on the map', async () => {
    expect(await screen.findByText('Cases haven’t loaded yet')).toBeOnTheScreen();
  });

  it('keeps the skeleton of a search', async () => {
    await pressButton('Search places and cases');
    await enterText('Place or case', 'mothman');
    await screen.findByLabelText('Loading');

    await advanceTimers(2_000);

    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  });
});

it('says that the map of a case failed', async () => {
  const { id } = await server.createCase();

  await renderApp({ initialUrl: getCaseLink(id), mapboxToken: '' });
  await findMap();

  expect(await screen.findByText('The map didn’t load')).toBeOnTheScreen();
});
