import { createStore, type StoreApi } from 'zustand';

import type { Trip, TripEdit, TripEditRequest } from '@/models/trip';
import type { TripCache } from '@/services/storage/tripCache';
import { applyTripEdit } from '@/utils/tripEdits';

export interface TripState {
  /** As the server last returned them. */
  confirmedTrips: Trip[];
  /** Edits that await the server's reply, oldest first. They are not persisted. */
  pendingEdits: TripEditRequest[];
}

export function getPendingEdits({ pendingEdits }: TripState, tripId: string): TripEdit[] {
  return pendingEdits.filter((request) => request.tripId === tripId).map(({ edit }) => edit);
}

/** What screens show: each trip with its pending edits applied, most recently updated first. */
export function getVisibleTrips(state: TripState): Trip[] {
  return state.confirmedTrips
    .map((trip) => getPendingEdits(state, trip.id).reduce(applyTripEdit, trip))
    .sort((first, second) => Date.parse(second.updatedAt) - Date.parse(first.updatedAt));
}

/** Starts from `tripCache`, and writes each change of `confirmedTrips` to it. */
export function createTripStore(tripCache: TripCache): StoreApi<TripState> {
  const store = createStore<TripState>(() => ({ confirmedTrips: [], pendingEdits: [] }));
  store.setState({ confirmedTrips: tripCache.getTrips() });
  store.subscribe(({ confirmedTrips: trips }, { confirmedTrips: previousTrips }) => {
    trips.filter((trip) => !previousTrips.includes(trip)).forEach(tripCache.putTrip);
    for (const { id } of previousTrips) {
      if (!trips.some((trip) => trip.id === id)) tripCache.removeTrip(id);
    }
  });
  return store;
}
