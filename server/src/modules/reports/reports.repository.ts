import type { Insertable } from 'kysely';
import { countRows } from '../../common/countRows.js';
import type { Database } from '../../db/database.js';
import type { CaseReports, CommentReports } from '../../db/tables.js';
import type { CaseReport } from './reports.schemas.js';

export async function hasCommentReport(
  db: Database,
  commentId: string,
  reporterId: string,
): Promise<boolean> {
  const query = db.selectFrom('commentReports').where((eb) => eb.and({ commentId, reporterId }));
  return (await countRows(query)) > 0;
}

/** Returns false if the reporter has reported the comment before. */
export async function insertCommentReport(
  db: Database,
  report: Insertable<CommentReports>,
): Promise<boolean> {
  const row = await db
    .insertInto('commentReports')
    .values(report)
    .onConflict((conflict) => conflict.doNothing())
    .returning('commentId')
    .executeTakeFirst();
  return row !== undefined;
}

export function countCommentReports(db: Database, commentId: string): Promise<number> {
  return countRows(
    db.selectFrom('commentReports').where((eb) => eb.and({ commentId, isCleared: false })),
  );
}

export async function clearCommentReports(db: Database, commentId: string): Promise<void> {
  await db
    .updateTable('commentReports')
    .set({ isCleared: true })
    .where('commentId', '=', commentId)
    .execute();
}

export async function hasCaseReport(
  db: Database,
  report: Insertable<CaseReports>,
): Promise<boolean> {
  return (await countRows(db.selectFrom('caseReports').where((eb) => eb.and(report)))) > 0;
}

/** A changed report replaces the open one under a new id, so that it is not closed unread. */
export async function upsertCaseReport(
  db: Database,
  report: Insertable<CaseReports>,
): Promise<void> {
  await db
    .insertInto('caseReports')
    .values(report)
    .onConflict((conflict) =>
      conflict
        .columns(['caseId', 'reporterId'])
        .doUpdateSet((eb) => ({ ...report, id: eb.ref('excluded.id') })),
    )
    .execute();
}

/** Sorted by reason, whose enum starts with the urgent ones. */
export function findCaseReports(db: Database, caseId: string): Promise<CaseReport[]> {
  return db
    .selectFrom('caseReports')
    .select(['id', 'reason', 'note', 'createdAt'])
    .where('caseId', '=', caseId)
    .orderBy('reason')
    .orderBy('createdAt')
    .execute();
}

/** Deletes the case's reports, or only those in `reportIds`, and returns their count. */
export async function deleteCaseReports(
  db: Database,
  caseId: string,
  reportIds?: string[],
): Promise<number> {
  const allReports = db.deleteFrom('caseReports').where('caseId', '=', caseId);
  const query = reportIds ? allReports.where('id', 'in', reportIds) : allReports;
  const { numDeletedRows } = await query.executeTakeFirst();
  return Number(numDeletedRows);
}
