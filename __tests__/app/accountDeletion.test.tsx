import { screen } from '@testing-library/react-native';

import { openTab, pressButton, renderApp, restartApp, server, setUpApp } from '../support';
import { startSignedInRuntime } from '../support/testRuntime';

setUpApp();

async function openDeleteDialog() {
  const device = await renderApp({ user: await server.createUser() });
  await openTab('Profile');
  await pressButton('Delete account');
  return device;
}

describe('when the reply to DELETE /me is lost', () => {
  it.each([
    ['Retry', () => pressButton('Retry')],
    ['the next launch', restartApp],
  ])("removes the user's data on %s", async (_description, performAction) => {
    const device = await openDeleteDialog();
    device.failRequests('DELETE /me', 'lost_response', 1);
    await pressButton('Delete for good');
    await screen.findByText(/^Can’t reach Lorepike/);

    await performAction(device);

    expect(await screen.findByText('Your account has been deleted.')).toBeOnTheScreen();
    expect(device.dependencies.storage.getAllKeys()).toEqual(['preferences']);
  });
});

it('reports no deletion when the token had expired before the first attempt', async () => {
  const device = await openDeleteDialog();
  device.failRequests('DELETE /me', 'lost_response', 1);
  await server.runSql('DELETE FROM sessions');

  await pressButton('Delete for good');

  expect(
    await screen.findByText('Your sign-in has expired. Please sign in again.'),
  ).toBeOnTheScreen();
});

it('keeps the data on a 401 once GET /me has shown that the deletion failed', async () => {
  const { user, runtime } = await startSignedInRuntime();
  const { sessionManager, stores } = runtime;
  stores.session.setState({ isDeletionPending: true });
  sessionManager.updateUser(user);

  sessionManager.expireToken(user.token);

  expect(stores.session.getState()).toMatchObject({ user: { id: user.id }, isExpired: true });
});
