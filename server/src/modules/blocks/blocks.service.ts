import { ApiError } from '../../common/apiError.js';
import type { Database } from '../../db/database.js';
import { runWithUserLock } from '../users/userLock.js';
import { insertBlock } from './blocks.repository.js';

export async function blockUser(db: Database, blockerId: string, blockedId: string): Promise<void> {
  if (blockedId === blockerId) throw new ApiError('forbidden', 'userId must not be the caller');
  await runWithUserLock(db, blockerId, (transaction) =>
    insertBlock(transaction, blockerId, blockedId),
  );
}
