import type { Network } from '@/models/dependencies';
import { createApiClient } from '@/services/api/client';
import { NetworkError } from '@/services/api/errors';
import { checkHealth } from '@/services/api/health';

function createClient(fetch: Network['fetch']) {
  return createApiClient({
    baseUrl: 'https://api.lorepike.test',
    fetch,
    getToken: () => null,
    onTokenRejected: jest.fn(),
    onReachabilityChange: jest.fn(),
  });
}

function createJsonResponse(body: string) {
  return new Response(body, { headers: { 'Content-Type': 'application/json' } });
}

beforeEach(() => jest.useFakeTimers());

it.each(['', '{"sta'])('rejects a response whose body is truncated to %j', async (body) => {
  const api = createClient(async () => createJsonResponse(body));

  await expect(checkHealth(api)).rejects.toThrow(NetworkError);
});

it('rejects after 12 s when the read of the body ignores the abort', async () => {
  const response = Object.assign(createJsonResponse(''), { text: () => new Promise(() => {}) });
  const onError = jest.fn();
  checkHealth(createClient(async () => response)).catch(onError);

  await jest.advanceTimersByTimeAsync(12_000);

  expect(onError).toHaveBeenCalledWith(expect.any(NetworkError));
});

it('aborts a request that times out', async () => {
  const fetch = jest.fn().mockReturnValue(new Promise(() => {}));
  checkHealth(createClient(fetch)).catch(jest.fn());

  await jest.advanceTimersByTimeAsync(12_000);

  expect(fetch.mock.lastCall[1].signal.aborted).toBe(true);
});
