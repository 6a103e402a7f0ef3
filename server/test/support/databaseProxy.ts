import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { pipeline } from 'node:stream';
import pg from 'pg';

/** A TCP proxy to PostgreSQL. Stopping it drops and refuses connections, as a restart would. */
export async function startDatabaseProxy(databaseUrl: string) {
  const { host, port } = new pg.Client(databaseUrl);
  const sockets = new Set<Socket>();
  const server = createServer((socket) => {
    sockets.add(socket);
    pipeline(socket, connect(port, host), socket, () => sockets.delete(socket));
  });
  const proxyUrl = new URL(databaseUrl);
  proxyUrl.host = '127.0.0.1:0';

  async function start() {
    await once(server.listen(Number(proxyUrl.port), proxyUrl.hostname), 'listening');
    proxyUrl.port = String((server.address() as AddressInfo).port);
  }

  async function stop() {
    for (const socket of sockets) socket.destroy();
    await once(server.close(), 'close');
  }

  await start();
  return { url: proxyUrl.href, start, stop };
}
