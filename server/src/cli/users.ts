import { OperatorError } from '../common/operatorError.js';
import type { Database } from '../db/database.js';
import { findUserByEmail } from '../modules/users/users.repository.js';
import type { User } from '../modules/users/users.schemas.js';

/** Returns the user for an email address as the operator typed it, or throws. */
export async function getUserByEmail(db: Database, email: string): Promise<User> {
  const user = await findUserByEmail(db, email.trim().toLowerCase());
  if (!user) throw new OperatorError(`No user has email "${email}". They must sign in once.`);
  return user;
}
