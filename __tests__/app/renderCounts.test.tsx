import { screen, waitFor } from '@testing-library/react-native';

import { CaseThumbnail } from '@/components/cases/CaseThumbnail';
import { MapContainer } from '@/components/mapView/MapContainer';

import {
  enterText,
  expectCaseTitles,
  findMap,
  getCaseTitles,
  openTab,
  pressButton,
  renderApp,
  server,
  setUpApp,
} from '../support';

// A row renders its thumbnail each time that it renders.
jest.mock('@/components/cases/CaseThumbnail', () => ({
  CaseThumbnail: jest.fn(() => null),
}));
jest.mock('@/components/mapView/MapContainer', () => ({
  MapContainer: jest.fn(jest.requireActual('@/components/mapView/MapContainer').MapContainer),
}));

setUpApp();

async function waitForPins(pinCount: number) {
  const map = await findMap();
  await waitFor(() => expect(map.getPins()).toHaveLength(pinCount));
  return map;
}

it('renders no map while the user types a search', async () => {
  await server.createCase({ title: 'Mothman' });
  // A position would move the camera, and its pins could load during the typing.
  await renderApp({ permission: 'denied' });
  await waitForPins(1);
  await pressButton('Search places and cases');
  await screen.findByLabelText('Place or case');
  jest.mocked(MapContainer).mockClear();

  for (const text of ['m', 'mo', 'mot', 'moth']) await enterText('Place or case', text);

  await expectCaseTitles(['Mothman']);
  expect(MapContainer).toHaveBeenCalledTimes(0);
});

it('renders only the row of the saved case, in Nearby and Saved, on Save', async () => {
  const user = await server.createUser();
  await server.createCase({ title: 'Mothman' });
  for (const { id } of await server.createCases([{ title: 'Asylum' }, { title: 'Bridge' }])) {
    await server.createClient(user).POST('/saves', { body: { caseId: id } });
  }
  await renderApp({ user });
  const map = await waitForPins(3);
  await openTab('Nearby');
  await waitFor(() => expect(getCaseTitles()).toHaveLength(3));
  await openTab('Saved');
  await expectCaseTitles(['Bridge', 'Asylum']);
  await openTab('Map');
  map.pressPin('Mothman');
  jest.mocked(CaseThumbnail).mockClear();

  await pressButton('Save');

  await waitFor(() => expect(screen.queryByText('Will sync')).toBeNull());
  await openTab('Saved');
  await waitFor(() => expect(getCaseTitles()).toHaveLength(3));
  const renderedTitles = jest
    .mocked(CaseThumbnail)
    .mock.calls.map(([{ caseSummary }]) => caseSummary.title);
  expect([...new Set(renderedTitles)]).toEqual(['Mothman']);
});
