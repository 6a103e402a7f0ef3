import { noop, useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { keyBy } from 'es-toolkit/array';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { QUERY_KEYS } from '@/constants/queryKeys';
import type { CaseSummary } from '@/models/case';
import type { Library } from '@/models/library';
import { getVisibleCaseIds, getVisibleLibrary } from '@/stores/libraryStore';

import { useCurrentUserId, useHasActiveSession } from '../account/useSession';
import { useUserCases } from '../cases/useUserCases';
import { useRuntime, useStores } from '../common/useRuntime';

/** Runs the sync engine on sign-in, on foreground and on reconnect. The data goes to the store. */
export function useLibrarySync(): UseQueryResult<null> {
  const { syncEngine } = useRuntime();
  return useQuery({
    queryKey: [QUERY_KEYS.library, useCurrentUserId()],
    enabled: useHasActiveSession(),
    queryFn: () => syncEngine.synchronize().then(() => null),
    staleTime: 0,
    refetchOnMount: false,
    meta: { errorToast: 'none' },
  });
}

/** A sync that the user asked for, so a failure shows a toast. */
export function useRefreshLibrary(): () => Promise<void> {
  const { syncEngine } = useRuntime();
  const { mutateAsync } = useMutation({ mutationFn: syncEngine.synchronize });
  return () => mutateAsync().catch(noop);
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
