import { createStore, type StoreApi } from 'zustand';

import { SessionEndedError } from '@/services/api/errors';

/** A session ends on sign-out, and when another user signs in over an expired token. */
export interface SessionEndState {
  endCount: number;
}

export function createSessionEndStore(): StoreApi<SessionEndState> {
  return createStore<SessionEndState>(() => ({ endCount: 0 }));
}

/**
 * Returns a function that throws once the current session has ended. Work that waits calls it
 * before it continues, so that it never runs as the next user.
 */
export function createSessionGuard(store: StoreApi<SessionEndState>): () => void {
  const { endCount } = store.getState();
  return () => {
    if (store.getState().endCount !== endCount) {
      throw new SessionEndedError('The session that started the task has ended');
    }
  };
}
