import { keepPreviousData, skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { QUERY_KEYS } from '@/constants/queryKeys';
import type { CaseSummary, MapMarkers, NearbyCase, SearchResults } from '@/models/case';
import {
  getMapMarkers,
  listCasesInView,
  listNearbyCases,
  searchPlaces,
  type AreaQuery,
  type NearbyQuery,
} from '@/services/api/cases';

import { usePagedQuery, type PagedQuery } from '../common/usePagedQuery';
import { useRuntime } from '../common/useRuntime';

/** Each area has its own query key, so a slow reply never overwrites a newer one. */
export function useMapMarkers(area: AreaQuery | undefined): UseQueryResult<MapMarkers> {
  const { api } = useRuntime();
  return useQuery({
    queryKey: [QUERY_KEYS.cases, 'markers', area],
    queryFn: area ? ({ signal }) => getMapMarkers(api, area, signal) : skipToken,
    placeholderData: keepPreviousData,
  });
}

export function useCasesInView(area: AreaQuery): PagedQuery<CaseSummary> {
  const { api } = useRuntime();
  return usePagedQuery({
    queryKey: [QUERY_KEYS.cases, 'in-view', area],
    getPage: (request) => listCasesInView(api, area, request),
  });
}

export function useNearbyCases(query: NearbyQuery): PagedQuery<NearbyCase> {
  const { api } = useRuntime();
  return usePagedQuery({
    queryKey: [QUERY_KEYS.cases, 'nearby', query],
    getPage: (request) => listNearbyCases(api, query, request),
  });
}

export function useSearchResults(searchText: string): UseQueryResult<SearchResults> {
  const { api } = useRuntime();
  return useQuery({
    queryKey: [QUERY_KEYS.cases, 'search', searchText],
    queryFn: ({ signal }) => searchPlaces(api, searchText, signal),
    placeholderData: keepPreviousData,
  });
}
