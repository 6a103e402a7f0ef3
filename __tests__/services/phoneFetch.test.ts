import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { File, Paths } from 'expo-file-system';

import { createDeviceNetwork } from '@/services/network/deviceNetwork';

const echoServer = createServer((request, response) => request.pipe(response));

beforeAll(() => once(echoServer.listen(0, '127.0.0.1'), 'listening'));
afterAll(() => once(echoServer.close(), 'close'));

async function echoBody(body: BodyInit) {
  const { port } = echoServer.address() as AddressInfo;
  const request = new Request(`http://127.0.0.1:${port}`, { method: 'POST', body });
  return (await createDeviceNetwork().fetch(request)).text();
}

it('sends a text body as UTF-8', async () => {
  expect(await echoBody('Cañon City')).toBe('Cañon City');
});

it('sends an expo-file-system File as a multipart part', async () => {
  const file = new File(Paths.cache, 'photo.jpg');
  file.write('photo-bytes');
  const form = new FormData();
  form.append('photo', file);

  expect(await echoBody(form)).toMatch(/name="photo"; filename="photo.jpg".*photo-bytes/s);
});

it('rejects a { uri, name, type } part', async () => {
  const form = new FormData();
  form.append('photo', {
    uri: 'file:///photo.jpg',
    name: 'photo.jpg',
    type: 'image/jpeg',
  } as never);

  await expect(echoBody(form)).rejects.toThrow('Unsupported FormDataPart');
});
