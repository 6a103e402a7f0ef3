import type { CaseFilter } from '@/models/case';
import type { NewTrip, SurpriseRequest, Trip, TripEdit, TripSuggestion } from '@/models/trip';
import { applyTripEdit, isEditApplied } from '@/utils/tripEdits';

import { toFilterParams } from './cases';
import { getAllPages, type ApiClient } from './client';
import { hasStatus } from './errors';

// The casts to `Trip` undo openapi-fetch's widening of tuples to arrays.

/** A call may route 25 stops over real roads, which can outlast the default timeout. */
const ROUTING_OPTIONS = { timeoutMs: 30_000 };

export interface SuggestionQuery {
  filter: CaseFilter;
  maxDetourS: number;
}

export function listTrips(api: ApiClient): Promise<Trip[]> {
  return getAllPages((cursor) =>
    api.send((client) => client.GET('/trips', { params: { query: { cursor } } })),
  ) as Promise<Trip[]>;
}

export function getTrip(api: ApiClient, id: string): Promise<Trip> {
  const params = { path: { id } };
  return api.send((client) => client.GET('/trips/{id}', { params })) as Promise<Trip>;
}

export function createTrip(api: ApiClient, body: NewTrip): Promise<Trip> {
  return api.send((client) => client.POST('/trips', { body }), ROUTING_OPTIONS) as Promise<Trip>;
}

export function createSurpriseTrip(api: ApiClient, body: SurpriseRequest): Promise<Trip> {
  return api.send(
    (client) => client.POST('/trips/surprise', { body }),
    ROUTING_OPTIONS,
  ) as Promise<Trip>;
}

function requestTripEdit(api: ApiClient, trip: Trip, edit: TripEdit): Promise<Trip> {
  const params = { path: { id: trip.id } };
  const { version, name, stopIds, origin, destination } = applyTripEdit(trip, edit);
  return api.send((client) => {
    switch (edit.type) {
      case 'auto_route':
        return client.POST('/trips/{id}/auto-route', { params, body: { version } });
      case 'append_stop':
        return client.POST('/trips/{id}/stops', {
          params,
          body: { version, caseId: edit.stop.id },
        });
      default:
        return client.PATCH('/trips/{id}', {
          params,
          body: { version, name, stopIds, origin, destination },
        });
    }
  }, ROUTING_OPTIONS) as Promise<Trip>;
}

/**
 * Rejects with `stale_version` when the server's trip is newer than `trip`, unless it already has
 * the edit, as it does after a lost reply.
 */
export async function sendTripEdit(api: ApiClient, trip: Trip, edit: TripEdit): Promise<Trip> {
  try {
    return await requestTripEdit(api, trip, edit);
  } catch (error) {
    const currentTrip = hasStatus(error, 409) && (await getTrip(api, trip.id));
    if (currentTrip && isEditApplied(currentTrip, edit)) return currentTrip;
    throw error;
  }
}

export function deleteTrip(api: ApiClient, id: string): Promise<void> {
  return api.send((client) => client.DELETE('/trips/{id}', { params: { path: { id } } }));
}

export async function listSuggestions(
  api: ApiClient,
  id: string,
  { filter, maxDetourS }: SuggestionQuery,
  signal: AbortSignal,
): Promise<TripSuggestion[]> {
  const params = { path: { id }, query: { ...toFilterParams(filter), maxDetourS } };
  const page = await api.send((client) => client.GET('/trips/{id}/suggestions', { params }), {
    ...ROUTING_OPTIONS,
    signal,
  });
  return page.items;
}
