import type { NotNull } from 'kysely';
import {
  createPage,
  paginateNewestFirst,
  type Page,
  type TimeCursor,
} from '../../common/pagination.js';
import type { Database } from '../../db/database.js';
import type { SuspendedUser } from './moderation.schemas.js';

const PAGE_SIZE = 100;

export async function findSuspendedUsers(
  db: Database,
  cursor: TimeCursor | undefined,
): Promise<Page<SuspendedUser>> {
  const rows = await db
    .selectFrom('users')
    .select(['id', 'displayName', 'suspendedAt'])
    .where('suspendedAt', 'is not', null)
    .$narrowType<{ suspendedAt: NotNull }>()
    .$call((query) => paginateNewestFirst(query, ['suspendedAt', 'id'], cursor, PAGE_SIZE))
    .execute();
  return createPage(rows, PAGE_SIZE, ({ suspendedAt, id }) => ({ time: suspendedAt, id }));
}
