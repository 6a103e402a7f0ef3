import { type UseQueryResult } from '@tanstack/react-query';
import { keyBy } from 'es-toolkit/array';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { QUERY_KEYS } from '@/constants/queryKeys';
import type { CaseSummary } from '@/models/case';
import type { Library } from '@/models/library';
import { getVisibleCaseIds, getVisibleLibrary } from '@/stores/libraryStore';

import { useUserSync } from '../account/useUserSync';
import { useUserCases } from '../cases/useUserCases';
import { useRuntime, useStores } from '../common/useRuntime';

/** Runs the sync engine on sign-in, on foreground and on reconnect. The data goes to the store. */
export function useLibrarySync(): UseQueryResult<null> {
  const { syncEngine } = useRuntime();
  return useUserSync([QUERY_KEYS.library], syncEngine.synchronize, {
    staleTime: 0,
    refetchOnMount: false,
  });
}

export function useIsInLibrary(list: keyof Library, caseId: string): boolean {
  return useStore(useStores().library, (state) => caseId in getVisibleLibrary(state)[list]);
}

export function useHasQueuedAction(caseId: string): boolean {
  return useStore(useStores().library, ({ queue }) =>
    queue.some((action) => action.caseId === caseId),
  );
}

/** Newest first. */
export function useLibraryCaseIds(list: keyof Library): string[] {
  return useStore(
    useStores().library,
    useShallow((state) => getVisibleCaseIds(state, list)),
  );
}

/** Newest first. */
export function useLibraryCases(list: keyof Library): CaseSummary[] {
  const { caseCache } = useRuntime();
  const caseIds = useLibraryCaseIds(list);
  const userCases = useUserCases();
  return useMemo(() => {
    const casesById = keyBy(userCases, ({ id }) => id);
    // `userCases` lacks a case when the record of its references is damaged.
    return caseIds.flatMap((caseId) => casesById[caseId] ?? caseCache.getCase(caseId) ?? []);
  }, [caseCache, caseIds, userCases]);
}
