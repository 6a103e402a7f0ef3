import { ApiError } from '../../common/apiError.js';
import type { Database } from '../../db/database.js';
import { findUserForUpdate } from './users.repository.js';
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

/** `runWithUserLock` for posting and reporting, which a suspended user may not do. */
export function runAsContributor<Result>(
  db: Database,
  userId: string,
  action: (transaction: Database, user: User) => Promise<Result>,
): Promise<Result> {
  return runWithUserLock(db, userId, (transaction, user) => {
    if (user.isSuspended) throw new ApiError('account_suspended', 'The caller is suspended');
    return action(transaction, user);
  });
}

export function createAccountDeletedError(): ApiError {
  return new ApiError('unauthenticated', 'The account was deleted during the request');
}
