// Each hook returns the offline catalog's result until the server's reply arrives.

import { keepPreviousData, skipToken, useQuery, type QueryMeta } from '@tanstack/react-query';
import { useCallback, useState } from 'react';

import { QUERY_KEYS } from '@/constants/queryKeys';
import type { CaseSummary, MapMarkers, NearbyCase, SearchResults } from '@/models/case';
import type { Coverage } from '@/models/download';
import {
  getMapMarkers,
  listCasesInView,
  listNearbyCases,
  searchPlaces,
  type AreaQuery,
  type NearbyQuery,
} from '@/services/api/cases';
import { getNearbyBox } from '@/services/downloads/offlineCatalog';

import { usePagedQuery, type ListQuery, type PagedQueryOptions } from '../common/usePagedQuery';
import { useRuntime } from '../common/useRuntime';
import { useDownloads, useOfflineCatalog } from '../downloads/useDownloads';
import { useOfflineFallback } from '../downloads/useOfflineFallback';

const NO_MARKERS: MapMarkers = { pins: [], clusters: [] };

interface MapMarkersQuery {
  markers: MapMarkers;
  offlineCoverage: Coverage | undefined;
}

interface SearchQuery {
  data: SearchResults | undefined;
  error: Error | null;
  refetch: () => Promise<unknown>;
  offlineCoverage: Coverage | undefined;
}

/** A failed request needs no toast where a download answers in its place. */
function getQueryMeta(coverage: Coverage): QueryMeta {
  return { errorToast: coverage === 'none' ? 'all' : 'none' };
}

/** Each area has its own query key, so a slow reply never overwrites a newer one. */
export function useMapMarkers(area: AreaQuery | undefined): MapMarkersQuery {
  const { api, caseCache } = useRuntime();
  const catalog = useOfflineCatalog();
  const { bbox, filter } = area ?? {};
  const coverage = bbox ? catalog.getCoverage(bbox) : 'none';
  const query = useQuery({
    queryKey: [QUERY_KEYS.cases, 'markers', area],
    queryFn: area
      ? async ({ signal }) => {
          const markers = await getMapMarkers(api, area, signal);
          caseCache.updateCases(markers.pins);
          return markers;
        }
      : skipToken,
    meta: getQueryMeta(coverage),
  });

  const [lastReply, setLastReply] = useState(NO_MARKERS);
  if (query.data && query.data !== lastReply) setLastReply(query.data);

  // Outside the downloads, the pins of the last reply stay on the map.
  const extraCases = coverage === 'full' ? undefined : lastReply.pins;
  const { offlineData, offlineCoverage } = useOfflineFallback(
    query,
    coverage,
    useCallback(
      () => bbox && filter && catalog.getMapMarkers({ bbox, filter }, extraCases),
      [bbox, catalog, extraCases, filter],
    ),
  );

  // The phone cannot recount the server's clusters, so they stay while a reply is still expected.
  const keepsClusters = lastReply.clusters.length > 0 && coverage !== 'full' && !offlineCoverage;
  return { markers: offlineData && !keepsClusters ? offlineData : lastReply, offlineCoverage };
}

function useCaseList<Item extends CaseSummary>(
  { queryKey, getPage }: PagedQueryOptions<Item>,
  coverage: Coverage,
  listOfflineCases: () => Item[],
): ListQuery<Item> {
  const { caseCache } = useRuntime();
  const query = usePagedQuery({
    queryKey,
    getPage: async (request) => {
      const page = await getPage(request);
      caseCache.updateCases(page.items);
      return page;
    },
    meta: getQueryMeta(coverage),
  });
  const { offlineData, offlineCoverage } = useOfflineFallback(query, coverage, listOfflineCases);
  if (!offlineData) return query;

  // Only a complete download can show that an area has no cases.
  const data = offlineData.length > 0 || coverage === 'full' ? offlineData : undefined;
  return { ...query, data, offlineCoverage, hasNextPage: false, isFetchNextPageError: false };
}

export function useCasesInView(area: AreaQuery): ListQuery<CaseSummary> {
  const { api } = useRuntime();
  const catalog = useOfflineCatalog();
  const { bbox, filter } = area;
  return useCaseList(
    {
      queryKey: [QUERY_KEYS.cases, 'in-view', area],
      getPage: (request) => listCasesInView(api, area, request),
    },
    catalog.getCoverage(bbox),
    useCallback(() => catalog.listCasesInView({ bbox, filter }), [bbox, catalog, filter]),
  );
}

export function useNearbyCases(query: NearbyQuery): ListQuery<NearbyCase> {
  const { api } = useRuntime();
  const catalog = useOfflineCatalog();
  const { origin, radiusMi, filter } = query;
  return useCaseList(
    {
      queryKey: [QUERY_KEYS.cases, 'nearby', query],
      getPage: (request) => listNearbyCases(api, query, request),
    },
    catalog.getCoverage(getNearbyBox(query)),
    useCallback(
      () => catalog.listNearbyCases({ origin, radiusMi, filter }),
      [catalog, filter, origin, radiusMi],
    ),
  );
}

/** `resultKinds` names the lists that the caller shows. */
export function useSearchResults(
  searchText: string,
  resultKinds: (keyof SearchResults)[],
): SearchQuery {
  const { api, caseCache } = useRuntime();
  const catalog = useOfflineCatalog();
  const coverage = useDownloads().length > 0 ? 'partial' : 'none';
  const query = useQuery({
    queryKey: [QUERY_KEYS.cases, 'search', searchText],
    queryFn: async ({ signal }) => {
      const results = await searchPlaces(api, searchText, signal);
      caseCache.updateCases(results.cases);
      return results;
    },
    placeholderData: keepPreviousData,
    meta: getQueryMeta(coverage),
  });
  const { offlineData, offlineCoverage } = useOfflineFallback(
    query,
    coverage,
    useCallback(() => catalog.searchPlaces(searchText), [catalog, searchText]),
  );

  // The phone holds only part of the catalog, so it cannot show that nothing matches.
  const offlineMatches = resultKinds.some((kind) => offlineData?.[kind].length)
    ? offlineData
    : undefined;
  // Until a reply is slow, the previous reply stays, so that the list does not flicker.
  const data = offlineCoverage ? offlineMatches : (query.data ?? offlineMatches);
  return { data, error: query.error, refetch: query.refetch, offlineCoverage };
}
