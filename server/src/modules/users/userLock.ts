import { retry } from 'es-toolkit';
import pg from 'pg';
import { ApiError } from '../../common/apiError.js';
import type { Database } from '../../db/database.js';
import { findUserForUpdate } from './users.repository.js';
import type { User } from './users.schemas.js';

const DEADLOCK_SQLSTATE = '40P01';
const MAX_DEADLOCK_RETRY_COUNT = 2;

/**
 * Runs `action` in a transaction that holds a lock on the user's row, so that a quota or a count
 * cannot change between reading it and writing. After a deadlock, as with the cascade of another
 * user's account deletion, `action` runs again, so it must have no effect outside the database.
 */
export function runWithUserLock<Result>(
  db: Database,
  userId: string,
  action: (transaction: Database, user: User) => Promise<Result>,
): Promise<Result> {
  async function lockAndRunAction(transaction: Database): Promise<Result> {
    const user = await findUserForUpdate(transaction, userId);
    if (!user) throw createAccountDeletedError();
    return action(transaction, user);
  }

  return retry(() => db.transaction().execute(lockAndRunAction), {
    retries: MAX_DEADLOCK_RETRY_COUNT,
    shouldRetry: (error) => error instanceof pg.DatabaseError && error.code === DEADLOCK_SQLSTATE,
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
