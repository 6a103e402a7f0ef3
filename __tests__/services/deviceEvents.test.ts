import { onlineManager } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';

import { subscribeToDeviceEvents } from '@/runtime/deviceEvents';
import { checkHealth } from '@/services/api/health';
import { isOnline } from '@/stores/connectivityStore';

import { createTestDevice } from '../support/testDevice';
import { createTestRuntime } from '../support/testRuntime';
import { setUpServer } from '../support/testServer';
import { mockSystem } from '../support/testSystem';
import { advanceTimers, trackTimers } from '../support/testTimers';

setUpServer();
trackTimers();

let unsubscribe: () => void;

afterEach(() => unsubscribe());

describe('after one request gets no API reply and the next one does', () => {
  beforeEach(async () => {
    mockSystem(null);
    const device = createTestDevice();
    const runtime = createTestRuntime(device);
    unsubscribe = subscribeToDeviceEvents(runtime);
    device.failRequests('', 'server_error', 1);
    await Promise.allSettled([checkHealth(runtime.api), checkHealth(runtime.api)]);
  });

  it('reports no reconnect, which would repeat the failed request at once', () => {
    expect(onlineManager.isOnline()).toBe(false);
  });

  it('reports a reconnect after the probe at 15 s', async () => {
    await advanceTimers(15_000);

    await waitFor(() => expect(onlineManager.isOnline()).toBe(true));
  });
});

it('reports a reconnect that the system does not', async () => {
  mockSystem(null);
  const runtime = createTestRuntime();
  unsubscribe = subscribeToDeviceEvents(runtime);
  runtime.stores.connectivity.setState({ isConnected: false });

  await advanceTimers(15_000);

  await waitFor(() => expect(isOnline(runtime.stores.connectivity.getState())).toBe(true));
});
