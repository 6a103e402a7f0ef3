import { createMMKV } from 'react-native-mmkv';

import { createMapboxView } from '@/components/mapView/createMapboxView';
import type { AppDependencies } from '@/models/dependencies';
import { unavailableBilling } from '@/services/billing/unavailableBilling';
import { createMapboxTileStore } from '@/services/downloads/mapboxTileStore';
import { expoLocation } from '@/services/location/expoLocation';
import { createDeviceNetwork } from '@/services/network/deviceNetwork';
import { documentPhotoFiles } from '@/services/photos/documentPhotoFiles';
import { prefetchImages } from '@/services/prefetchImages';
import { deleteSharedFiles, shareFile } from '@/services/sharedFiles';
import { secureTokenStore } from '@/services/storage/secureTokenStore';

export function createPhoneDependencies(apiUrl: string): AppDependencies {
  return {
    apiUrl,
    MapView: createMapboxView(process.env.EXPO_PUBLIC_MAPBOX_TOKEN),
    tileStore: createMapboxTileStore(process.env.EXPO_PUBLIC_MAPBOX_TOKEN),
    prefetchImages,
    shareFile,
    deleteSharedFiles,
    storage: createMMKV(),
    tokenStore: secureTokenStore,
    location: expoLocation,
    network: createDeviceNetwork(),
    photoFiles: documentPhotoFiles,
    billing: unavailableBilling,
  };
}
