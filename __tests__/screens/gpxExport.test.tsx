import { waitFor } from '@testing-library/react-native';

import { openTab, pressButton, renderApp, server, setUpApp, type TestDevice } from '../support';
import { readGpx } from '../support/gpx';

setUpApp();

async function readSharedGpx({ dependencies: { shareFile } }: TestDevice) {
  await waitFor(() => expect(shareFile).toHaveBeenCalledTimes(1));
  return readGpx(shareFile.mock.calls[0][0].content);
}

it('shares the access points of the saved cases that are still listed', async () => {
  const user = await server.createUser();
  const cases = await server.createCases([
    { title: 'Mothman Statue', accessLat: 38.845, accessLng: -82.138 },
    { title: 'Closed Mine' },
  ]);
  for (const { id } of cases)
    await server.createClient(user).POST('/saves', { body: { caseId: id } });
  await server.runSql(`UPDATE cases SET status = 'unpublished' WHERE title = 'Closed Mine'`);
  const device = await renderApp({ user });
  await openTab('Saved');

  await pressButton('Share as GPX');

  expect(await readSharedGpx(device)).toMatchObject({
    routes: [],
    waypoints: [{ name: 'Mothman Statue', coordinates: [-82.138, 38.845] }],
  });
});

it('shares a trip named "Ghosts & <Lights>" with that name and its stops in order', async () => {
  const user = await server.createUser();
  const [third, first, second] = await server.createCases([
    { title: 'Third', accessLat: 38.843, accessLng: -82.137 },
    { title: 'First', accessLat: 38.845, accessLng: -82.137 },
    { title: 'Second', accessLat: 38.841, accessLng: -82.137 },
  ]);
  const body = { name: 'Ghosts & <Lights>', stopIds: [first.id, second.id, third.id] };
  await server.createClient(user).POST('/trips', { body });
  const device = await renderApp({ user });
  await openTab('Trips');
  await pressButton(/^Ghosts & <Lights>/);
  await pressButton('More');

  await pressButton('Share as GPX');

  expect(await readSharedGpx(device)).toMatchObject({
    routes: [
      {
        name: 'Ghosts & <Lights>',
        coordinates: [
          [-82.137, 38.845],
          [-82.137, 38.841],
          [-82.137, 38.843],
        ],
      },
    ],
    waypoints: [{ name: 'First' }, { name: 'Second' }, { name: 'Third' }],
  });
});
