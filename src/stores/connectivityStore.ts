import { createStore, type StoreApi } from 'zustand';

export interface ConnectivityState {
  /** What the operating system reports. */
  isConnected: boolean;
  /** Whether the latest request got the API's reply. A weak signal is connected but unreachable. */
  isApiReachable: boolean;
}

export function isOnline({ isConnected, isApiReachable }: ConnectivityState): boolean {
  return isConnected && isApiReachable;
}

export function createConnectivityStore(): StoreApi<ConnectivityState> {
  return createStore<ConnectivityState>(() => ({ isConnected: true, isApiReachable: true }));
}
