import { ApiError } from '../../common/apiError.js';
import type { Database } from '../../db/database.js';
import type { Dependencies } from '../../dependencies.js';
import { deleteUnapprovedCases } from '../cases/cases.repository.js';
import { deleteOrphanedPhotos } from '../photos/photoCleanup.service.js';
import { deleteUser, findUserForUpdate, updateUser } from './users.repository.js';
import type { User } from './users.schemas.js';

/**
 * Runs `action` in a transaction that holds a lock on the user's row, so that a quota or a count
 * cannot change between reading it and writing.
 */
export function runWithUserLock<Result>(
  db: Database,
  userId: string,
  action: (transaction: Database, user: User) => Promise<Result>,
): Promise<Result> {
  return db.transaction().execute(async (transaction) => {
    const user = await findUserForUpdate(transaction, userId);
    if (!user) throw createAccountDeletedError();
    return action(transaction, user);
  });
}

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

export function createAccountDeletedError(): ApiError {
  return new ApiError('unauthenticated', 'The account was deleted during the request');
}
