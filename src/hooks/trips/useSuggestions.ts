import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { QUERY_KEYS } from '@/constants/queryKeys';
import type { Trip, TripSuggestion } from '@/models/trip';
import { listSuggestions, type SuggestionQuery } from '@/services/api/trips';

import { useRuntime } from '../common/useRuntime';

interface InsertableSuggestion extends TripSuggestion {
  /** The stops and suggestions that follow it. Unlike `insertIndex`, these outlast an insertion. */
  successorIds: string[];
}

/** The cases near the trip's route, in driving order. */
export function useSuggestions(
  trip: Trip,
  query: SuggestionQuery,
): UseQueryResult<InsertableSuggestion[]> {
  const { api } = useRuntime();
  return useQuery({
    queryKey: [QUERY_KEYS.cases, 'along-trip', trip.id, trip.version, query],
    queryFn: async ({ signal }) => {
      const suggestions = await listSuggestions(api, trip.id, query, signal);
      const caseIds = suggestions.map((suggestion) => suggestion.case.id);
      return suggestions.map((suggestion, index) => ({
        ...suggestion,
        successorIds: [...caseIds.slice(index + 1), ...trip.stopIds.slice(suggestion.insertIndex)],
      }));
    },
    placeholderData: keepPreviousData,
    meta: { errorToast: 'none' },
  });
}
