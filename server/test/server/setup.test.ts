import { sql } from 'kysely';
import { describe, expect, inject, it, onTestFinished } from 'vitest';
import { cloneDatabase, dropDatabase } from '../../dev/databases.js';
import { parseConfig } from '../../src/config.js';
import { runWithDatabase } from '../../src/db/database.js';
import { assertDatabaseMigrated, migrateDatabase } from '../../src/db/migrate.js';
import { startDatabaseProxy } from '../support/databaseProxy.js';
import { setUpTestServer } from '../support/setUp.js';

const { db, databaseUrl } = await setUpTestServer();

const SETTINGS = {
  DATABASE_URL: 'postgres://localhost/lorepike',
  PORT: '8080',
  AUTH_SECRET: 'x'.repeat(32),
  SMTP_URL: 'smtps://mail.lorepike.test',
  MAIL_FROM: 'no-reply@lorepike.test',
  PHOTO_DIRECTORY: 'photos',
};

function changeUrl(changes) {
  return Object.assign(new URL(databaseUrl), changes).href;
}

describe('parseConfig', () => {
  it.each(Object.keys(SETTINGS))('requires %s', (name) => {
    expect(() => parseConfig({ ...SETTINGS, [name]: '' })).toThrow(`${name} is not set`);
  });

  it.each([
    [{ PORT: 'abc' }, 'PORT must be an integer from 0 to 65535'],
    [{ AUTH_SECRET: 'short' }, 'AUTH_SECRET must have at least 32 characters'],
    [{ DATABASE_URL: 'mysql://localhost' }, 'DATABASE_URL must be a postgres:// URL'],
    [{ SMTP_URL: 'localhost:25' }, 'SMTP_URL must be an smtp:// or smtps:// URL'],
    [{ TRUST_PROXY: 'true' }, 'TRUST_PROXY must be the number of reverse proxies'],
  ])('rejects %o', (changes, expectedMessage) => {
    expect(() => parseConfig({ ...SETTINGS, ...changes })).toThrow(expectedMessage);
  });

  it('prefers the environment to the defaults', () => {
    expect(parseConfig({ PORT: '9090' }, SETTINGS).PORT).toBe(9090);
  });
});

describe('a database setup fault', () => {
  it('says to start an unreachable server', async () => {
    const proxy = await startDatabaseProxy(databaseUrl);
    await proxy.stop();

    await expect(migrateDatabase(proxy.url)).rejects.toThrow(
      /^Cannot reach PostgreSQL at .+ Start it/,
    );
  });

  it('names the role of a refused login', async () => {
    const url = changeUrl({ username: 'lorepike_absent' });

    await expect(migrateDatabase(url)).rejects.toThrow(
      'refused the login of role "lorepike_absent"',
    );
  });

  it('names a missing database', async () => {
    const url = changeUrl({ pathname: 'lorepike_absent' });

    await expect(migrateDatabase(url)).rejects.toThrow('Database "lorepike_absent" does not exist');
  });

  it('says to percent-encode a password with reserved characters', async () => {
    await expect(migrateDatabase('postgres://lorepike:a#b@127.0.0.1/lorepike')).rejects.toThrow(
      'Percent-encode',
    );
  });

  it('names an encoding other than UTF8', async () => {
    const name = `${new URL(databaseUrl).pathname.slice(1)}_ascii`;
    const url = changeUrl({ pathname: name });
    await sql`CREATE DATABASE ${sql.id(name)} TEMPLATE template0 ENCODING 'SQL_ASCII'`.execute(db);
    onTestFinished(() => dropDatabase(url));

    await expect(migrateDatabase(url)).rejects.toThrow('must be UTF8, received SQL_ASCII');
  });

  it('names a pending migration', async () => {
    const url = await cloneDatabase(inject('templateDatabaseUrl'));
    onTestFinished(() => dropDatabase(url));
    await runWithDatabase(url, (clone) =>
      sql`DELETE FROM migrations WHERE name = '0030_trips'`.execute(clone),
    );

    await expect(assertDatabaseMigrated(url)).rejects.toThrow('Pending migrations: 0030_trips.');
  });

  it.each([
    ['CREATE EXTENSION absent', 'extension "absent" is not available. Install PostGIS'],
    ['SELECT 1 FROM absent', 'Run: npm --prefix server run migrate'],
  ])('says how to fix the failure of %s', async (statement, expectedMessage) => {
    const result = runWithDatabase(databaseUrl, (db) => sql.raw(statement).execute(db));

    await expect(result).rejects.toThrow(expectedMessage);
  });
});
