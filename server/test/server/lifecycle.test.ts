import { sql } from 'kysely';
import { describe, expect, it, onTestFinished } from 'vitest';
import { startDatabaseProxy } from '../support/databaseProxy.js';
import { createTestCase, createTestUser } from '../support/factories.js';
import { BLOCKED_BACKENDS, waitForBlockedBackend } from '../support/locks.js';
import { setUpTestServer, startExtraServer } from '../support/setUp.js';
import { startTestServer } from '../support/testServer.js';

const { db, databaseUrl } = await setUpTestServer();

const UNAVAILABLE = { status: 503, code: 'database_unavailable' };

async function startProxiedServer() {
  const proxy = await startDatabaseProxy(databaseUrl);
  onTestFinished(proxy.stop);
  const { api } = await startExtraServer(proxy.url, { settings: { LOG_LEVEL: 'silent' } });
  await api.get('/health').expect(200);
  return { api, proxy };
}

/** Runs `action` while a POST /saves waits for a lock inside its transaction. */
async function interruptSave(api, action) {
  const user = await createTestUser(db);
  const { id: caseId } = await createTestCase(db);
  let pendingResponse;
  await db.transaction().execute(async (transaction) => {
    await transaction.selectFrom('users').select('id').forUpdate().execute();
    pendingResponse = Promise.resolve(api.post('/saves').set(user.headers).send({ caseId }));
    await waitForBlockedBackend(db);
    await action();
  });
  return pendingResponse;
}

describe('a database outage', () => {
  it('gives 503 while connections are refused', async () => {
    const { api, proxy } = await startProxiedServer();
    await proxy.stop();

    const responses = [await api.get('/health'), await api.get('/health')];

    expect(responses.map((response) => response.body)).toMatchObject([UNAVAILABLE, UNAVAILABLE]);
  });

  it('ends without a restart of the server', async () => {
    const { api, proxy } = await startProxiedServer();
    await proxy.stop();
    await api.get('/health').expect(503);

    await proxy.start();

    expect((await api.get('/health')).body).toEqual({ status: 'ok' });
  });

  it('gives 503 to a transaction whose connection drops', async () => {
    const { api, proxy } = await startProxiedServer();

    const response = await interruptSave(api, proxy.stop);

    expect(response.body).toMatchObject(UNAVAILABLE);
  });

  it('gives 503 to a transaction that PostgreSQL terminates', async () => {
    const { api } = await startProxiedServer();

    const response = await interruptSave(api, () =>
      sql`SELECT pg_terminate_backend(pid) FROM ${BLOCKED_BACKENDS}`.execute(db),
    );

    expect(response.body).toMatchObject(UNAVAILABLE);
  });
});

describe('shutdown', () => {
  it('lets a request in progress finish', async () => {
    const server = await startTestServer(databaseUrl);

    const response = await interruptSave(server.api, () => {
      const shutdown = server.stop();
      onTestFinished(() => shutdown);
    });

    expect(response.status).toBe(200);
  });
});
