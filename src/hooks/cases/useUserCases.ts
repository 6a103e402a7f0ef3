import { useSyncExternalStore } from 'react';

import type { CaseSummary } from '@/models/case';

import { useRuntime } from '../common/useRuntime';

/** The phone's copies of the viewed, saved and Found cases and of the trip stops. */
export function useUserCases(): CaseSummary[] {
  const { caseCache } = useRuntime();
  return useSyncExternalStore(caseCache.subscribeToUserCases, caseCache.getUserCases);
}

export function useUserCase(caseId: string | undefined): CaseSummary | undefined {
  const { caseCache } = useRuntime();
  return useSyncExternalStore(caseCache.subscribeToUserCases, () =>
    caseId ? caseCache.getUserCases().find(({ id }) => id === caseId) : undefined,
  );
}
