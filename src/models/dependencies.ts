import type { ComponentType } from 'react';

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
}

/** What an entry point hands to `App`: only the parts that have a second implementation. */
export interface AppDependencies {
  apiUrl: string;
  MapView: ComponentType<MapViewProps>;
  storage: KeyValueStorage;
  tokenStore: TokenStore;
  location: LocationProvider;
  network: Network;
  photoFiles: PhotoFiles;
  billing: Billing;
}
