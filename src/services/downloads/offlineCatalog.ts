import type { CaseFilter, CaseSummary, MapMarkers, NearbyCase, SearchResults } from '@/models/case';
import type { Coverage, Download, Searchable } from '@/models/download';
import type { BoundingBox, Coordinates } from '@/models/geo';
import { containsPoint, getBoxCenter, getCircleBox, getCoverage } from '@/utils/boundingBox';
import { getCaseStatus } from '@/utils/case';
import { getDistanceM, METERS_PER_MILE } from '@/utils/geo';
import { toSearchableCase } from '@/utils/searchText';

import type { AreaQuery, NearbyQuery } from '../api/cases';
import type { CaseCache } from '../storage/caseCache';
import type { DownloadStorage } from './downloadStorage';
import { createMarkers } from './offlineMarkers';
import { searchIndex } from './offlineSearch';

/** Answers the discovery queries from downloads, and from viewed, saved, Found and trip cases. */
export interface OfflineCatalog {
  getCoverage: (bbox: BoundingBox) => Coverage;
  /** `extraCases` are shown too, unless the phone has its own copy. */
  getMapMarkers: (query: AreaQuery, extraCases?: CaseSummary[]) => MapMarkers;
  listCasesInView: (query: AreaQuery) => CaseSummary[];
  listNearbyCases: (query: NearbyQuery) => NearbyCase[];
  searchPlaces: (searchText: string) => SearchResults;
}

export function getNearbyBox({ origin, radiusMi }: NearbyQuery): BoundingBox {
  return getCircleBox(origin, radiusMi * METERS_PER_MILE);
}

function matchesFilter({ category, accessType }: CaseSummary, filter: CaseFilter): boolean {
  if (filter.isOpenAnyTime && accessType !== 'any_time') return false;
  return filter.categories.length === 0 || filter.categories.includes(category);
}

/** Nearest first, with ties in id order, as on the server. */
function sortByDistance(cases: CaseSummary[], origin: Coordinates): NearbyCase[] {
  return cases
    .map((caseSummary) => ({ ...caseSummary, distanceM: getDistanceM(origin, caseSummary) }))
    .sort((first, second) => first.distanceM - second.distanceM || (first.id < second.id ? -1 : 1));
}

export function createOfflineCatalog(
  downloads: Download[],
  downloadStorage: DownloadStorage,
  caseCache: CaseCache,
): OfflineCatalog {
  const downloadedBoxes = downloads.flatMap(({ boxes }) => boxes);
  const oldestFirst = [...downloads].sort(
    (first, second) => Date.parse(first.updatedAt) - Date.parse(second.updatedAt),
  );

  /** Of two copies of a case, the later one wins. The copy in `caseCache` is always the newest. */
  function mergeWithUserCases(cases: Searchable<CaseSummary>[]): Searchable<CaseSummary>[] {
    const casesById = new Map(cases.map((caseSummary) => [caseSummary.id, caseSummary]));
    for (const caseId of caseCache.getUserCaseIds()) {
      const userCase = caseCache.getCase(caseId);
      if (!userCase) continue;
      if (getCaseStatus(userCase) === 'approved') casesById.set(caseId, toSearchableCase(userCase));
      else casesById.delete(caseId);
    }
    return [...casesById.values()];
  }

  function findCases({ bbox, filter }: AreaQuery, extraCases: CaseSummary[] = []): CaseSummary[] {
    const downloadedCases = oldestFirst
      .filter(({ boxes }) => getCoverage(bbox, boxes) !== 'none')
      .flatMap(({ id }) => downloadStorage.getIndex(id).cases);
    return mergeWithUserCases([...extraCases.map(toSearchableCase), ...downloadedCases]).filter(
      (caseSummary) => containsPoint(bbox, caseSummary) && matchesFilter(caseSummary, filter),
    );
  }

  function listNearbyCases(query: NearbyQuery): NearbyCase[] {
    const candidates = findCases({ bbox: getNearbyBox(query), filter: query.filter });
    const radiusM = query.radiusMi * METERS_PER_MILE;
    return sortByDistance(candidates, query.origin).filter(({ distanceM }) => distanceM <= radiusM);
  }

  function searchPlaces(searchText: string): SearchResults {
    const indexes = oldestFirst.map(({ id }) => downloadStorage.getIndex(id));
    const cases = mergeWithUserCases(indexes.flatMap((index) => index.cases));
    return searchIndex({ cases, places: indexes.flatMap((index) => index.places) }, searchText);
  }

  return {
    getCoverage: (bbox) => getCoverage(bbox, downloadedBoxes),
    getMapMarkers: (query, extraCases) => createMarkers(findCases(query, extraCases), query.bbox),
    listCasesInView: (query) => sortByDistance(findCases(query), getBoxCenter(query.bbox)),
    listNearbyCases,
    searchPlaces,
  };
}
