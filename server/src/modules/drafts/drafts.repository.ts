import { sql, type Insertable, type Selectable } from 'kysely';
import { countRows } from '../../common/countRows.js';
import type { Database } from '../../db/database.js';
import type { CaseDrafts, ImportedRows } from '../../db/tables.js';
import type { DraftListQuery } from './drafts.schemas.js';

const SOURCE_COLUMNS = ['importedRows.fileName', 'importedRows.rowNumber'] as const;

export type DraftRow = Selectable<CaseDrafts> & Pick<ImportedRows, 'fileName' | 'rowNumber'>;

export function findDrafts(
  db: Database,
  { q, cursor = 0 }: DraftListQuery,
  limit: number,
): Promise<DraftRow[]> {
  const queue = db.selectFrom('caseDrafts').selectAll().where('queuePosition', '>', cursor);
  // "+ 0" stops the planner from scanning the whole queue in order to find a rare word.
  const matches = q
    ? queue
        .where(sql<boolean>`search_words @@ get_word_prefix_query(${q})`)
        .orderBy(sql`queue_position + 0`)
    : queue.orderBy('queuePosition');
  return db
    .selectFrom(matches.limit(limit).as('drafts'))
    .innerJoin('importedRows', 'importedRows.id', 'drafts.id')
    .selectAll('drafts')
    .select(SOURCE_COLUMNS)
    .orderBy('queuePosition')
    .execute();
}

export function findDraft(db: Database, draftId: string): Promise<DraftRow | undefined> {
  return db
    .selectFrom('caseDrafts')
    .innerJoin('importedRows', 'importedRows.id', 'caseDrafts.id')
    .selectAll('caseDrafts')
    .select(SOURCE_COLUMNS)
    .where('caseDrafts.id', '=', draftId)
    .executeTakeFirst();
}

export async function hasImportedRow(db: Database, rowId: string): Promise<boolean> {
  return (await countRows(db.selectFrom('importedRows').where('id', '=', rowId))) > 0;
}

export async function insertDrafts(db: Database, drafts: Insertable<CaseDrafts>[]): Promise<void> {
  if (drafts.length > 0) await db.insertInto('caseDrafts').values(drafts).execute();
}

export function deleteDraft(
  db: Database,
  draftId: string,
): Promise<Selectable<CaseDrafts> | undefined> {
  return db.deleteFrom('caseDrafts').where('id', '=', draftId).returningAll().executeTakeFirst();
}
