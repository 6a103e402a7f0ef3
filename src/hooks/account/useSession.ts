import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useStore } from 'zustand';

import type { User } from '@/models/account';
import { createSessionGuard } from '@/stores/sessionEndStore';
import { hasActiveSession } from '@/stores/sessionStore';

import { useStores } from '../common/useRuntime';

/** The user whose data is on the phone, also while their token has expired. */
export function useCurrentUser(): User | null {
  return useStore(useStores().session, (state) => state.user);
}

/** Put this in the key of every query whose result belongs to one user. */
export function useCurrentUserId(): string | undefined {
  return useStore(useStores().session, (state) => state.user?.id);
}

export function useHasActiveSession(): boolean {
  return useStore(useStores().session, hasActiveSession);
}

export function useIsSessionExpired(): boolean {
  return useStore(useStores().session, (state) => state.isExpired);
}

/** A `navigationKey` that changes when a session ends, which discards the screens and their state. */
export function useSessionKey(): string {
  return useStore(useStores().sessionEnd, ({ endCount }) => String(endCount));
}

/** Returns a function that throws once the session in which the caller mounted has ended. */
export function useSessionGuard(): () => void {
  const { sessionEnd } = useStores();
  return useState(() => createSessionGuard(sessionEnd))[0];
}

/** Runs `action` now if the user has a valid token, and otherwise after they sign in. */
export function useRequireSignIn(): (action: () => void) => void {
  const navigation = useNavigation();
  const stores = useStores();
  return (action) => {
    if (hasActiveSession(stores.session.getState())) return action();
    stores.afterSignIn.setState({ action });
    navigation.navigate('SignIn');
  };
}
