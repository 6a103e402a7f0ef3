import { cleanupAsync, render, screen, waitFor } from '@testing-library/react-native';

import { App } from '@/App';
import { createMapboxView } from '@/components/mapView/createMapboxView';
import type { AppDependencies, Network } from '@/models/dependencies';

import { createTestDevice, type TestConditions, type TestDevice } from './testDevice';
import { createTestRuntime, startSession } from './testRuntime';
import { server, setUpServer, type TestUser } from './testServer';
import { mockSystem } from './testSystem';
import { clearTrackedTimers, trackTimers } from './testTimers';

interface LaunchOptions {
  /** The deep link that launches the app. */
  initialUrl?: string;
  mapboxToken?: string;
}

interface InstallOptions extends LaunchOptions, Partial<TestConditions> {
  /** Defaults to true, with precise location permission. */
  isOnboarded?: boolean;
  /** Starts the app signed in. */
  user?: TestUser;
}

let currentLaunch = { isRunning: false };

/** Ends the app as the system does: none of its timers or requests run afterwards. */
async function terminateApp() {
  currentLaunch.isRunning = false;
  await cleanupAsync();
  clearTrackedTimers();
}

function createLaunchNetwork(network: Network): Network {
  const launch = (currentLaunch = { isRunning: true });
  const suspendIfTerminated = () => (launch.isRunning ? undefined : new Promise<never>(() => {}));
  return {
    ...network,
    fetch: (request, init) =>
      suspendIfTerminated() ?? network.fetch(request, init).finally(suspendIfTerminated),
  };
}

function createDependencies(device: TestDevice, mapboxToken = 'pk.test'): AppDependencies {
  return { ...device.dependencies, apiUrl: server.apiUrl, MapView: createMapboxView(mapboxToken) };
}

/** Call once at the top of each test file that renders the app. */
export function setUpApp() {
  setUpServer();
  trackTimers();
  // Real responses arrive at any moment, not only inside act(), so React schedules its own updates.
  beforeEach(() => void Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false }));
  afterEach(terminateApp);
}

/** Ends the running app, if any, and launches it again with the data on `device`. */
export async function restartApp(
  device: TestDevice,
  { initialUrl, mapboxToken }: LaunchOptions = {},
) {
  await terminateApp();
  mockSystem(initialUrl ?? null);
  const dependencies = createDependencies(device, mapboxToken);
  render(
    <App dependencies={{ ...dependencies, network: createLaunchNetwork(dependencies.network) }} />,
  );
  await waitFor(() => screen.getAllByRole('button'));
}

/** Installs the app on a new test device, launches it, and returns the device. */
export async function renderApp(options: InstallOptions = {}) {
  const { isOnboarded = true, user, initialUrl, mapboxToken, ...conditions } = options;
  const device = createTestDevice({
    permission: isOnboarded ? 'precise' : 'undetermined',
    ...conditions,
  });

  const runtime = createTestRuntime(device);
  if (isOnboarded) runtime.stores.preferences.setState({ onboardingStep: 'done' });
  if (user) startSession(runtime, user);

  await restartApp(device, { initialUrl, mapboxToken });
  return device;
}
