import { screen } from '@testing-library/react-native';

import { openTab, pressButton, renderApp, setUpApp } from '../support';

jest.mock('@/screens/library/SavedScreen', () => ({
  SavedScreen: () => {
    throw new Error('SavedScreen failed to render');
  },
}));

setUpApp();

beforeEach(async () => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  await renderApp();
  await openTab('Saved');
});

it('shows the recovery screen after a render error', async () => {
  expect(await screen.findByRole('heading', { name: 'Something went wrong' })).toBeOnTheScreen();
});

it('restarts at the map from the recovery screen', async () => {
  await pressButton('Back to the map');

  expect(await screen.findByRole('tab', { name: 'Map' })).toBeSelected();
});
