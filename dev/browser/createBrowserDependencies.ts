import type { AppDependencies, Network } from '@/models/dependencies';
import { prefetchImages } from '@/services/prefetchImages';

import { getDevApiUrl } from '../getDevApiUrl';
import { createFakeBilling } from '../simulation/fakeBilling';
import { createSimulatedLocation } from '../simulation/simulatedLocation';
import { createSimulatedNetwork } from '../simulation/simulatedNetwork';
import { createSimulatedTileStore } from '../simulation/simulatedTileStore';
import { createBrowserPhotoFiles } from './browserPhotoFiles';
import { browserStorage, browserTokenStore } from './browserStorage';
import { MapLibreView } from './map/MapLibreView';
import { previewConditions } from './previewConditions';
import { saveFile } from './saveFile';

const TILE_STEP_DURATION_MS = 300;

const browserNetwork: Network = {
  fetch: (request, init) => fetch(request, init),
  subscribeToConnectivity: (listener) => {
    const subscription = new AbortController();
    window.addEventListener('online', () => listener(true), { signal: subscription.signal });
    window.addEventListener('offline', () => listener(false), { signal: subscription.signal });
    listener(navigator.onLine);
    return () => subscription.abort();
  },
};

export function createBrowserDependencies(): AppDependencies {
  // On a phone these change while the user is away in Settings or a maps app. The event makes
  // AppState report the return to the foreground.
  previewConditions.subscribe((current, previous) => {
    if (
      current.permission !== previous.permission ||
      current.position !== previous.position ||
      current.subscriptionExpiresAt !== previous.subscriptionExpiresAt
    ) {
      document.dispatchEvent(new Event('visibilitychange'));
    }
  });

  return {
    apiUrl: getDevApiUrl(window.location.hostname),
    MapView: MapLibreView,
    tileStore: createSimulatedTileStore(previewConditions, TILE_STEP_DURATION_MS),
    prefetchImages,
    shareFile: saveFile,
    deleteSharedFiles: () => {},
    storage: browserStorage,
    tokenStore: browserTokenStore,
    location: createSimulatedLocation(previewConditions),
    network: createSimulatedNetwork(previewConditions, browserNetwork),
    photoFiles: createBrowserPhotoFiles(),
    billing: createFakeBilling(previewConditions),
  };
}
