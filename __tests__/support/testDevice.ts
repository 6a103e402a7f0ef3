import { act } from '@testing-library/react-native';
import { createMMKV } from 'react-native-mmkv';
import { createStore } from 'zustand';

import type { LocationProvider, Network, SharedFile, TokenStore } from '@/models/dependencies';
import type { Position } from '@/models/geo';
import { documentPhotoFiles } from '@/services/photos/documentPhotoFiles';

import { DEFAULT_CONDITIONS, type DeviceConditions } from '../../dev/simulation/deviceConditions';
import { createFakeBilling } from '../../dev/simulation/fakeBilling';
import { createSimulatedLocation } from '../../dev/simulation/simulatedLocation';
import { createSimulatedNetwork } from '../../dev/simulation/simulatedNetwork';
import { createSimulatedTileStore } from '../../dev/simulation/simulatedTileStore';
import { createTestNetwork, formatRequest } from './testNetwork';

export interface TestConditions extends DeviceConditions {
  /** Defaults to the current position. */
  lastKnownPosition?: Position;
}

export type TestDevice = ReturnType<typeof createTestDevice>;

function createMemoryTokenStore(): TokenStore {
  let storedToken: string | null = null;
  return {
    getToken: () => storedToken,
    setToken: (token) => {
      storedToken = token;
    },
    deleteToken: async () => {
      storedToken = null;
    },
  };
}

/** A phone whose data outlives the app. By default it is online in Point Pleasant, WV. */
export function createTestDevice(initialConditions: Partial<TestConditions> = {}) {
  const conditions = createStore<TestConditions>(() => ({
    ...DEFAULT_CONDITIONS,
    ...initialConditions,
  }));
  const { network: testNetwork, failRequests, delayNextResponse } = createTestNetwork();
  const simulatedNetwork = createSimulatedNetwork(conditions, testNetwork);
  const simulatedLocation = createSimulatedLocation(conditions);
  const requests: string[] = [];
  // Under Jest, each createMMKV call returns a new in-memory instance.
  const storage = createMMKV();

  const network: Network = {
    ...simulatedNetwork,
    fetch: (request, init) => {
      requests.push(formatRequest(request));
      return simulatedNetwork.fetch(request, init);
    },
  };
  const location: LocationProvider = {
    ...simulatedLocation,
    getLastKnownPosition: async () =>
      conditions.getState().lastKnownPosition ?? simulatedLocation.getLastKnownPosition(),
  };

  return {
    dependencies: {
      storage,
      tileStore: createSimulatedTileStore(conditions, 0),
      prefetchImages: jest.fn().mockResolvedValue(true),
      shareFile: jest.fn<Promise<void>, [SharedFile]>(),
      deleteSharedFiles: jest.fn(),
      tokenStore: createMemoryTokenStore(),
      location,
      network,
      photoFiles: documentPhotoFiles,
      billing: createFakeBilling(conditions),
    },
    /** Every request that the app attempted, as "METHOD /path?query". */
    requests,
    failRequests,
    delayNextResponse,
    /** Every value in key-value storage, joined. */
    getStoredText: () =>
      storage
        .getAllKeys()
        .map((key) => storage.getString(key))
        .join(),
    setConditions(changes: Partial<TestConditions>) {
      act(() => conditions.setState(changes));
    },
  };
}
