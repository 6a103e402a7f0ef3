import { focusManager, noop, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { checkHealth } from '@/services/api/health';
import { isOnline } from '@/stores/connectivityStore';

import type { AppRuntime } from './appRuntime';

const REACHABILITY_PROBE_INTERVAL_MS = 15_000;

/** Makes queries refetch on foreground and on reconnect. Returns the function that unsubscribes. */
export function subscribeToDeviceEvents({ api, network, stores }: AppRuntime): () => void {
  const { connectivity } = stores;

  function setIsConnected(isConnected: boolean): void {
    connectivity.setState({ isConnected, isApiReachable: isConnected });
    onlineManager.setOnline(isConnected);
  }

  const appStateSubscription = AppState.addEventListener('change', (appState) =>
    focusManager.setFocused(appState === 'active'),
  );
  const unsubscribeFromStore = connectivity.subscribe((state) => {
    if (!isOnline(state)) onlineManager.setOnline(false);
  });
  const unsubscribeFromNetwork = network.subscribeToConnectivity(setIsConnected);

  // The system reports no event when a weak signal recovers, and iOS reports none in the background.
  // Only this probe counts as a reconnect: if any reply did, one failing and one working route
  // would refetch each other without a pause.
  const probeTimer = setInterval(() => {
    if (!onlineManager.isOnline()) checkHealth(api).then(() => setIsConnected(true), noop);
  }, REACHABILITY_PROBE_INTERVAL_MS);

  return () => {
    appStateSubscription.remove();
    unsubscribeFromStore();
    unsubscribeFromNetwork();
    clearInterval(probeTimer);
  };
}
