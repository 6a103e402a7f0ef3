import { sql, type SelectQueryBuilder, type StringReference } from 'kysely';
import { z } from 'zod';
import { idSchema, timestampInputSchema } from './schemas.js';

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** The response schema of a list of `itemSchema`. */
export function createPageSchema<ItemSchema extends z.ZodType>(
  itemSchema: ItemSchema,
): z.ZodObject<{ items: z.ZodArray<ItemSchema>; nextCursor: z.ZodNullable<z.ZodString> }> {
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

interface TimePageOptions<Column> {
  /** A timestamptz(3) column, and the id column that breaks ties. */
  sortColumns: [Column, Column];
  /** By default 'desc', newest first. */
  direction?: 'asc' | 'desc';
  cursor: TimeCursor | undefined;
  pageSize: number;
}

/** Runs `query` for the page after `cursor`, and converts each row with `toItem`. */
export async function fetchPageByTime<Tables, Table extends keyof Tables, Row, Item>(
  query: SelectQueryBuilder<Tables, Table, Row>,
  options: TimePageOptions<StringReference<Tables, Table>>,
  toItem: (row: Row) => Item,
): Promise<Page<Item>> {
  const { sortColumns, direction = 'desc', cursor, pageSize } = options;
  const time = sql.ref(sortColumns[0]);
  const id = sql.ref(sortColumns[1]);
  const operator = direction === 'desc' ? '<' : '>';
  const queryAfterCursor = cursor
    ? query.where(sql`(${time}, ${id})`, operator, sql`(${cursor.time}, ${cursor.id})`)
    : query;

  const rows = await queryAfterCursor
    .orderBy(time, direction)
    .orderBy(id, direction)
    .limit(pageSize + 1)
    .select([time.as('sortTime'), id.as('sortId')])
    .execute();
  const { items, nextCursor } = createPage(
    rows as (Row & { sortTime: Date; sortId: string })[],
    pageSize,
    (row): TimeCursor => ({ time: row.sortTime, id: row.sortId }),
  );
  return { items: items.map(toItem), nextCursor };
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
