import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import type { StoreApi } from 'zustand';

import type { DeferredActionState } from '@/stores/deferredActionStore';

/**
 * For a gate screen, such as sign-in. Returns the function that closes the screen and runs the
 * action that opened it. Leaving the screen in any other way discards the action.
 */
export function useCompleteGate(store: StoreApi<DeferredActionState>): () => void {
  const navigation = useNavigation();
  useEffect(
    () => navigation.addListener('beforeRemove', () => store.setState({ action: null })),
    [navigation, store],
  );
  return () => {
    const { action } = store.getState();
    navigation.goBack();
    action?.();
  };
}
