import { act } from '@testing-library/react-native';
import { AppState, BackHandler, Linking, Share } from 'react-native';

type Listener = (event?: unknown) => unknown;

const subscriptions = new Set<{ eventName: string; listener: Listener }>();

function addEventListener(eventName: string, listener: Listener) {
  const subscription = { eventName, listener };
  subscriptions.add(subscription);
  return { remove: () => subscriptions.delete(subscription) };
}

function getListeners(eventName: string) {
  return [...subscriptions]
    .filter((item) => item.eventName === eventName)
    .map((item) => item.listener);
}

async function emitEvent(eventName: string, event: unknown) {
  await act(async () => getListeners(eventName).forEach((listener) => listener(event)));
}

/** Stands in for the operating system during one launch of the app. */
export function mockSystem(initialUrl: string | null) {
  for (const module of [AppState, BackHandler, Linking])
    Object.assign(module, { addEventListener });
  AppState.currentState = 'active';
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(initialUrl);
  jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
}

export function getOpenedUrls() {
  return jest.mocked(Linking.openURL).mock.calls.map(([url]) => url);
}

/** Delivers a deep link to the running app. */
export function openDeepLink(url: string) {
  return emitEvent('url', { url });
}

export async function returnToForeground() {
  await emitEvent('change', 'background');
  await emitEvent('change', 'active');
}

/** Presses Android's Back. The newest listener that returns true consumes it. */
export async function pressHardwareBack() {
  await act(async () => getListeners('hardwareBackPress').findLast((listener) => listener()));
}
