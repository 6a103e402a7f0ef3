import type { Page, PageRequest } from '@/models/api';
import type {
  Case,
  CaseFilter,
  CaseSummary,
  MapMarkers,
  NearbyCase,
  SearchResults,
} from '@/models/case';
import type { BoundingBox, Coordinates } from '@/models/geo';

import type { ApiClient } from './client';

export interface AreaQuery {
  bbox: BoundingBox;
  filter: CaseFilter;
}

export interface NearbyQuery {
  origin: Coordinates;
  radiusMi: number;
  filter: CaseFilter;
}

export function toFilterParams({ categories, isOpenAnyTime }: CaseFilter): {
  categories?: string;
  accessType?: 'any_time';
} {
  return {
    categories: categories.length > 0 ? categories.join(',') : undefined,
    accessType: isOpenAnyTime ? 'any_time' : undefined,
  };
}

export function getMapMarkers(
  api: ApiClient,
  { bbox, filter }: AreaQuery,
  signal: AbortSignal,
): Promise<MapMarkers> {
  const query = { bbox: bbox.join(','), ...toFilterParams(filter) };
  const markers = api.send((client) => client.GET('/cases', { params: { query } }), { signal });
  // openapi-fetch widens the `bbox` tuple of a cluster to an array.
  return markers as Promise<MapMarkers>;
}

export function listCasesInView(
  api: ApiClient,
  { bbox, filter }: AreaQuery,
  { cursor, signal }: PageRequest,
): Promise<Page<CaseSummary>> {
  const query = { bbox: bbox.join(','), cursor, ...toFilterParams(filter) };
  return api.send((client) => client.GET('/cases/in-view', { params: { query } }), { signal });
}

export function listNearbyCases(
  api: ApiClient,
  { origin, radiusMi, filter }: NearbyQuery,
  { cursor, signal }: PageRequest,
): Promise<Page<NearbyCase>> {
  const query = { lat: origin.lat, lng: origin.lng, radiusMi, cursor, ...toFilterParams(filter) };
  return api.send((client) => client.GET('/cases/nearby', { params: { query } }), { signal });
}

export function getCase(api: ApiClient, id: string, signal: AbortSignal): Promise<Case> {
  return api.send((client) => client.GET('/cases/{id}', { params: { path: { id } } }), { signal });
}

export function searchPlaces(
  api: ApiClient,
  searchText: string,
  signal: AbortSignal,
): Promise<SearchResults> {
  const query = { q: searchText };
  return api.send((client) => client.GET('/places/search', { params: { query } }), { signal });
}
