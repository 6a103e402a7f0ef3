import { sql } from 'kysely';
import type { Database } from '../../src/db/database.js';

async function listTableNames(db: Database) {
  const { rows } = await sql<{ tablename: string }>`
    SELECT tablename FROM pg_tables
    WHERE schemaname = 'public' AND tablename NOT IN ('migrations', 'spatial_ref_sys')
    ORDER BY tablename`.execute(db);
  return rows.map((row) => row.tablename);
}

export async function deleteAllRows(db: Database) {
  const tableNames = await listTableNames(db);
  // On small tables DELETE is much faster than TRUNCATE. The replica role skips foreign keys.
  const statements = tableNames.map((name) => sql`DELETE FROM ${sql.table(name)}`);
  await db.transaction().execute(async (transaction) => {
    await sql`SET LOCAL session_replication_role = replica`.execute(transaction);
    for (const statement of statements) await statement.execute(transaction);
  });
}

/** Returns the name of each table in which some column contains `text`. */
export async function findTablesContaining(db: Database, text: string) {
  const matchingNames = [];
  for (const name of await listTableNames(db)) {
    const { rows } = await sql`
      SELECT 1 FROM ${sql.table(name)} AS record WHERE strpos(record::text, ${text}) > 0`.execute(
      db,
    );
    if (rows.length > 0) matchingNames.push(name);
  }
  return matchingNames;
}
