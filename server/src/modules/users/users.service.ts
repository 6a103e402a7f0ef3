import type { Database } from '../../db/database.js';
import type { Dependencies } from '../../dependencies.js';
import { deleteUnapprovedCases } from '../cases/cases.repository.js';
import { deleteOrphanedPhotos } from '../photos/photoCleanup.service.js';
import { runAsContributor, runWithUserLock } from './userLock.js';
import { deleteUser, updateUser } from './users.repository.js';
import type { User } from './users.schemas.js';

/** A name appears beside the user's comments, so changing it counts as posting. */
export function renameUser(db: Database, userId: string, displayName: string): Promise<User> {
  return runAsContributor(db, userId, (transaction) =>
    updateUser(transaction, userId, { displayName }),
  );
}

/** Foreign keys delete the user's other rows, and clear `authorId` on the cases that remain. */
export async function deleteAccount(dependencies: Dependencies, userId: string): Promise<void> {
  await runWithUserLock(dependencies.db, userId, async (transaction) => {
    await deleteUnapprovedCases(transaction, userId);
    await deleteUser(transaction, userId);
  });
  await deleteOrphanedPhotos(dependencies);
}
