import type { Trip } from '@/models/trip';
import type { TripEditResult } from '@/runtime/tripManager';
import { playSuccessHaptic } from '@/services/haptics';
import { formatDistance } from '@/utils/format';
import { getListedStops } from '@/utils/trip';

import { useRuntime } from '../common/useRuntime';
import { useToast } from '../common/useToast';
import { useRequirePremium } from '../premium/usePremium';
import { useTripEditor } from './useTripEditor';
import { useTripMutation } from './useTripMutation';

/** The first stop is fixed, so fewer stops have only one order. */
const MIN_STOP_COUNT = 3;

export function useAutoRoute(trip: Trip): { isRouting: boolean; autoRouteTrip: () => void } {
  const { showToast } = useToast();
  const { editTrip } = useTripEditor(trip);
  const requirePremium = useRequirePremium();

  function showResult({ previousTrip, trip: routedTrip }: TripEditResult): void {
    const { stopIds } = previousTrip;
    if (stopIds.join() === routedTrip.stopIds.join()) {
      return showToast({ message: 'Auto-route found no shorter order for these stops.' });
    }
    const savedDistanceM = (previousTrip.routeDistanceM ?? 0) - (routedTrip.routeDistanceM ?? 0);
    playSuccessHaptic();
    showToast({
      message: `Auto-route saved ${formatDistance(savedDistanceM)}.`,
      action: { label: 'Undo', onPress: () => editTrip({ type: 'reorder_stops', stopIds }) },
    });
  }

  const { isPending, runMutation } = useTripMutation(useRuntime().tripManager.editTrip, {
    onSuccess: showResult,
  });

  function requestRoute(): void {
    if (getListedStops(trip).length < MIN_STOP_COUNT) {
      return showToast({ message: `Auto-route needs at least ${MIN_STOP_COUNT} stops.` });
    }
    runMutation({ tripId: trip.id, edit: { type: 'auto_route' } });
  }

  return { isRouting: isPending, autoRouteTrip: () => requirePremium('auto_route', requestRoute) };
}
