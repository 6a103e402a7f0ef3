import { afterAll, beforeEach, inject, onTestFinished } from 'vitest';
import { cloneDatabase, dropDatabase } from '../../dev/databases.js';
import { startTestServer, type TestServerOptions } from './testServer.js';

/** Gives a test file its own database and server, reset before each test. Await it at the top level. */
export async function setUpTestServer(options?: TestServerOptions) {
  const databaseUrl = await cloneDatabase(inject('templateDatabaseUrl'));
  const server = await startTestServer(databaseUrl, options);
  beforeEach(server.reset);
  afterAll(async () => {
    await server.stop();
    await dropDatabase(databaseUrl);
  });
  return server;
}

/** Starts another instance on `databaseUrl` for the duration of the current test. */
export async function startExtraServer(databaseUrl: string, options?: TestServerOptions) {
  const server = await startTestServer(databaseUrl, options);
  onTestFinished(server.stop);
  return server;
}
