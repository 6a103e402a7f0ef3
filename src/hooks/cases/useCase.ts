import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { QUERY_KEYS } from '@/constants/queryKeys';
import type { Case, CaseSummary } from '@/models/case';
import type { AppRuntime } from '@/runtime/appRuntime';
import { getCase } from '@/services/api/cases';
import { hasStatus } from '@/services/api/errors';
import { getCaseStatus } from '@/utils/case';

import { useRuntime } from '../common/useRuntime';

async function loadCase(
  { api, caseCache }: AppRuntime,
  caseId: string,
  signal: AbortSignal,
): Promise<Case | CaseSummary> {
  try {
    const fullCase = await getCase(api, caseId, signal);
    caseCache.putCase(fullCase);
    caseCache.recordView(fullCase);
    return fullCase;
  } catch (error) {
    if (!hasStatus(error, 404)) throw error;
    caseCache.markUnlisted(caseId);
    const cachedCase = caseCache.getCase(caseId);
    if (!cachedCase) throw error;
    return cachedCase;
  }
}

/** Starts from the phone's copy, which may be only a summary, and refreshes it. */
export function useCase(caseId: string): UseQueryResult<Case | CaseSummary> {
  const runtime = useRuntime();
  return useQuery({
    queryKey: [QUERY_KEYS.cases, 'detail', caseId],
    queryFn: async ({ client, signal }) => {
      const previousCase = runtime.caseCache.getCase(caseId);
      const caseRecord = await loadCase(runtime, caseId, signal);
      // The map and the lists under this screen were loaded with the previous status.
      if (previousCase && getCaseStatus(previousCase) !== getCaseStatus(caseRecord)) {
        void client.invalidateQueries({ queryKey: [QUERY_KEYS.cases] }, { cancelRefetch: false });
      }
      return caseRecord;
    },
    initialData: () => runtime.caseCache.getCase(caseId),
    initialDataUpdatedAt: 0,
    // `caseCache` has other writers, so an unused in-memory copy could be older than it.
    gcTime: 0,
    meta: { errorToast: 'transient' },
  });
}
