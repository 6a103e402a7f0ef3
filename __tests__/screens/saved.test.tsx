import { screen, waitFor } from '@testing-library/react-native';

import { getCaseLink } from '@/utils/links';

import {
  expectCaseTitles,
  getCaseTitles,
  openTab,
  pressButton,
  renderApp,
  restartApp,
  returnToForeground,
  server,
  setUpApp,
  signIn,
} from '../support';

const STORY = 'Two couples saw red eyes by the road.';

setUpApp();

/** The case was saved on the user's other phone. */
async function openSavedList() {
  const { id } = await server.createCase({ title: 'Mothman', story: STORY });
  const user = await server.createUser();
  await server.createClient(user).POST('/saves', { body: { caseId: id } });
  const device = await renderApp({ user });
  await openTab('Saved');
  await expectCaseTitles(['Mothman']);
  return device;
}

it('explains how to save a case when the list is empty', async () => {
  await renderApp({ user: await server.createUser() });

  await openTab('Saved');

  expect(await screen.findByText(/Tap Save on a case/)).toBeOnTheScreen();
});

it('opens a saved case in full after an offline restart', async () => {
  const device = await openSavedList();
  device.setConditions({ network: 'offline' });
  await restartApp(device);
  await openTab('Saved');

  await pressButton(/Mothman/);

  expect(screen.getByText(STORY)).toBeOnTheScreen();
});

it('draws the list before any reply when requests hang', async () => {
  const device = await openSavedList();
  device.setConditions({ network: 'hanging' });
  await restartApp(device);

  await openTab('Saved');

  expect(getCaseTitles()).toEqual(['Mothman']);
});

it('removes a case that the user unsaves', async () => {
  await openSavedList();
  await pressButton(/Mothman/);

  await pressButton('Saved');

  await waitFor(async () => expect(await server.runSql('SELECT * FROM saved_cases')).toEqual([]));
});

it('keeps an unpublished case as "No longer listed"', async () => {
  await openSavedList();
  await server.runSql("UPDATE cases SET status = 'unpublished'");

  await returnToForeground();

  expect(await screen.findByText('No longer listed')).toBeOnTheScreen();
});

it('drops "No longer listed" from the row once Case Detail loads the republished case', async () => {
  await openSavedList();
  await server.runSql("UPDATE cases SET status = 'unpublished'");
  await returnToForeground();
  await screen.findByText('No longer listed');
  await server.runSql("UPDATE cases SET status = 'approved'");
  await pressButton(/Mothman/);
  await screen.findByRole('button', { name: 'Directions' });

  await pressButton('Back');

  await expectCaseTitles(['Mothman']);
  expect(screen.queryByText('No longer listed')).toBeNull();
});

it('sends a queued Save after the token expires and the user signs in again', async () => {
  const { id } = await server.createCase();
  const user = await server.createUser();
  await renderApp({ user, initialUrl: getCaseLink(id) });
  await server.runSql('DELETE FROM sessions');
  await pressButton('Save');
  await pressButton('Back');
  await openTab('Saved');
  await pressButton('Sign in again');

  await signIn(user.email);

  await waitFor(async () =>
    expect(await server.runSql('SELECT case_id FROM saved_cases')).toEqual([{ caseId: id }]),
  );
});
