import { useStore } from 'zustand';

import { isOnline } from '@/stores/connectivityStore';

import { useStores } from './useRuntime';

export function useIsOnline(): boolean {
  return useStore(useStores().connectivity, isOnline);
}
