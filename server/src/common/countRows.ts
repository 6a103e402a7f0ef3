import { sql, type SelectQueryBuilder } from 'kysely';

/** Counts the rows that an ungrouped `query` matches. */
export async function countRows<Tables, Table extends keyof Tables, Row>(
  query: SelectQueryBuilder<Tables, Table, Row>,
): Promise<number> {
  const { rowCount } = await query
    .clearSelect()
    .select(sql`count(*)`.as('rowCount'))
    .$castTo<{ rowCount: number }>()
    .executeTakeFirstOrThrow();
  return rowCount;
}
