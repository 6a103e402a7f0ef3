import Constants from 'expo-constants';
import { registerDevMenuItems } from 'expo-dev-client';
import * as SecureStore from 'expo-secure-store';
import type { ReactElement } from 'react';
import { createStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { App } from '@/App';
import { createPhoneDependencies } from '@/createPhoneDependencies';
import type { AppDependencies } from '@/models/dependencies';

import { getDevApiUrl } from './getDevApiUrl';
import {
  DEFAULT_CONDITIONS,
  NETWORK_MODES,
  POSITION_PRESETS,
  PURCHASE_OUTCOMES,
} from './simulation/deviceConditions';
import {
  createFakeBilling,
  setSubscriptionState,
  SUBSCRIPTION_STATES,
} from './simulation/fakeBilling';
import { createSimulatedLocation } from './simulation/simulatedLocation';
import { createSimulatedNetwork } from './simulation/simulatedNetwork';

// The server runs on the computer that serves this bundle.
const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri ?? 'localhost'}`);
const phone = createPhoneDependencies(getDevApiUrl(hostname));
const conditions = createStore(
  // The iOS keychain outlives an uninstall, as a store account does.
  persist(() => DEFAULT_CONDITIONS, {
    name: 'fakeStoreAccount',
    partialize: ({ subscriptionExpiresAt }) => ({ subscriptionExpiresAt }),
    storage: createJSONStorage(() => ({
      getItem: SecureStore.getItem,
      setItem: SecureStore.setItem,
      removeItem: SecureStore.deleteItemAsync,
    })),
  }),
);
let positionProvider = phone.location;

const dependencies: AppDependencies = {
  ...phone,
  location: {
    ...phone.location,
    getLastKnownPosition: () => positionProvider.getLastKnownPosition(),
    getCurrentPosition: () => positionProvider.getCurrentPosition(),
  },
  network: createSimulatedNetwork(conditions, phone.network),
  billing: createFakeBilling(conditions),
};

void registerDevMenuItems([
  {
    name: 'Position: this phone',
    shouldCollapse: true,
    callback: () => {
      positionProvider = phone.location;
    },
  },
  ...Object.entries(POSITION_PRESETS).map(([name, position]) => ({
    name: `Position: ${name}`,
    shouldCollapse: true,
    callback: () => {
      conditions.setState({ position, permission: 'precise' });
      positionProvider = createSimulatedLocation(conditions);
    },
  })),
  ...NETWORK_MODES.map((network) => ({
    name: `Network: ${network}`,
    shouldCollapse: true,
    callback: () => conditions.setState({ network }),
  })),
  ...SUBSCRIPTION_STATES.map((state) => ({
    name: `Store plan: ${state}`,
    shouldCollapse: true,
    callback: () => setSubscriptionState(conditions, state),
  })),
  ...PURCHASE_OUTCOMES.map((purchaseOutcome) => ({
    name: `Next purchase: ${purchaseOutcome}`,
    shouldCollapse: true,
    callback: () => conditions.setState({ purchaseOutcome }),
  })),
]);

export default function PhoneApp(): ReactElement {
  return <App dependencies={dependencies} />;
}
