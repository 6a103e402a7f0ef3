import type { Database } from '../../db/database.js';

export interface CodeHashes {
  emailHash: string;
  codeHash: string;
}

/** Replaces any earlier code for the same address. */
export async function upsertSignInCode(
  db: Database,
  { emailHash, codeHash }: CodeHashes,
  expiresAt: Date,
): Promise<void> {
  await db
    .insertInto('signInCodes')
    .values({ emailHash, codeHash, expiresAt })
    .onConflict((conflict) =>
      conflict.column('emailHash').doUpdateSet({ codeHash, expiresAt, attemptCount: 0 }),
    )
    .execute();
}

/**
 * Counts one attempt against an unexpired code, and returns whether it had one left. It is one
 * statement, so that simultaneous attempts cannot exceed `maxAttemptCount`.
 */
export async function claimAttempt(
  db: Database,
  emailHash: string,
  maxAttemptCount: number,
): Promise<boolean> {
  const { numUpdatedRows } = await db
    .updateTable('signInCodes')
    .set((eb) => ({ attemptCount: eb('attemptCount', '+', 1) }))
    .where('emailHash', '=', emailHash)
    .where('attemptCount', '<', maxAttemptCount)
    .where('expiresAt', '>', new Date())
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}

/** Returns whether a code matched. Of simultaneous calls, only one gets true. */
export async function deleteMatchingCode(
  db: Database,
  { emailHash, codeHash }: CodeHashes,
): Promise<boolean> {
  const { numDeletedRows } = await db
    .deleteFrom('signInCodes')
    .where('emailHash', '=', emailHash)
    .where('codeHash', '=', codeHash)
    .executeTakeFirstOrThrow();
  return numDeletedRows > 0;
}

export async function deleteExpiredSignInCodes(db: Database): Promise<void> {
  await db.deleteFrom('signInCodes').where('expiresAt', '<', new Date()).execute();
}
