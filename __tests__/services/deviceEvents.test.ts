import { onlineManager } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';

import { subscribeToDeviceEvents } from '@/runtime/deviceEvents';
import { checkHealth } from '@/services/api/health';

import { createTestDevice } from '../support/testDevice';
import { createTestRuntime } from '../support/testRuntime';
import { setUpServer } from '../support/testServer';
import { mockSystem } from '../support/testSystem';
import { advanceTimers, trackTimers } from '../support/testTimers';

setUpServer();
trackTimers();

describe('after one request gets no API reply and the next one does', () => {
  let unsubscribe: () => void;

  beforeEach(async () => {
    mockSystem(null);
    const device = createTestDevice();
    const runtime = createTestRuntime(device);
    unsubscribe = subscribeToDeviceEvents(runtime);
    device.failRequests('', 'server_error', 1);
    await Promise.allSettled([checkHealth(runtime.api), checkHealth(runtime.api)]);
  });
  afterEach(() => unsubscribe());

  it('reports no reconnect, which would repeat the failed request at once', () => {
    expect(onlineManager.isOnline()).toBe(false);
  });

  it('reports a reconnect after the probe at 15 s', async () => {
    await advanceTimers(15_000);

    await waitFor(() => expect(onlineManager.isOnline()).toBe(true), { timeout: 15_000 });
  });
});
