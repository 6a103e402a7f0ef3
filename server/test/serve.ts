// Serves the API on a temporary database for the app's tests, and prints its addresses as one JSON
// line. With --seed it loads the bundled catalog and place names first.
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { parseArgs } from 'node:util';
import { seedBundledData } from '../dev/bundledData.js';
import { createTemporaryDatabase, dropDatabase } from '../dev/databases.js';
import { createDevApp } from '../dev/devApp.js';
import { runEntryPoint } from '../src/common/operatorError.js';
import { waitForShutdownSignal } from '../src/server.js';
import { createControlApi } from './support/controlApi.js';
import { startTestServer } from './support/testServer.js';

const CONTROL_HOST = '127.0.0.1';

async function serveUntil(shutdownSignal: Promise<unknown>, databaseUrl: string) {
  const { values: options } = parseArgs({ options: { seed: { type: 'boolean' } } });
  const { PORT, CONTROL_PORT = 0, LOG_LEVEL } = process.env;
  const server = await startTestServer(databaseUrl, {
    settings: { PORT, LOG_LEVEL },
    createApp: createDevApp,
  });
  if (options.seed) await seedBundledData(server.db);

  const controlServer = createControlApi(server).listen(Number(CONTROL_PORT), CONTROL_HOST);
  await once(controlServer, 'listening');
  const controlUrl = `http://${CONTROL_HOST}:${(controlServer.address() as AddressInfo).port}`;
  console.log(JSON.stringify({ apiUrl: server.url, controlUrl, smtpUrl: server.inbox.url }));

  await shutdownSignal;
  controlServer.close().closeAllConnections();
  await server.stop();
}

await runEntryPoint(async () => {
  const shutdownSignal = waitForShutdownSignal();
  const databaseUrl = await createTemporaryDatabase();
  try {
    await serveUntil(shutdownSignal, databaseUrl);
  } finally {
    await dropDatabase(databaseUrl);
  }
});
