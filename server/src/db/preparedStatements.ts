import {
  sql,
  type Kysely,
  type PostgresPool,
  type PostgresPoolClient,
  type RawBuilder,
} from 'kysely';
import type { Pool } from 'pg';
import type { DB } from './tables.js';

const statementNamesBySql = new Map<string, string>();

/**
 * Runs `query` as a prepared statement, which each connection parses once and can plan once.
 * Connections keep every statement, so `query` must have few possible SQL texts. Write a value that
 * decides the plan, such as a LIMIT or the condition of a partial index, as a literal.
 *
 * The rows arrive as one JSON array, which parses faster than separate fields. No plugin runs, so
 * `query` must give each column its camelCase name.
 */
export async function executePrepared<Row>(db: Kysely<DB>, query: RawBuilder<Row>): Promise<Row[]> {
  const plainDb = db.withoutPlugins();
  const jsonQuery = sql<{ items: Row[] }>`SELECT to_json(${toRowArray(query)}) AS items`;
  const compiledQuery = jsonQuery.compile(plainDb);
  if (!statementNamesBySql.has(compiledQuery.sql)) {
    statementNamesBySql.set(compiledQuery.sql, `statement_${statementNamesBySql.size}`);
  }
  const { rows } = await plainDb.executeQuery(compiledQuery);
  return rows[0]?.items ?? [];
}

/** The rows of `query`, in order, as one SQL array. */
export function toRowArray<Row>(query: RawBuilder<Row>): RawBuilder<Row[]> {
  return sql`ARRAY(SELECT item FROM (${query}) AS item)`;
}

/** Passes the names given by `executePrepared` to pg, for which Kysely has no option. */
export function addStatementNames(pool: Pool): PostgresPool {
  async function connect(): Promise<PostgresPoolClient> {
    const client = await pool.connect();
    const query = (text: string, values: unknown[]): Promise<unknown> =>
      client.query({ text, values, name: statementNamesBySql.get(text) });
    return {
      // The cast leaves out the overload for cursors, which the dialect is not configured to use.
      query: query as PostgresPoolClient['query'],
      release: (shouldDestroy) => client.release(shouldDestroy),
    };
  }

  return { connect, end: () => pool.end() };
}
