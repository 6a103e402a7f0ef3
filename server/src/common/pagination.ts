import { sql, type SelectQueryBuilder, type StringReference } from 'kysely';
import { z } from 'zod';
import { idSchema, timestampInputSchema } from './schemas.js';

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** The response schema of a list of `itemSchema`. */
export function createPageSchema<Item>(itemSchema: z.ZodType<Item>): z.ZodType<Page<Item>> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

/** The optional `cursor` parameter, decoded to the sort key of the previous page's last item. */
export function createCursorSchema<SortKey>(
  sortKeySchema: z.ZodType<SortKey>,
): z.ZodOptional<z.ZodType<SortKey, string>> {
  return z
    .string()
    .transform((cursor, context) => {
      try {
        return sortKeySchema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
      } catch {
        context.addIssue('must be the nextCursor of a previous page');
        return z.NEVER;
      }
    })
    .optional()
    .describe('The nextCursor of the previous page.');
}

/** The cursor of a list sorted by a timestamptz(3) column and then by id. */
export const timeCursorSchema = createCursorSchema(
  z.object({ time: timestampInputSchema, id: idSchema }),
);

export const timeCursorQuerySchema = z.object({ cursor: timeCursorSchema });

export type TimeCursor = NonNullable<z.output<typeof timeCursorSchema>>;

/** Orders `query` by the two columns, descending, and keeps the `pageSize + 1` rows after `cursor`. */
export function paginateNewestFirst<Tables, Table extends keyof Tables, Row>(
  query: SelectQueryBuilder<Tables, Table, Row>,
  [timeColumn, idColumn]: [StringReference<Tables, Table>, StringReference<Tables, Table>],
  cursor: TimeCursor | undefined,
  pageSize: number,
): SelectQueryBuilder<Tables, Table, Row> {
  const time = sql.ref(timeColumn);
  const id = sql.ref(idColumn);
  const firstPage = query
    .orderBy(time, 'desc')
    .orderBy(id, 'desc')
    .limit(pageSize + 1);
  if (!cursor) return firstPage;
  return firstPage.where(sql<boolean>`(${time}, ${id}) < (${cursor.time}, ${cursor.id})`);
}

/** Builds a page from a query limited to `pageSize + 1` rows; the extra row signals a next page. */
export function createPage<Item>(
  rows: Item[],
  pageSize: number,
  getSortKey: (item: Item) => unknown,
): Page<Item> {
  const items = rows.slice(0, pageSize);
  const lastItem = items.at(-1);
  if (rows.length <= pageSize || lastItem === undefined) return { items, nextCursor: null };
  const nextCursor = Buffer.from(JSON.stringify(getSortKey(lastItem))).toString('base64url');
  return { items, nextCursor };
}
