import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Express } from 'express';
import supertest from 'supertest';
import { fakeReceiptVerifier } from '../../dev/fakeReceiptVerifier.js';
import { DEV_SETTINGS } from '../../dev/settings.js';
import { startSmtpInbox, type ReceivedMail } from '../../dev/smtpInbox.js';
import { createApp } from '../../src/app.js';
import { parseConfig, type Environment } from '../../src/config.js';
import { createDependencies, type Dependencies } from '../../src/dependencies.js';
import { startServer } from '../../src/server.js';
import { deleteAllRows } from './tables.js';

const TEST_SETTINGS = { ...DEV_SETTINGS, HOST: '127.0.0.1', PORT: '0', LOG_LEVEL: 'error' };

export interface TestServerOptions {
  settings?: Environment;
  dependencies?: Partial<Dependencies>;
  createApp?: (dependencies: Dependencies) => Express;
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** Starts the real app on `databaseUrl`, with an SMTP inbox and a photo directory of its own. */
export async function startTestServer(databaseUrl: string, options: TestServerOptions = {}) {
  const mails: ReceivedMail[] = [];
  const inbox = await startSmtpInbox((mail) => mails.push(mail));
  const photoDirectory = await mkdtemp(join(tmpdir(), 'lorepike-photos-'));
  const config = parseConfig(options.settings ?? {}, {
    ...TEST_SETTINGS,
    DATABASE_URL: databaseUrl,
    SMTP_URL: inbox.url,
    PHOTO_DIRECTORY: photoDirectory,
  });
  const dependencies = {
    ...createDependencies(config),
    receiptVerifier: fakeReceiptVerifier,
    ...options.dependencies,
  };
  const server = await startServer((options.createApp ?? createApp)(dependencies), dependencies);
  const url = `http://${config.HOST}:${server.port}`;

  function findLastMail(recipient: string) {
    return mails.findLast((mail) => mail.recipient === recipient);
  }

  async function reset() {
    mails.length = 0;
    await inbox.start();
    await deleteAllRows(dependencies.db);
    await rm(photoDirectory, { recursive: true, force: true });
    await mkdir(photoDirectory);
  }

  async function stop() {
    await server.stop();
    await inbox.stop();
    await rm(photoDirectory, { recursive: true, force: true });
  }

  const { db } = dependencies;
  return {
    api: supertest(url),
    url,
    db,
    databaseUrl,
    dependencies,
    inbox,
    findLastMail,
    reset,
    stop,
  };
}
