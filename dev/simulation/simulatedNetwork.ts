import type { Network } from '@/models/dependencies';

import type { ConditionsStore } from './deviceConditions';

function rejectOnAbort(signal: AbortSignal): Promise<never> {
  return new Promise((_resolve, reject) => {
    const error = new Error('fetch failed: the request was aborted');
    if (signal.aborted) reject(error);
    signal.addEventListener('abort', () => reject(error));
  });
}

/** Behaves as `realNetwork` while the simulated network is online. */
export function createSimulatedNetwork(conditions: ConditionsStore, realNetwork: Network): Network {
  return {
    fetch: (request, init) => {
      switch (conditions.getState().network) {
        case 'online':
          return realNetwork.fetch(request, init);
        case 'offline':
          return Promise.reject(new Error('fetch failed: the simulated network is offline'));
        case 'hanging':
          return rejectOnAbort(init?.signal ?? request.signal);
      }
    },
    subscribeToConnectivity: (listener) => {
      let isRealNetworkConnected = true;
      function notifyListener(): void {
        listener(isRealNetworkConnected && conditions.getState().network !== 'offline');
      }
      const unsubscribeFromConditions = conditions.subscribe((current, previous) => {
        if (current.network !== previous.network) notifyListener();
      });
      const unsubscribeFromRealNetwork = realNetwork.subscribeToConnectivity((isConnected) => {
        isRealNetworkConnected = isConnected;
        notifyListener();
      });
      return () => {
        unsubscribeFromConditions();
        unsubscribeFromRealNetwork();
      };
    },
  };
}
