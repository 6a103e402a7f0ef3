import { replaceEqualDeep } from '@tanstack/react-query';

import type { NewTrip, SurpriseRequest, Trip, TripEditRequest } from '@/models/trip';
import type { ApiClient } from '@/services/api/client';
import { hasStatus } from '@/services/api/errors';
import * as tripApi from '@/services/api/trips';
import type { AppStores } from '@/stores/appStores';
import { createSessionGuard } from '@/stores/sessionEndStore';
import { getPendingEdits } from '@/stores/tripStore';
import { createTaskQueue } from '@/utils/taskQueue';

export interface TripEditResult {
  previousTrip: Trip;
  trip: Trip;
}

/**
 * Sends trip requests one at a time and stores the replies. Each edit therefore carries the
 * version that the previous one returned, and an older download never overwrites a newer edit.
 */
export interface TripManager {
  refreshTrips: () => Promise<void>;
  refreshTrip: (tripId: string) => Promise<void>;
  createTrip: (newTrip: NewTrip) => Promise<Trip>;
  createSurpriseTrip: (request: SurpriseRequest) => Promise<Trip>;
  /** Shows the edit at once, and rolls it back if its request fails. */
  editTrip: (request: TripEditRequest) => Promise<TripEditResult>;
  deleteTrip: (tripId: string) => Promise<void>;
}

export function createTripManager(api: ApiClient, stores: AppStores): TripManager {
  const { session, trips: store } = stores;
  const runExclusively = createTaskQueue();

  function enqueueTask<Result>(task: () => Promise<Result>): Promise<Result> {
    const assertSameSession = createSessionGuard(stores.sessionEnd);
    return runExclusively(() => {
      assertSameSession();
      return task();
    });
  }

  function findTrip(tripId: string): Trip | undefined {
    return store.getState().confirmedTrips.find(({ id }) => id === tripId);
  }

  function getOtherTrips(tripId: string): Trip[] {
    return store.getState().confirmedTrips.filter(({ id }) => id !== tripId);
  }

  /** Ignores a reply for a user who has since signed out. */
  function storeTrip(trip: Trip): Trip {
    if (trip.ownerId === session.getState().user?.id) {
      store.setState({ confirmedTrips: [trip, ...getOtherTrips(trip.id)] });
    }
    return trip;
  }

  function removeTrip(tripId: string): void {
    store.setState({ confirmedTrips: getOtherTrips(tripId) });
    stores.tripProgress.setState({ [tripId]: undefined });
  }

  /** A pending edit must be sent with the version that the user saw, so that a conflict shows. */
  function mergeDownloadedTrip(trip: Trip): Trip {
    const storedTrip = findTrip(trip.id);
    const hasPendingEdit = getPendingEdits(store.getState(), trip.id).length > 0;
    return storedTrip && hasPendingEdit ? storedTrip : replaceEqualDeep(storedTrip, trip);
  }

  async function downloadTrips(): Promise<void> {
    const userId = session.getState().user?.id;
    const trips = await tripApi.listTrips(api);
    if (userId !== session.getState().user?.id) return;
    store.setState({ confirmedTrips: trips.map(mergeDownloadedTrip) });
  }

  async function downloadTrip(tripId: string): Promise<void> {
    try {
      storeTrip(mergeDownloadedTrip(await tripApi.getTrip(api, tripId)));
    } catch (error) {
      if (!hasStatus(error, 404)) throw error;
      removeTrip(tripId);
    }
  }

  async function sendEdit(request: TripEditRequest): Promise<TripEditResult> {
    try {
      const previousTrip = findTrip(request.tripId) ?? (await tripApi.getTrip(api, request.tripId));
      const trip = storeTrip(await tripApi.sendTripEdit(api, previousTrip, request.edit));
      return { previousTrip, trip };
    } finally {
      store.setState(({ pendingEdits }) => ({
        pendingEdits: pendingEdits.filter((pendingEdit) => pendingEdit !== request),
      }));
    }
  }

  return {
    refreshTrips: () => enqueueTask(downloadTrips),
    refreshTrip: (tripId) => enqueueTask(() => downloadTrip(tripId)),
    createTrip: (newTrip) => enqueueTask(() => tripApi.createTrip(api, newTrip).then(storeTrip)),
    createSurpriseTrip: (request) =>
      enqueueTask(() => tripApi.createSurpriseTrip(api, request).then(storeTrip)),
    editTrip: (request) => {
      store.setState(({ pendingEdits }) => ({ pendingEdits: [...pendingEdits, request] }));
      return enqueueTask(() => sendEdit(request));
    },
    deleteTrip: (tripId) =>
      enqueueTask(() => tripApi.deleteTrip(api, tripId).then(() => removeTrip(tripId))),
  };
}
