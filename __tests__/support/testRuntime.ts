import { createAppRuntime, type AppRuntime } from '@/runtime/appRuntime';

import { createTestDevice, type TestDevice } from './testDevice';
import { server, type TestUser } from './testServer';

let stopRuntime = () => {};

afterEach(() => stopRuntime());

/** The app's stores and services on `device`, without any screen or background sync. */
export function createTestRuntime(device = createTestDevice()) {
  return createAppRuntime({ ...device.dependencies, apiUrl: server.apiUrl, MapView: () => null });
}

/** Stops the running sync engine, if any, and starts a new runtime's on the data of `device`. */
export function restartRuntime(device: TestDevice) {
  stopRuntime();
  const runtime = createTestRuntime(device);
  stopRuntime = runtime.syncEngine.startEngine();
  return runtime;
}

export function startSession(runtime: AppRuntime, { token, headers, ...user }: TestUser) {
  runtime.sessionManager.startSession({ token, user, isNewUser: false });
}

export async function startSignedInRuntime() {
  const user = await server.createUser();
  const device = createTestDevice();
  const runtime = restartRuntime(device);
  startSession(runtime, user);
  return { user, device, runtime };
}
