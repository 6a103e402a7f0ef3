import { noop, useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { SignInResult, User } from '@/models/account';
import {
  deleteAccount,
  getCurrentUser,
  requestSignInCode,
  revokeSession,
  updateDisplayName,
  verifySignInCode,
} from '@/services/api/account';

import { useRuntime } from '../common/useRuntime';
import { useSessionGuard } from './useSession';

export function useRequestSignInCode(): UseMutationResult<void, Error, string> {
  const { api } = useRuntime();
  return useMutation({ mutationFn: (email) => requestSignInCode(api, email) });
}

export function useVerifySignInCode(email: string): UseMutationResult<SignInResult, Error, string> {
  const { api, sessionManager } = useRuntime();
  return useMutation({
    mutationFn: (code) => verifySignInCode(api, email, code),
    onSuccess: sessionManager.startSession,
    meta: { errorToast: 'transient' },
  });
}

export function useUpdateDisplayName(): UseMutationResult<User, Error, string> {
  const { api, sessionManager } = useRuntime();
  return useMutation({
    mutationFn: (displayName) => updateDisplayName(api, displayName),
    onSuccess: sessionManager.updateUser,
  });
}

export function useSignOut(): UseMutationResult<void, Error, void> {
  const { api, sessionManager } = useRuntime();
  return useMutation({
    mutationFn: () => {
      // Sign-out must work offline. The phone deletes its token, and the server's copy expires.
      revokeSession(api).catch(noop);
      return sessionManager.endSession();
    },
  });
}

export function useDeleteAccount(): UseMutationResult<void, Error, void> {
  const { api, sessionManager, stores } = useRuntime();
  const assertSameSession = useSessionGuard();
  return useMutation({
    mutationFn: async () => {
      // Without this check, a token that had already expired would read as a completed deletion.
      await getCurrentUser(api).finally(assertSameSession);
      stores.session.setState({ isDeletionPending: true });
      await deleteAccount(api).finally(assertSameSession);
    },
    onSuccess: sessionManager.completeDeletion,
  });
}
