import { sql, type NotNull } from 'kysely';
import {
  createPage,
  fetchPageByTime,
  type Page,
  type TimeCursor,
} from '../../common/pagination.js';
import type { Database } from '../../db/database.js';
import type { CaseReportReason } from '../../db/tables.js';
import { CASE_SUMMARY_COLUMNS, toCase, toCaseSummary } from '../cases/cases.mapper.js';
import { selectCases } from '../cases/cases.repository.js';
import type { Case } from '../cases/cases.schemas.js';
import { selectComments } from '../comments/comments.repository.js';
import type {
  CaseQueueQuery,
  CaseReview,
  QueueCounts,
  ReportedCase,
  ReportedCaseCursor,
  ReportedComment,
} from './moderation.schemas.js';
import { hasFlaggedWords } from './wordFilter.js';

const PAGE_SIZE = 30;

export function countQueueItems(db: Database): Promise<QueueCounts> {
  return db
    .selectNoFrom([
      sql<number>`(SELECT count(*) FROM cases WHERE status = 'pending')`.as('submissionCount'),
      sql<number>`(SELECT count(DISTINCT case_id) FROM case_reports)`.as('reportedCaseCount'),
      sql<number>`(SELECT count(*) FROM comments WHERE queued_at IS NOT NULL)`.as(
        'reportedCommentCount',
      ),
      sql<number>`(SELECT count(*) FROM case_drafts)`.as('draftCount'),
    ])
    .executeTakeFirstOrThrow();
}

/** Oldest first, so that no author waits behind later ones. */
export function findCasesByStatus(
  db: Database,
  { status, cursor }: CaseQueueQuery,
): Promise<Page<Case>> {
  return fetchPageByTime(
    selectCases(db).where('status', '=', status),
    { sortColumns: ['createdAt', 'id'], direction: 'asc', cursor, pageSize: PAGE_SIZE },
    toCase,
  );
}

/** Urgent cases first, then oldest first. */
export async function findReportedCases(
  db: Database,
  cursor: ReportedCaseCursor,
): Promise<Page<ReportedCase>> {
  const reportTotals = db
    .selectFrom('caseReports')
    .select((eb) => [
      'caseId',
      sql<CaseReportReason[]>`array_agg(DISTINCT reason ORDER BY reason)::text[]`.as('reasons'),
      sql<boolean>`bool_or(reason IN ('private_property', 'unsafe'))`.as('isUrgent'),
      eb.fn.countAll<number>().as('reportCount'),
      eb.fn.min('createdAt').as('firstReportedAt'),
    ])
    .groupBy('caseId');
  const sortKey = sql`(NOT is_urgent, first_reported_at, id)`;
  const rows = await db
    .selectFrom(reportTotals.as('totals'))
    .innerJoin('cases', 'cases.id', 'totals.caseId')
    .select([...CASE_SUMMARY_COLUMNS, 'reasons', 'isUrgent', 'reportCount', 'firstReportedAt'])
    .$if(cursor !== undefined, (query) =>
      query.where(sortKey, '>', sql`(${!cursor?.isUrgent}, ${cursor?.time}, ${cursor?.id})`),
    )
    .orderBy(sortKey)
    .limit(PAGE_SIZE + 1)
    .execute();
  const reportedCases = rows.map((row) => ({ ...row, ...toCaseSummary(row) }));
  return createPage(reportedCases, PAGE_SIZE, ({ isUrgent, firstReportedAt, id }) => ({
    isUrgent,
    time: firstReportedAt,
    id,
  }));
}

export function findReportedComments(
  db: Database,
  cursor: TimeCursor | undefined,
): Promise<Page<ReportedComment>> {
  const query = selectComments(db)
    .innerJoin('cases', 'cases.id', 'comments.caseId')
    .select([
      'cases.title as caseTitle',
      sql<boolean>`users.suspended_at IS NOT NULL`.as('isAuthorSuspended'),
      sql<string[]>`ARRAY(
        SELECT DISTINCT reason FROM comment_reports
        WHERE comment_id = comments.id AND NOT is_cleared AND reason <> '' ORDER BY reason
      )`.as('reasons'),
    ])
    .where('queuedAt', 'is not', null)
    .$narrowType<{ queuedAt: NotNull }>();
  return fetchPageByTime(
    query,
    { sortColumns: ['queuedAt', 'comments.id'], cursor, pageSize: PAGE_SIZE },
    (row) => ({ ...row, isFlagged: hasFlaggedWords(row.text) }),
  );
}

/** Reads in one statement, so that `revision` is that of the returned text. */
export async function findCaseForReview(
  db: Database,
  caseId: string,
): Promise<Pick<CaseReview, 'case' | 'revision' | 'isAuthorSuspended'> | undefined> {
  const row = await selectCases(db)
    .leftJoin('users', 'users.id', 'cases.authorId')
    .select('users.suspendedAt')
    .where('cases.id', '=', caseId)
    .executeTakeFirst();
  if (!row) return undefined;
  return { case: toCase(row), revision: row.revision, isAuthorSuspended: row.suspendedAt !== null };
}
