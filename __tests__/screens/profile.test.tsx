import { screen, waitFor } from '@testing-library/react-native';

import { darkTheme } from '@/constants/theme';
import { getCaseLink } from '@/utils/links';

import {
  enterText,
  openTab,
  pressButton,
  pressRadio,
  renderApp,
  restartApp,
  server,
  setUpApp,
  signIn,
} from '../support';

setUpApp();

async function openProfile() {
  const device = await renderApp({ user: await server.createUser() });
  await openTab('Profile');
  return device;
}

async function openProfileWithQueuedSave() {
  const { id } = await server.createCase();
  const device = await renderApp({ user: await server.createUser(), initialUrl: getCaseLink(id) });
  const endFault = device.failRequests('POST /saves', 'server_error');
  await pressButton('Save');
  await pressButton('Back');
  await openTab('Profile');
  return { device, endFault };
}

it('changes the display name', async () => {
  await openProfile();
  await pressButton('Change display name');
  await enterText('Display name', 'Zoë 👻');

  await pressButton('Save name');

  expect(await screen.findByRole('heading', { name: 'Zoë 👻' })).toBeOnTheScreen();
});

it('counts an emoji as one character of the display name', async () => {
  await openProfile();
  await pressButton('Change display name');
  await enterText('Display name', '👻');

  await pressButton('Save name');

  expect(await screen.findByText('Use at least 2 characters.')).toBeOnTheScreen();
});

it('lists each achievement with its progress', async () => {
  await openProfile();

  await pressButton('See all Achievements');

  expect(await screen.findByText('0 of 100')).toBeOnTheScreen();
});

it('keeps the chosen appearance after a restart', async () => {
  const device = await openProfile();
  await pressButton('Settings');
  await pressRadio('Dark');

  await restartApp(device);

  expect(screen.getByText('Map')).toHaveStyle({ color: darkTheme.colors.link });
});

it('deletes the account after a confirmation', async () => {
  await openProfile();
  await pressButton('Delete account');

  await pressButton('Delete for good');

  expect(await screen.findByText('Not signed in')).toBeOnTheScreen();
  expect(await server.runSql('SELECT * FROM users')).toEqual([]);
});

it('sends no request for a deleted account', async () => {
  const device = await renderApp({ user: await server.createUser({ role: 'moderator' }) });
  await openTab('Profile');
  await pressButton('Delete account');

  await pressButton('Delete for good');

  await screen.findByText('Your account has been deleted.');
  expect(device.requests.at(-1)).toBe('DELETE /me');
});

describe('sign-out', () => {
  it('revokes the token', async () => {
    await openProfile();
    await pressButton(/^Sign out,/);

    await pressButton('Sign out');

    await waitFor(async () => expect(await server.runSql('SELECT * FROM sessions')).toEqual([]));
  });

  it('warns about queued actions', async () => {
    await openProfileWithQueuedSave();

    await pressButton(/^Sign out,/);

    expect(await screen.findByText(/You have 1 change waiting to sync/)).toBeOnTheScreen();
  });

  it('leaves only the preferences on the phone', async () => {
    const { device } = await openProfileWithQueuedSave();
    await pressButton(/^Sign out,/);

    await pressButton('Sign out anyway');

    await screen.findByText('Not signed in');
    expect(device.dependencies.storage.getAllKeys()).toEqual(['preferences']);
    expect(device.dependencies.tokenStore.getToken()).toBeNull();
  });

  it('shows and sends nothing of one user to the next', async () => {
    const { endFault } = await openProfileWithQueuedSave();
    await pressButton(/^Sign out,/);
    await pressButton('Sign out anyway');
    await pressButton('Sign in');
    endFault();

    await signIn((await server.createUser()).email);

    await openTab('Saved');
    expect(await screen.findByText('Nothing saved yet')).toBeOnTheScreen();
    expect(await server.runSql('SELECT * FROM saved_cases')).toEqual([]);
  });
});
