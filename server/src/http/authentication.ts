import type { Request } from 'express';
import { ApiError } from '../common/apiError.js';
import type { Database } from '../db/database.js';
import { authenticateToken } from '../modules/auth/sessions.service.js';
import type { User } from '../modules/users/users.schemas.js';

/** Who may call a route. */
export type Access = 'public' | 'user' | 'moderator';
export type UserFor<Level extends Access> = Level extends 'public' ? User | undefined : User;

export function getBearerToken(request: Request): string | undefined {
  return request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];
}

/** Returns the caller. A public route treats an invalid token as none, so browsing outlives a session. */
export async function authorizeRequest<Level extends Access>(
  db: Database,
  request: Request,
  access: Level,
): Promise<UserFor<Level>> {
  const token = getBearerToken(request);
  const user = token ? await authenticateToken(db, token) : undefined;
  if (access !== 'public' && !user) {
    throw new ApiError('unauthenticated', 'The bearer token is missing, revoked or expired');
  }
  if (access === 'moderator' && user?.role !== 'moderator') {
    throw new ApiError('forbidden', 'This route requires the moderator role');
  }
  return user as UserFor<Level>;
}
