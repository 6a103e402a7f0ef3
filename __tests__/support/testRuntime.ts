import { createAppRuntime, type AppRuntime } from '@/runtime/appRuntime';

import { createTestDevice, type TestDevice } from './testDevice';
import { server, type TestUser } from './testServer';

let stopRuntime = () => {};

afterEach(() => stopRuntime());

/** Stops the running runtime, if any, and starts one without screens on the data of `device`. */
export function restartRuntime(device: TestDevice) {
  stopRuntime();
  const runtime = createAppRuntime({
    ...device.dependencies,
    apiUrl: server.apiUrl,
    MapView: () => null,
  });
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
