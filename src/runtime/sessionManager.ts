import type { QueryClient } from '@tanstack/react-query';

import type { SignInResult, User } from '@/models/account';
import type { KeyValueStorage, TokenStore } from '@/models/dependencies';
import type { CaseCache } from '@/services/storage/caseCache';
import { removeUserRecords, USER_KEY_PREFIX } from '@/services/storage/records';
import { resetUserStores, type AppStores } from '@/stores/appStores';
import { hasActiveSession } from '@/stores/sessionStore';

/** The id of the user who owns the stored records. It outlives a damaged session record. */
const OWNER_ID_KEY = `${USER_KEY_PREFIX}owner-id`;

export interface SessionManager {
  getToken: () => string | null;
  /** Keeps the phone's data for the same user, and clears it first for another one. */
  startSession: (session: SignInResult) => void;
  /** Ignores a reply about a user who has since signed out. */
  updateUser: (user: User) => void;
  /** Ignores a token that a newer sign-in has replaced. */
  expireToken: (token: string) => void;
  /** Removes the token and all of the user's data from the phone. */
  endSession: () => Promise<void>;
  /** Ends the session of a deleted account, and tells the user. */
  completeDeletion: () => Promise<void>;
}

interface SessionManagerOptions {
  storage: KeyValueStorage;
  tokenStore: TokenStore;
  stores: AppStores;
  caseCache: CaseCache;
  queryClient: QueryClient;
}

export function createSessionManager(options: SessionManagerOptions): SessionManager {
  const { storage, tokenStore, stores, caseCache, queryClient } = options;
  const { session } = stores;

  // The iOS keychain outlives an uninstall, and a restored backup has a user but no token.
  let currentToken = hasActiveSession(session.getState()) ? tokenStore.getToken() : null;
  if (session.getState().user && currentToken === null) session.setState({ isExpired: true });

  function isCurrentUser(user: User): boolean {
    return session.getState().user?.id === user.id;
  }

  function clearUserData(): void {
    stores.sessionEnd.setState(({ endCount }) => ({ endCount: endCount + 1 }));
    queryClient.clear();
    resetUserStores(stores);
    caseCache.releaseUserReferences();
    removeUserRecords(storage);
  }

  async function endSession(): Promise<void> {
    currentToken = null;
    clearUserData();
    await tokenStore.deleteToken();
  }

  async function completeDeletion(): Promise<void> {
    await endSession();
    stores.toast.getState().showToast({ message: 'Your account has been deleted.' });
  }

  return {
    getToken: () => currentToken,
    startSession: ({ token, user }) => {
      const ownerId = storage.getString(OWNER_ID_KEY);
      if (ownerId !== undefined && ownerId !== user.id) clearUserData();
      storage.set(OWNER_ID_KEY, user.id);
      const signedInAtMs = isCurrentUser(user) ? session.getState().signedInAtMs : Date.now();
      tokenStore.setToken(token);
      currentToken = token;
      session.setState({ user, isExpired: false, signedInAtMs });
      // Replies that were loaded without a token lack the user's own cases and blocks.
      void queryClient.invalidateQueries({}, { cancelRefetch: false });
    },
    updateUser: (user) => {
      if (isCurrentUser(user)) session.setState({ user, isDeletionPending: false });
    },
    expireToken: (token) => {
      if (token !== currentToken) return;
      currentToken = null;
      if (session.getState().isDeletionPending) void completeDeletion();
      else session.setState({ isExpired: true });
    },
    endSession,
    completeDeletion,
  };
}
