import { screen } from '@testing-library/react-native';

import { getCaseLink } from '@/utils/links';

import {
  enterText,
  openTab,
  pressButton,
  renderApp,
  server,
  setUpApp,
  signIn,
  type TestUser,
} from '../support';
import { postComment } from '../support/communityActions';

setUpApp();

/** With `author`, the case has one comment. */
async function openComments(user: TestUser | undefined, author?: TestUser) {
  const { id } = await server.createCase();
  if (author) await postComment(author, id, 'Worth the detour.');
  const device = await renderApp({ user, initialUrl: getCaseLink(id) });
  await pressButton(/^Comments/);
  return device;
}

async function sendComment(text: string) {
  await enterText('Comment', text);
  await pressButton('Send comment');
}

it('lists a sent comment as typed and empties the composer', async () => {
  await openComments(await server.createUser());

  await sendComment('<i>Eerie</i> & "cold" 👻');

  const options = { includeHiddenElements: true };
  expect(await screen.findByText('<i>Eerie</i> & "cold" 👻', options)).toBeOnTheScreen();
  expect(screen.getByLabelText('Comment', options)).toHaveDisplayValue('');
});

it('keeps the text when sending fails', async () => {
  const device = await openComments(await server.createUser());
  device.failRequests('POST /cases', 'server_error');

  await sendComment('Bring a flashlight.');

  await screen.findByRole('button', { name: 'Retry' });
  expect(screen.getByLabelText('Comment')).toHaveDisplayValue('Bring a flashlight.');
});

it('makes one record when the reply is lost and the user retries', async () => {
  const device = await openComments(await server.createUser());
  device.failRequests('POST /cases', 'lost_response', 1);
  await sendComment('Bring a flashlight.');

  await pressButton('Retry');

  await screen.findByText('First Word');
  expect(await server.runSql('SELECT text FROM comments')).toEqual([
    { text: 'Bring a flashlight.' },
  ]);
});

it('sends the comment of a signed-out user after sign-in', async () => {
  const { email } = await server.createUser();
  await openComments(undefined);
  await sendComment('Bring a flashlight.');

  await signIn(email);

  await screen.findByText('First Word');
  expect(await server.runSql('SELECT text FROM comments')).toEqual([
    { text: 'Bring a flashlight.' },
  ]);
});

it('disables Send at 1,001 characters and says why', async () => {
  await openComments(await server.createUser());

  await enterText('Comment', '👻'.repeat(1001));

  expect(await screen.findByText('1 character too many')).toBeOnTheScreen();
  expect(screen.getByLabelText('Send comment')).toBeDisabled();
});

it("deletes the user's own comment", async () => {
  const user = await server.createUser();
  await openComments(user, user);
  await pressButton(/^Options for the comment/);
  await pressButton('Delete comment');

  await pressButton('Delete');

  expect(await screen.findByText('All quiet so far')).toBeOnTheScreen();
});

it("hides a blocked user's comments", async () => {
  await openComments(await server.createUser(), await server.createUser());
  await pressButton(/^Options for the comment/);

  await pressButton('Block this user');

  expect(await screen.findByText('All quiet so far')).toBeOnTheScreen();
});

it('unblocks a user in Settings', async () => {
  const user = await server.createUser();
  const { id: userId } = await server.createUser();
  await server.createClient(user).POST('/blocks', { body: { userId } });
  await renderApp({ user });
  await openTab('Profile');
  await pressButton('Settings');
  await pressButton('Blocked users');

  await pressButton('Unblock');

  expect(await screen.findByText('Nobody is blocked')).toBeOnTheScreen();
});
