import { uniqBy } from 'es-toolkit/array';

import type { CaseFilter, CaseSummary, MapMarkers, NearbyCase, SearchResults } from '@/models/case';
import type { Coverage, Download, Searchable } from '@/models/download';
import type { BoundingBox, Coordinates } from '@/models/geo';
import { containsPoint, getBoxCenter, getCircleBox, getCoverage } from '@/utils/boundingBox';
import { isListedCase } from '@/utils/case';
import { getDistanceM, METERS_PER_MILE } from '@/utils/geo';
import { parseSearchTerms, toSearchableCase } from '@/utils/searchText';

import type { AreaQuery, NearbyQuery } from '../api/cases';
import type { CaseCache } from '../storage/caseCache';
import type { DownloadStorage } from './downloadStorage';
import { createMarkers } from './offlineMarkers';
import { searchIndex, selectCandidates } from './offlineSearch';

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

interface UserIndex {
  source: CaseSummary[];
  listedCases: Searchable<CaseSummary>[];
  caseIds: Set<string>;
}

function createUserIndex(source: CaseSummary[]): UserIndex {
  return {
    source,
    listedCases: source.filter(isListedCase).map(toSearchableCase),
    caseIds: new Set(source.map(({ id }) => id)),
  };
}

export function createOfflineCatalog(
  downloads: Download[],
  downloadStorage: DownloadStorage,
  caseCache: CaseCache,
): OfflineCatalog {
  const downloadedBoxes = downloads.flatMap(({ boxes }) => boxes);
  const newestFirst = [...downloads].sort(
    (first, second) => Date.parse(second.updatedAt) - Date.parse(first.updatedAt),
  );
  let userIndex: UserIndex | undefined;

  /** The user's copy of a case is never older than an index, so it replaces every other copy. */
  function getUserIndex(): UserIndex {
    const userCases = caseCache.getUserCases();
    if (userIndex?.source !== userCases) userIndex = createUserIndex(userCases);
    return userIndex;
  }

  function findCases({ bbox, filter }: AreaQuery, extraCases: CaseSummary[] = []): CaseSummary[] {
    const { listedCases, caseIds } = getUserIndex();

    function isMatch(caseSummary: CaseSummary): boolean {
      return containsPoint(bbox, caseSummary) && matchesFilter(caseSummary, filter);
    }

    const downloadedCases = newestFirst
      .filter(({ boxes }) => getCoverage(bbox, boxes) !== 'none')
      .flatMap(({ id }) => downloadStorage.getIndex(id).cases.filter(isMatch));
    const otherCases = uniqBy([...downloadedCases, ...extraCases.filter(isMatch)], ({ id }) => id);
    return [...listedCases.filter(isMatch), ...otherCases.filter(({ id }) => !caseIds.has(id))];
  }

  function listNearbyCases(query: NearbyQuery): NearbyCase[] {
    const candidates = findCases({ bbox: getNearbyBox(query), filter: query.filter });
    const radiusM = query.radiusMi * METERS_PER_MILE;
    return sortByDistance(candidates, query.origin).filter(({ distanceM }) => distanceM <= radiusM);
  }

  function searchPlaces(searchText: string): SearchResults {
    const { listedCases, caseIds } = getUserIndex();
    const terms = parseSearchTerms(searchText);
    const indexes = newestFirst.map(({ id }) => downloadStorage.getIndex(id));
    const places = indexes.flatMap((index) => selectCandidates(index.places, terms));
    const downloadedCases = indexes
      .flatMap((index) => selectCandidates(index.cases, terms))
      .filter(({ id }) => !caseIds.has(id));
    return searchIndex({ cases: [...listedCases, ...downloadedCases], places }, terms);
  }

  return {
    getCoverage: (bbox) => getCoverage(bbox, downloadedBoxes),
    getMapMarkers: (query, extraCases) => createMarkers(findCases(query, extraCases), query.bbox),
    listCasesInView: (query) => sortByDistance(findCases(query), getBoxCenter(query.bbox)),
    listNearbyCases,
    searchPlaces,
  };
}
