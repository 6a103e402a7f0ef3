import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  advanceTimers,
  enterText,
  expectCaseTitles,
  getCaseTitles,
  offsetNorth,
  openTab,
  pressButton,
  pressCheckbox,
  pullToRefresh,
  renderApp,
  returnToForeground,
  ROSWELL,
  server,
  setUpApp,
  TEST_POINT,
} from '../support';

setUpApp();

async function openNearby(options = {}) {
  const device = await renderApp(options);
  await openTab('Nearby');
  return device;
}

it('shows the title, distance and category of a case', async () => {
  await server.createCase({
    title: 'Mothman',
    category: 'cryptid',
    ...offsetNorth(TEST_POINT, 38_600),
  });

  await openNearby();

  expect(await screen.findByRole('button', { name: /Mothman/ })).toHaveTextContent(
    /Mothman.*24 mi.*Cryptid/,
  );
});

it('shows the empty state when no case is within the radius', async () => {
  await openNearby();

  expect(await screen.findByText('No cases within this radius — widen it.')).toBeOnTheScreen();
});

it('widens the radius from the empty state', async () => {
  await server.createCase({ title: 'Far Case', ...offsetNorth(TEST_POINT, 120_000) });
  await openNearby();

  await pressButton('Widen to 100 miles');

  await expectCaseTitles(['Far Case']);
});

it('filters to cases that are open any time', async () => {
  await server.createCases([
    { title: 'Statue', accessType: 'any_time' },
    { title: 'Museum', accessType: 'ticketed' },
  ]);
  await openNearby();

  await pressCheckbox('Open any time');

  await expectCaseTitles(['Statue']);
});

it('loads the next page at the end of the list', async () => {
  await server.createCases(
    Array.from({ length: 55 }, (_, index) => offsetNorth(TEST_POINT, index * 100)),
  );
  await openNearby();
  await screen.findAllByTestId('case-title');

  fireEvent(screen.getAllByLabelText('Nearby cases')[0], 'endReached');

  await waitFor(() => expect(getCaseTitles()).toHaveLength(55));
});

it('shows a new case after pull to refresh', async () => {
  await openNearby();
  await screen.findByText('All quiet here');
  await server.createCase({ title: 'New Case' });

  pullToRefresh('Nearby cases');

  await expectCaseTitles(['New Case']);
});

it('measures from a searched place when permission is denied', async () => {
  await server.createPlace({ name: 'Roswell', state: 'NM', ...ROSWELL });
  await server.createCases([{ title: 'Mothman' }, { title: 'Saucer', ...ROSWELL }]);
  await openNearby({ permission: 'denied' });
  await pressButton('Choose a place instead');
  await enterText('Town or ZIP code', 'roswell');

  await pressButton('Roswell, NM');

  await expectCaseTitles(['Saucer']);
  expect(screen.getByRole('button', { name: 'Roswell, NM' })).toBeOnTheScreen();
});

it('uses the position after permission is granted in the Settings app', async () => {
  await server.createCase({ title: 'Mothman' });
  const device = await openNearby({ permission: 'denied' });
  await screen.findByText('Location is off');
  device.setConditions({ permission: 'precise' });

  await returnToForeground();

  await expectCaseTitles(['Mothman']);
});

it('offers Retry when the position request has not answered after 15 s', async () => {
  await server.createCase({ title: 'Mothman' });
  const device = await openNearby({ hasPositionFix: false });
  await advanceTimers(15_000);
  device.setConditions({ hasPositionFix: true });

  await pressButton('Retry');

  await expectCaseTitles(['Mothman']);
});
