import { MAX_FREE_STOPS, MAX_TRIP_STOPS } from '@/constants/limits';
import type { CaseSummary } from '@/models/case';
import type { Trip, TripEdit } from '@/models/trip';
import { ERROR_MESSAGES } from '@/services/api/errorMessages';
import { playTapHaptic } from '@/services/haptics';
import { isListedCase } from '@/utils/case';
import { moveItem } from '@/utils/tripEdits';

import { useRuntime } from '../common/useRuntime';
import { useToast } from '../common/useToast';
import { useIsPremium, useRequirePremium } from '../premium/usePremium';
import { useRequireOnlineSession, useTripMutation } from './useTripMutation';

interface TripEditor {
  /** True for a long trip left from a lapsed plan. A removed stop cannot be added back to it. */
  isOverFreeLimit: boolean;
  editTrip: (edit: TripEdit) => void;
  /** Inserts `stop` before the first stop that is in `successorIds`, and by default last. */
  addStop: (stop: CaseSummary, successorIds?: string[]) => void;
  removeStop: (stop: CaseSummary) => void;
  moveStop: (fromIndex: number, toIndex: number) => void;
}

export function useTripEditor(trip: Trip): TripEditor {
  const { showToast } = useToast();
  const { runMutation } = useTripMutation(useRuntime().tripManager.editTrip);
  const requireOnlineSession = useRequireOnlineSession();
  const requirePremium = useRequirePremium();
  const isOverFreeLimit = !useIsPremium() && trip.stops.length > MAX_FREE_STOPS;

  function editTrip(edit: TripEdit): void {
    playTapHaptic();
    runMutation({ tripId: trip.id, edit });
  }

  function addStop(stop: CaseSummary, successorIds: string[] = []): void {
    const edit: TripEdit = { type: 'insert_stop', stop, successorIds };
    if (trip.stops.length >= MAX_TRIP_STOPS) showToast({ message: ERROR_MESSAGES.trip_stop_limit });
    else if (trip.stops.length >= MAX_FREE_STOPS)
      requirePremium('stop_limit', () => editTrip(edit));
    else editTrip(edit);
  }

  function removeStop(stop: CaseSummary): void {
    const successorIds = trip.stopIds.slice(trip.stopIds.indexOf(stop.id) + 1);
    const undoAction = {
      label: 'Undo',
      onPress: () => editTrip({ type: 'insert_stop', stop, successorIds }),
    };
    const canUndo = isListedCase(stop) && !isOverFreeLimit;
    requireOnlineSession(() => {
      editTrip({ type: 'remove_stop', stopId: stop.id });
      showToast({ message: `Removed ${stop.title}.`, action: canUndo ? undoAction : undefined });
    });
  }

  function moveStop(fromIndex: number, toIndex: number): void {
    if (fromIndex === toIndex) return;
    editTrip({ type: 'reorder_stops', stopIds: moveItem(trip.stopIds, fromIndex, toIndex) });
  }

  return { isOverFreeLimit, editTrip, addStop, removeStop, moveStop };
}
