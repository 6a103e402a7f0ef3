import { screen, waitFor } from '@testing-library/react-native';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AccessibilityInfo, Appearance, Keyboard } from 'react-native';

import {
  enterText,
  openTab,
  pressButton,
  pressRadio,
  renderApp,
  server,
  setUpApp,
} from '../support';
import { downloadMapView } from '../support/downloads';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));

setUpApp();

describe('with a screen reader', () => {
  beforeAll(() => jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValue(true));
  afterAll(() => jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValue(false));

  it('hides the screen under an overlay', async () => {
    await renderApp();

    await pressButton('Search places and cases');

    expect(await screen.findByRole('button', { name: 'Cancel' })).toBeOnTheScreen();
    expect(screen.queryByRole('tab', { name: 'Map' })).toBeNull();
  });

  it('exposes the screen again when a dialog closes', async () => {
    await renderApp({ user: await server.createUser() });
    await openTab('Profile');
    await pressButton('Change display name');

    await pressButton('Cancel');

    expect(await screen.findByRole('tab', { name: 'Map' })).toBeOnTheScreen();
  });

  it('announces a field error', async () => {
    await renderApp({ user: await server.createUser() });
    await openTab('Profile');
    await pressButton('Change display name');
    await enterText('Display name', 'Z');

    await pressButton('Save name');

    await screen.findByText('Use at least 2 characters.');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'Use at least 2 characters.',
    );
  });
});

it('dismisses the keyboard when a modal opens', async () => {
  await renderApp();
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  await pressButton('Search places and cases');

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

it('applies the chosen appearance to native views', async () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  await renderApp();
  await openTab('Profile');
  await pressButton('Settings');

  await pressRadio('Dark');

  expect(setColorScheme.mock.calls).toEqual([['unspecified'], ['dark']]);
});

it('holds one wake lock for the duration of a download', async () => {
  await server.createCase();
  await renderApp();

  await downloadMapView();

  await waitFor(() => expect(deactivateKeepAwake).toHaveBeenCalledTimes(1));
  expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(1);
});
