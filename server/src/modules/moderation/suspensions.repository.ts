import { identity } from 'es-toolkit';
import type { NotNull } from 'kysely';
import { fetchPageByTime, type Page, type TimeCursor } from '../../common/pagination.js';
import type { Database } from '../../db/database.js';
import type { SuspendedUser } from './moderation.schemas.js';

const PAGE_SIZE = 100;

export function findSuspendedUsers(
  db: Database,
  cursor: TimeCursor | undefined,
): Promise<Page<SuspendedUser>> {
  return fetchPageByTime(
    db
      .selectFrom('users')
      .select(['id', 'displayName', 'suspendedAt'])
      .where('suspendedAt', 'is not', null)
      .$narrowType<{ suspendedAt: NotNull }>(),
    { sortColumns: ['suspendedAt', 'id'], cursor, pageSize: PAGE_SIZE },
    identity,
  );
}
