import { identity } from 'es-toolkit';
import type { Insertable, Selectable, SelectQueryBuilder, Updateable } from 'kysely';
import { countRows } from '../../common/countRows.js';
import { fetchPageByTime, type TimeCursor } from '../../common/pagination.js';
import type { Database } from '../../db/database.js';
import type { Comments, DB } from '../../db/tables.js';
import type { Comment, CommentPage } from './comments.schemas.js';

const PAGE_SIZE = 30;

export type StoredComment = Selectable<Comments>;
type CommentQuery = SelectQueryBuilder<DB, 'comments' | 'users', StoredComment & Comment>;

export function selectComments(db: Database): CommentQuery {
  return db
    .selectFrom('comments')
    .innerJoin('users', 'users.id', 'comments.authorId')
    .selectAll('comments')
    .select((eb) => [
      'users.displayName as authorName',
      eb
        .selectFrom('commentReports')
        .select(eb.fn.countAll<number>().as('count'))
        .whereRef('commentId', '=', 'comments.id')
        .where('isCleared', '=', false)
        .$asScalar()
        .$notNull()
        .as('reportCount'),
    ]);
}

export function findComment(db: Database, commentId: string): Promise<Comment | undefined> {
  return selectComments(db).where('comments.id', '=', commentId).executeTakeFirst();
}

export function findCommentForUpdate(
  transaction: Database,
  commentId: string,
): Promise<StoredComment | undefined> {
  return transaction
    .selectFrom('comments')
    .selectAll()
    .where('id', '=', commentId)
    .forNoKeyUpdate()
    .executeTakeFirst();
}

export async function findVisibleComments(
  db: Database,
  caseId: string,
  viewerId: string | undefined,
  cursor: TimeCursor | undefined,
): Promise<CommentPage> {
  const query = selectVisibleComments(db, viewerId).where('caseId', '=', caseId);
  const page = await fetchPageByTime(
    query,
    { sortColumns: ['comments.createdAt', 'comments.id'], cursor, pageSize: PAGE_SIZE },
    identity,
  );
  return { ...page, totalCount: await countRows(query) };
}

export function countCommentsByAuthor(db: Database, authorId: string): Promise<number> {
  return countRows(db.selectFrom('comments').where('authorId', '=', authorId));
}

/** Does nothing if a comment already has the id. */
export async function insertComment(db: Database, values: Insertable<Comments>): Promise<void> {
  await db
    .insertInto('comments')
    .values(values)
    .onConflict((conflict) => conflict.column('id').doNothing())
    .execute();
}

export async function updateComment(
  db: Database,
  commentId: string,
  changes: Updateable<Comments>,
): Promise<void> {
  await db.updateTable('comments').set(changes).where('id', '=', commentId).execute();
}

export async function deleteComment(db: Database, id: string, authorId: string): Promise<void> {
  await db
    .deleteFrom('comments')
    .where((eb) => eb.and({ id, authorId }))
    .execute();
}

function selectVisibleComments(db: Database, viewerId: string | undefined): CommentQuery {
  if (!viewerId) return selectComments(db).where('hidden', '=', false);
  const blockedIds = db.selectFrom('blocks').select('blockedId').where('blockerId', '=', viewerId);
  return selectComments(db)
    .where((eb) => eb('hidden', '=', false).or('authorId', '=', viewerId))
    .where('authorId', 'not in', blockedIds);
}
