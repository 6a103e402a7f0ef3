import { afterAll, beforeEach, inject, onTestFinished } from 'vitest';
import { cloneDatabase, dropDatabase } from '../../dev/databases.js';
import { startTestServer, type TestServerOptions } from './testServer.js';

/** Gives a test file its own database and server, reset before each test. Await it at the top level. */
export async function setUpTestServer(options?: TestServerOptions) {
  const server = await setUpSharedServer(options);
  beforeEach(server.reset);
  return server;
}

/** The same without the reset, for tests that only read data that is slow to load. */
export async function setUpSharedServer(options?: TestServerOptions) {
  const databaseUrl = await cloneDatabase(inject('templateDatabaseUrl'));
  const server = await startTestServer(databaseUrl, options);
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
