import type { ComponentType } from 'react';

import type { TileRegion, TransferOptions } from './download';
import type { LocationPermission, Position } from './geo';
import type { MapViewProps } from './map';
import type { Billing } from './premium';

/** The subset of MMKV that the app uses. */
export interface KeyValueStorage {
  getString: (key: string) => string | undefined;
  set: (key: string, value: string) => void;
  remove: (key: string) => void;
  getAllKeys: () => string[];
}

export interface TokenStore {
  getToken: () => string | null;
  setToken: (token: string) => void;
  deleteToken: () => Promise<void>;
}

export interface LocationProvider {
  getPermission: () => Promise<LocationPermission>;
  requestPermission: () => Promise<LocationPermission>;
  getLastKnownPosition: () => Promise<Position | null>;
  /** May never settle: callers apply their own timeout. */
  getCurrentPosition: () => Promise<Position>;
}

export interface Network {
  fetch: (request: Request, init?: RequestInit) => Promise<Response>;
  /** Reports the current state and each change. Returns the function that unsubscribes. */
  subscribeToConnectivity: (listener: (isConnected: boolean) => void) => () => void;
}

/** The photos of unsent case forms, which must outlive the app's process. */
export interface PhotoFiles {
  /** Takes over the temporary file at `sourceUri`. */
  saveFile: (fileName: string, sourceUri: string) => Promise<void>;
  getFileUri: (fileName: string) => string;
  readFile: (fileName: string) => Promise<Blob>;
  deleteFile: (fileName: string) => void;
  /** Ignores a file that does not exist. */
  deleteTemporaryFile: (uri: string) => void;
}

/** Map tiles for offline use, grouped by download. */
export interface TileStore {
  /** Rejects on failure and on abort, and may then leave tiles for `deleteTiles` to remove. */
  downloadTiles: (
    downloadId: string,
    regions: TileRegion[],
    options: TransferOptions,
  ) => Promise<void>;
  hasTiles: (downloadId: string) => Promise<boolean>;
  deleteTiles: (downloadId: string) => Promise<void>;
}

export interface SharedFile {
  name: string;
  mimeType: string;
  content: string;
}

/** What an entry point hands to `App`: only the parts that have a second implementation. */
export interface AppDependencies {
  apiUrl: string;
  MapView: ComponentType<MapViewProps>;
  /** Null in a build without a Mapbox token. */
  tileStore: TileStore | null;
  /** Stores images in the disk cache. It never settles for an empty `urls`. */
  prefetchImages: (urls: string[]) => Promise<boolean>;
  shareFile: (file: SharedFile) => Promise<void>;
  deleteSharedFiles: () => void;
  storage: KeyValueStorage;
  tokenStore: TokenStore;
  location: LocationProvider;
  network: Network;
  photoFiles: PhotoFiles;
  billing: Billing;
}
