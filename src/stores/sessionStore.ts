import { z } from 'zod';
import type { StoreApi } from 'zustand';

import type { User } from '@/models/account';
import type { KeyValueStorage } from '@/models/dependencies';
import { createPartialSchema, USER_KEY_PREFIX } from '@/services/storage/records';

import { createPersistedStore } from './createPersistedStore';

export interface SessionState {
  /** The user whose data is on the phone. */
  user: User | null;
  /** The server rejected the token. The user's data stays until they sign in again or out. */
  isExpired: boolean;
  /** When `user` first signed in on this phone. */
  signedInAtMs: number;
  /** The achievements whose unlock this phone has shown. */
  celebratedCodes: string[];
  /** The server has not answered the receipt of a purchase or a restore. */
  isClaimPending: boolean;
  /** The server has not answered DELETE /me, so a rejected token means that it succeeded. */
  isDeletionPending: boolean;
}

/** Returns undefined while nobody is signed in or the token has expired. */
export function getActiveUserId({ user, isExpired }: SessionState): string | undefined {
  return isExpired ? undefined : user?.id;
}

export function hasActiveSession(state: SessionState): boolean {
  return getActiveUserId(state) !== undefined;
}

const userSchema = createPartialSchema<User>({
  id: z.string(),
  displayName: z.string(),
  premiumExpiresAt: z.iso.datetime().nullable(),
});

const stateSchema: z.ZodType<SessionState> = z.object({
  user: userSchema.nullable().catch(null),
  isExpired: z.boolean().catch(false),
  signedInAtMs: z.number().catch(0),
  celebratedCodes: z.array(z.string()).catch([]),
  isClaimPending: z.boolean().catch(false),
  isDeletionPending: z.boolean().catch(false),
});

export function createSessionStore(storage: KeyValueStorage): StoreApi<SessionState> {
  return createPersistedStore(storage, `${USER_KEY_PREFIX}session`, stateSchema);
}
