import { useStore } from 'zustand';

import type { DriveTarget, Trip } from '@/models/trip';
import { getDriveTargets } from '@/utils/trip';

import { useOpenDirections } from '../cases/useCaseActions';
import { useStores } from '../common/useRuntime';

interface TripProgress {
  isStarted: boolean;
  visitedStopIds: string[];
  /** The targets that are not visited, in driving order. The user is heading to the first. */
  remainingTargets: DriveTarget[];
  startTrip: () => void;
  /** Marks the current stop as visited and opens the next target in the maps app. */
  advanceTrip: () => void;
  markUnvisited: (stopId: string) => void;
  endTrip: () => void;
}

/** Progress is a set of stop ids, so it holds when stops are added, removed or reordered. */
export function useTripProgress(trip: Trip): TripProgress {
  const { tripProgress } = useStores();
  const openDirections = useOpenDirections();
  const storedStopIds = useStore(tripProgress, (state) => state[trip.id]);
  const visitedStopIds = storedStopIds ?? [];
  const remainingTargets = getDriveTargets(trip).filter(
    ({ stop }) => !stop || !visitedStopIds.includes(stop.id),
  );
  const [currentTarget, nextTarget] = remainingTargets;

  function setVisitedStopIds(stopIds: string[] | undefined): void {
    tripProgress.setState({ [trip.id]: stopIds });
  }

  return {
    isStarted: storedStopIds !== undefined,
    visitedStopIds,
    remainingTargets,
    startTrip: () => {
      if (!currentTarget) return;
      setVisitedStopIds([]);
      openDirections(currentTarget, currentTarget.name);
    },
    advanceTrip: () => {
      if (!currentTarget?.stop || !nextTarget) return;
      setVisitedStopIds([...visitedStopIds, currentTarget.stop.id]);
      openDirections(nextTarget, nextTarget.name);
    },
    markUnvisited: (stopId) => setVisitedStopIds(visitedStopIds.filter((id) => id !== stopId)),
    endTrip: () => setVisitedStopIds(undefined),
  };
}
