import Constants from 'expo-constants';
import { registerDevMenuItems } from 'expo-dev-client';
import type { ReactElement } from 'react';
import { createStore } from 'zustand';

import { App } from '@/App';
import { createPhoneDependencies } from '@/createPhoneDependencies';
import type { AppDependencies } from '@/models/dependencies';

import { getDevApiUrl } from './getDevApiUrl';
import { DEFAULT_CONDITIONS, NETWORK_MODES, POSITION_PRESETS } from './simulation/deviceConditions';
import { createSimulatedLocation } from './simulation/simulatedLocation';
import { createSimulatedNetwork } from './simulation/simulatedNetwork';

// The server runs on the computer that serves this bundle.
const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri ?? 'localhost'}`);
const phone = createPhoneDependencies(getDevApiUrl(hostname));
const conditions = createStore(() => DEFAULT_CONDITIONS);
let positionProvider = phone.location;

const dependencies: AppDependencies = {
  ...phone,
  location: {
    ...phone.location,
    getLastKnownPosition: () => positionProvider.getLastKnownPosition(),
    getCurrentPosition: () => positionProvider.getCurrentPosition(),
  },
  network: createSimulatedNetwork(conditions, phone.network),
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
]);

export default function PhoneApp(): ReactElement {
  return <App dependencies={dependencies} />;
}
