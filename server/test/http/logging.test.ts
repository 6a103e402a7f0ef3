import { sql } from 'kysely';
import { beforeEach, expect, it } from 'vitest';
import { createLogger } from '../../src/common/logger.js';
import { createTestUser } from '../support/factories.js';
import { setUpTestServer } from '../support/setUp.js';

const logLines = [];
const logger = createLogger('info', { write: (line) => logLines.push(line) });
const { api, db, inbox } = await setUpTestServer({ dependencies: { logger } });

const EMAIL = 'driver@lorepike.test';

beforeEach(() => {
  logLines.length = 0;
});

it('logs the method, path and status of a request, without its query or token', async () => {
  const user = await createTestUser(db);

  await api.get('/cases/nearby?lat=38.8445&lng=-82.1371&radiusMi=10').set(user.headers);

  await expect.poll(() => logLines).toHaveLength(1);
  expect(JSON.parse(logLines[0])).toMatchObject({
    req: { method: 'GET', path: '/cases/nearby' },
    res: { status: 200 },
  });
  expect(logLines[0]).not.toContain('38.8445');
  expect(logLines[0]).not.toContain(user.token);
});

it('logs an SMTP failure without the address', async () => {
  await inbox.stop();

  await api.post('/auth/request-code').send({ email: EMAIL });

  expect(logLines.join()).toContain('SMTP delivery failed');
  expect(logLines.join()).not.toContain(EMAIL);
});

it('logs a database error without the values of its row', async () => {
  await createTestUser(db, { email: EMAIL });

  await createTestUser(db, { email: EMAIL }).catch((error) => logger.error({ err: error }));

  expect(logLines.join()).toContain('users_email_key');
  expect(logLines.join()).not.toContain(EMAIL);
});

it.each([
  ['a data exception', sql`SELECT ${'38.8445,'}::float8`],
  ['a syntax error', sql`SELECT ${'38.8445 &'}::tsquery`],
  ['a PostGIS error', sql`SELECT ST_Buffer(ST_Point(0, 0), 1, ${'38.8445=1'})`],
])('logs %s without the value that its message quotes', async (_kind, query) => {
  const error = await query.execute(db).catch((rejection) => rejection);

  logger.error({ err: error }, 'Request failed');

  expect(error.message).toContain('38.8445');
  expect(logLines.join()).toContain(error.code);
  expect(logLines.join()).not.toContain('38.8445');
});
