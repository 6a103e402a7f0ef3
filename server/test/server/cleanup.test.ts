import { expect, it } from 'vitest';
import { runCleanupJobs } from '../../src/cleanup.js';
import { advanceClock } from '../support/clock.js';
import { createTestUser } from '../support/factories.js';
import { setUpTestServer } from '../support/setUp.js';

const { api, db, dependencies } = await setUpTestServer();

it.each([
  { table: 'signInCodes', ageDays: 0, expectedCount: 1 },
  { table: 'signInCodes', ageDays: 1, expectedCount: 0 },
  { table: 'rateLimits', ageDays: 0, expectedCount: 3 },
  { table: 'rateLimits', ageDays: 2, expectedCount: 0 },
  { table: 'sessions', ageDays: 89, expectedCount: 1 },
  { table: 'sessions', ageDays: 91, expectedCount: 0 },
])(
  'keeps $expectedCount rows of $table after $ageDays days',
  async ({ table, ageDays, expectedCount }) => {
    const { email } = await createTestUser(db);
    await api.post('/auth/request-code').send({ email });
    advanceClock(ageDays * 86_400);

    await runCleanupJobs(dependencies);

    expect(await db.selectFrom(table).selectAll().execute()).toHaveLength(expectedCount);
  },
);
