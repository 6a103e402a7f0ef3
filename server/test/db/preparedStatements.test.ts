import { sql } from 'kysely';
import { expect, it } from 'vitest';
import { executePrepared } from '../../src/db/preparedStatements.js';
import { createTestCases } from '../support/factories.js';
import { setUpTestServer } from '../support/setUp.js';

const { db } = await setUpTestServer();

function findAccessNotes(connection, title) {
  const query = sql`SELECT access_note AS "accessNote" FROM cases WHERE title = ${title}`;
  return executePrepared(connection, query);
}

it('prepares one statement for repeated executions on a connection', async () => {
  const { rows } = await db.connection().execute(async (connection) => {
    await findAccessNotes(connection, 'First');
    await findAccessNotes(connection, 'Second');
    return sql`SELECT statement FROM pg_prepared_statements`.execute(connection);
  });

  expect(rows).toEqual([{ statement: expect.stringContaining('WHERE title = $1') }]);
});

it('reads a row written after the statement was prepared', async () => {
  const rows = await db.connection().execute(async (connection) => {
    await findAccessNotes(connection, 'First');
    await createTestCases(db, [{ title: 'Second', accessNote: 'Roadside pullout.' }]);
    return findAccessNotes(connection, 'Second');
  });

  expect(rows).toEqual([{ accessNote: 'Roadside pullout.' }]);
});
