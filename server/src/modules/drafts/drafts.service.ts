import type { Selectable } from 'kysely';
import { ApiError } from '../../common/apiError.js';
import { createPage, type Page } from '../../common/pagination.js';
import type { Database } from '../../db/database.js';
import type { CaseDrafts } from '../../db/tables.js';
import { updateCase } from '../cases/cases.repository.js';
import type { Case } from '../cases/cases.schemas.js';
import { getApprovedCase } from '../cases/cases.service.js';
import { getLocality } from '../cases/locality.js';
import { recordModerationAction } from '../moderation/actionLog.repository.js';
import { createCaseFromForm } from '../submissions/caseForm.service.js';
import { findPossibleDuplicates } from '../submissions/duplicates.repository.js';
import { runWithUserLock } from '../users/userLock.js';
import {
  deleteDraft,
  findDraft,
  findDrafts,
  hasImportedRow,
  type DraftRow,
} from './drafts.repository.js';
import type {
  CaseDraft,
  CaseDraftSummary,
  DraftListQuery,
  DraftPublication,
} from './drafts.schemas.js';

const PAGE_SIZE = 30;

export async function listDrafts(
  db: Database,
  query: DraftListQuery,
): Promise<Page<CaseDraftSummary>> {
  const rows = await findDrafts(db, query, PAGE_SIZE + 1);
  const { items, nextCursor } = createPage(rows, PAGE_SIZE, (row) => row.queuePosition);
  return { items: await Promise.all(items.map((row) => addLocality(db, row))), nextCursor };
}

export async function getDraft(db: Database, draftId: string): Promise<CaseDraft> {
  const row = await findDraft(db, draftId);
  if (!row) throw createDraftNotFoundError(draftId);
  return { ...(await addLocality(db, row)), duplicates: await findPossibleDuplicates(db, row) };
}

export async function discardDraft(
  db: Database,
  moderatorId: string,
  draftId: string,
): Promise<void> {
  await runWithUserLock(db, moderatorId, async (transaction) => {
    await dequeueDraft(transaction, draftId);
    await recordModerationAction(transaction, {
      type: 'discard_draft',
      moderatorId,
      importedRowId: draftId,
    });
  });
}

/** The case also gets the draft's fields that the form lacks, where they still apply. */
export function publishDraft(
  db: Database,
  moderatorId: string,
  draftId: string,
  { verification, ...form }: DraftPublication,
): Promise<Case> {
  return runWithUserLock(db, moderatorId, async (transaction) => {
    const draft = await dequeueDraft(transaction, draftId);
    const caseId = await createCaseFromForm(transaction, form, moderatorId, {
      status: 'approved',
      source: 'imported',
      credit: draft.credit,
      verification: verification ?? draft.verification ?? undefined,
      coverScene: form.category === draft.category ? draft.coverScene : null,
      moderatedAt: new Date(),
    });
    if (draft.locality && form.lat === draft.lat && form.lng === draft.lng) {
      await updateCase(transaction, caseId, { locality: draft.locality });
    }
    await recordModerationAction(transaction, {
      type: 'publish_draft',
      moderatorId,
      caseId,
      importedRowId: draftId,
    });
    return getApprovedCase(transaction, caseId);
  });
}

/** Deletes the draft and returns it. Of two concurrent decisions, the second gets 409. */
async function dequeueDraft(
  transaction: Database,
  draftId: string,
): Promise<Selectable<CaseDrafts>> {
  const draft = await deleteDraft(transaction, draftId);
  if (draft) return draft;
  if (!(await hasImportedRow(transaction, draftId))) throw createDraftNotFoundError(draftId);
  throw new ApiError('already_decided', `Draft ${draftId} is already published or discarded`);
}

async function addLocality(db: Database, row: DraftRow): Promise<DraftRow & { locality: string }> {
  return { ...row, locality: row.locality ?? (await getLocality(db, row)) };
}

function createDraftNotFoundError(draftId: string): ApiError {
  return new ApiError('draft_not_found', `No draft has id ${draftId}`);
}
