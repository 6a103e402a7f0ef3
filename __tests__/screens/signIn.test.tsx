import { screen } from '@testing-library/react-native';

import { getCaseLink } from '@/utils/links';

import {
  enterText,
  openTab,
  pressButton,
  renderApp,
  requestCode,
  server,
  setUpApp,
  signIn,
} from '../support';

setUpApp();

async function openSignIn() {
  const device = await renderApp();
  await openTab('Profile');
  await pressButton('Sign in');
  return device;
}

it('accepts a code that is pasted with spaces', async () => {
  const { email } = await server.createUser({ displayName: 'Night Owl' });
  await openSignIn();
  const code = await requestCode(email);

  await enterText('Code', ` ${code.slice(0, 3)} ${code.slice(3)} `);

  expect(await screen.findByRole('heading', { name: 'Night Owl' })).toBeOnTheScreen();
});

it('keeps the token out of key-value storage', async () => {
  const { email } = await server.createUser();
  const device = await openSignIn();

  await signIn(email);

  await screen.findByText('Delete account');
  const token = device.dependencies.tokenStore.getToken();
  expect(token).toMatch(/^.{32,}$/);
  expect(device.getStoredText()).not.toContain(token);
});

it('shows the message for a wrong code in the form', async () => {
  await openSignIn();
  const code = await requestCode('owl@example.com');

  await enterText('Code', code === '000000' ? '000001' : '000000');

  expect(await screen.findByText(/That code is wrong or has expired/)).toBeOnTheScreen();
  expect(screen.queryByTestId('toast')).not.toBeOnTheScreen();
});

it('shows an error at the field for a malformed address', async () => {
  await openSignIn();
  await enterText('Email', 'owl@example');

  await pressButton('Send code');

  expect(
    await screen.findByText('Enter an email address, like name@example.com.'),
  ).toBeOnTheScreen();
});

it('trims and lowercases the address', async () => {
  await openSignIn();
  await enterText('Email', ' Owl@Example.com ');

  await pressButton('Send code');

  expect(await screen.findByText(/code to owl@example\.com\./)).toBeOnTheScreen();
});

it('counts down before a code can be sent again', async () => {
  await openSignIn();

  await requestCode('owl@example.com');

  expect(screen.getByText(/^Resend in \d+ s$/)).toBeOnTheScreen();
});

it('offers Retry when SMTP is down', async () => {
  await server.stopSmtp();
  await openSignIn();
  await enterText('Email', 'owl@example.com');

  await pressButton('Send code');

  expect(await screen.findByTestId('toast')).toHaveTextContent(/couldn’t send the email.*Retry/);
});

it('goes on to the code after a successful Retry', async () => {
  const device = await openSignIn();
  device.failRequests('POST /auth/request-code', 'server_error', 1);
  await enterText('Email', 'owl@example.com');
  await pressButton('Send code');

  await pressButton('Retry');

  expect(await screen.findByLabelText('Code')).toBeOnTheScreen();
});

it('goes on to the code when it was sent but the reply was lost', async () => {
  const device = await openSignIn();
  device.failRequests('POST /auth/request-code', 'lost_response', 1);
  await enterText('Email', 'owl@example.com');
  await pressButton('Send code');

  await pressButton('Retry');

  expect(await screen.findByLabelText('Code')).toBeOnTheScreen();
});

it('invites a new user to choose a display name', async () => {
  await openSignIn();
  await signIn('owl@example.com');
  await enterText('Display name', ' Night Owl ');

  await pressButton('Save name');

  expect(await screen.findByRole('heading', { name: 'Night Owl' })).toBeOnTheScreen();
});

it('completes the Save that opened it', async () => {
  const { id } = await server.createCase();
  const { email } = await server.createUser();
  await renderApp({ initialUrl: getCaseLink(id) });
  await pressButton('Save');

  await signIn(email);

  expect(await screen.findByRole('button', { name: 'Saved' })).toBeOnTheScreen();
});

it('discards the Save that opened it when it is closed', async () => {
  const { id } = await server.createCase();
  const { email } = await server.createUser();
  await renderApp({ initialUrl: getCaseLink(id) });
  await pressButton('Save');
  await pressButton('Close');
  await pressButton('Back');
  await openTab('Profile');
  await pressButton('Sign in');

  await signIn(email);

  expect(await screen.findByText(/0 saved/)).toBeOnTheScreen();
});
