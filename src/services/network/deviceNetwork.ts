import NetInfo from '@react-native-community/netinfo';

import type { Network } from '@/models/dependencies';

export function createDeviceNetwork(): Network {
  // NetInfo otherwise polls a Google host. The app's own requests show what is reachable.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    fetch: (request, init) => fetch(request, init),
    // `isConnected` is null while the state is unknown, and a request may then succeed.
    subscribeToConnectivity: (listener) =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}
