import type { Database } from '../../db/database.js';
import type { Dependencies } from '../../dependencies.js';
import { deleteUnapprovedCases } from '../cases/cases.repository.js';
import { deleteOrphanedPhotos } from '../photos/photoCleanup.service.js';
import { createAccountDeletedError, runWithUserLock } from './userLock.js';
import { deleteUser, updateUser } from './users.repository.js';
import type { User } from './users.schemas.js';

export async function renameUser(db: Database, userId: string, displayName: string): Promise<User> {
  const user = await updateUser(db, userId, { displayName });
  if (!user) throw createAccountDeletedError();
  return user;
}

/** Foreign keys delete the user's other rows, and clear `authorId` on the cases that remain. */
export async function deleteAccount(dependencies: Dependencies, userId: string): Promise<void> {
  await runWithUserLock(dependencies.db, userId, async (transaction) => {
    await deleteUnapprovedCases(transaction, userId);
    await deleteUser(transaction, userId);
  });
  await deleteOrphanedPhotos(dependencies);
}
