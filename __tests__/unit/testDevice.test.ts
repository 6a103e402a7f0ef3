import createClient from 'openapi-fetch';

import type { paths } from '@/models/apiSchema';

import { createTestDevice, type TestDevice } from '../support/testDevice';
import { server, setUpServer } from '../support/testServer';

setUpServer();

async function renameUser(device: TestDevice, signal?: AbortSignal) {
  const { token } = await server.createUser({ displayName: 'Original' });
  const client = createClient<paths>({
    baseUrl: server.apiUrl,
    fetch: device.dependencies.network.fetch,
  });
  const { response } = await client.PATCH('/me', {
    body: { displayName: 'Renamed' },
    headers: { Authorization: `Bearer ${token}` },
    parseAs: 'text',
    signal,
  });
  return response;
}

function getStoredNames() {
  return server.runSql('SELECT display_name AS name FROM users');
}

it('delivers a request to the real server and logs it', async () => {
  const device = createTestDevice();

  await renameUser(device);

  expect(await getStoredNames()).toEqual([{ name: 'Renamed' }]);
  expect(device.requests).toEqual(['PATCH /me']);
});

it('delivers nothing while offline', async () => {
  await expect(renameUser(createTestDevice({ network: 'offline' }))).rejects.toThrow('offline');

  expect(await getStoredNames()).toEqual([{ name: 'Original' }]);
});

it('rejects a hanging request when it is aborted', async () => {
  const device = createTestDevice({ network: 'hanging' });

  await expect(renameUser(device, AbortSignal.abort())).rejects.toThrow('aborted');
});

it('stores the write whose response is lost', async () => {
  const device = createTestDevice();
  device.failRequests('PATCH /me', 'lost_response');

  await expect(renameUser(device)).rejects.toThrow('reset');

  expect(await getStoredNames()).toEqual([{ name: 'Renamed' }]);
});

it('fails only as many requests as count allows', async () => {
  const device = createTestDevice();
  device.failRequests('PATCH', 'server_error', 1);

  const responses = [await renameUser(device), await renameUser(device)];

  expect(responses.map(({ status }) => status)).toEqual([503, 200]);
});

it('reports a hanging network as connected', () => {
  const device = createTestDevice({ network: 'offline' });
  const listener = jest.fn();
  device.dependencies.network.subscribeToConnectivity(listener);

  device.setConditions({ network: 'hanging' });

  expect(listener.mock.calls).toEqual([[false], [true]]);
});
