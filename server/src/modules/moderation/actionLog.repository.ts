import type { Insertable } from 'kysely';
import type { Database } from '../../db/database.js';
import type { ModerationActions } from '../../db/tables.js';

/** Call it in the transaction of the action. */
export async function recordModerationAction(
  transaction: Database,
  action: Insertable<ModerationActions>,
): Promise<void> {
  await transaction.insertInto('moderationActions').values(action).execute();
}
