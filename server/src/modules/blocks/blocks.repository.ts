import { identity } from 'es-toolkit';
import { fetchPageByTime, type Page, type TimeCursor } from '../../common/pagination.js';
import type { Database } from '../../db/database.js';
import type { BlockedUser } from './blocks.schemas.js';

const PAGE_SIZE = 100;

/** Does nothing if the block exists or no user has `blockedId`. */
export async function insertBlock(
  db: Database,
  blockerId: string,
  blockedId: string,
): Promise<void> {
  const blockRow = db
    .selectFrom('users')
    .select((eb) => [eb.val(blockerId).as('blockerId'), 'id'])
    .where('id', '=', blockedId)
    .forKeyShare();
  await db
    .insertInto('blocks')
    .columns(['blockerId', 'blockedId'])
    .expression(blockRow)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function deleteBlock(
  db: Database,
  blockerId: string,
  blockedId: string,
): Promise<void> {
  await db
    .deleteFrom('blocks')
    .where((eb) => eb.and({ blockerId, blockedId }))
    .execute();
}

export function findBlockedUsers(
  db: Database,
  blockerId: string,
  cursor: TimeCursor | undefined,
): Promise<Page<BlockedUser>> {
  return fetchPageByTime(
    db
      .selectFrom('blocks')
      .innerJoin('users', 'users.id', 'blocks.blockedId')
      .select(['id', 'displayName', 'blockedAt'])
      .where('blockerId', '=', blockerId),
    { sortColumns: ['blockedAt', 'id'], cursor, pageSize: PAGE_SIZE },
    identity,
  );
}
