import type { Database } from '../../db/database.js';
import { assertCaseVisible, getEverApprovedCase } from '../cases/cases.service.js';
import { runWithUserLock } from '../users/userLock.js';
import { upsertSave } from './saves.repository.js';
import type { SavedCase } from './saves.schemas.js';

export function saveCase(db: Database, userId: string, caseId: string): Promise<SavedCase> {
  return runWithUserLock(db, userId, async (transaction, user) => {
    const caseRecord = await getEverApprovedCase(transaction, caseId);
    await assertCaseVisible(transaction, caseRecord, user);
    return { caseId, savedAt: await upsertSave(transaction, userId, caseId), case: caseRecord };
  });
}
