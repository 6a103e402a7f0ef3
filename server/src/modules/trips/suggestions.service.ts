import { sortBy } from 'es-toolkit';
import type { Page } from '../../common/pagination.js';
import type { Coordinates } from '../../common/schemas.js';
import type { Dependencies } from '../../dependencies.js';
import { getElement } from '../routing/arrays.js';
import { getCorridorSections } from '../routing/corridor.js';
import type { RoutingEngine } from '../routing/engine.js';
import { getMaxDriveDistanceM } from '../routing/estimate.js';
import { getRateLimitedEngine } from '../routing/routing.service.js';
import { findBestInsertIndex, getPathCost, type LegCost } from '../routing/stopOrder.js';
import { findCasesAlongCorridor } from './suggestions.repository.js';
import type { Suggestion, SuggestionQuery, Trip } from './trips.schemas.js';
import { getTrip } from './trips.service.js';
import { getAccessPoint, getWaypoints } from './waypoints.js';

/** Bounds the size of the matrices. */
const MAX_CANDIDATES = 40;

interface Detour extends Omit<Suggestion, 'case'> {
  /** The driving time from the trip's first waypoint; negative for a case that goes before it. */
  arrivalTimeS: number;
}

/** Returns cases near the trip's route, in driving order. */
export async function listSuggestions(
  dependencies: Dependencies,
  ownerId: string,
  tripId: string,
  { categories, maxDetourS }: SuggestionQuery,
): Promise<Page<Suggestion>> {
  const trip = await getTrip(dependencies, ownerId, tripId);
  const cases = await findCasesAlongCorridor(dependencies.db, {
    sections: getCorridorSections(trip.routeGeometry, getWaypoints(trip)),
    // A detour covers the distance from the route twice.
    radiusM: getMaxDriveDistanceM(maxDetourS / 2),
    categories,
    excludedIds: trip.stopIds,
    limit: MAX_CANDIDATES,
  });
  const engine = getRateLimitedEngine(dependencies, ownerId);
  const getLegTimeS = await calculateLegTimes(engine, trip, cases.map(getAccessPoint));

  const suggestions = cases
    .map((summary, index) => ({ case: summary, ...findBestDetour(trip, index, getLegTimeS) }))
    .filter(({ addedTimeS }) => addedTimeS <= maxDetourS);
  return { items: sortBy(suggestions, ['insertIndex', 'arrivalTimeS']), nextCursor: null };
}

/** Point indexes count the trip's waypoints first and then `candidates`. */
async function calculateLegTimes(
  engine: RoutingEngine,
  trip: Trip,
  candidates: Coordinates[],
): Promise<LegCost> {
  const waypoints = getWaypoints(trip);
  const [toCandidates, fromCandidates] = await Promise.all([
    engine.getMatrix(waypoints, candidates),
    engine.getMatrix(candidates, waypoints),
  ]);
  return (fromIndex, toIndex) => {
    if (toIndex >= waypoints.length)
      return toCandidates(fromIndex, toIndex - waypoints.length).timeS;
    if (fromIndex >= waypoints.length)
      return fromCandidates(fromIndex - waypoints.length, toIndex).timeS;
    return getElement(trip.legs, fromIndex).timeS;
  };
}

function findBestDetour(trip: Trip, candidateIndex: number, getLegTimeS: LegCost): Detour {
  const waypoints = getWaypoints(trip);
  const path = [...waypoints.keys()];
  const pointIndex = waypoints.length + candidateIndex;
  const pathIndex = findBestInsertIndex(path, pointIndex, getLegTimeS, {
    hasFixedStart: trip.origin !== null,
    hasFixedEnd: trip.destination !== null,
  });
  const detourPath = path.toSpliced(pathIndex, 0, pointIndex);
  const nextStopId = waypoints[pathIndex]?.stopId;
  return {
    addedTimeS: Math.max(0, getPathCost(detourPath, getLegTimeS) - getPathCost(path, getLegTimeS)),
    insertIndex: nextStopId ? trip.stopIds.indexOf(nextStopId) : trip.stopIds.length,
    arrivalTimeS:
      pathIndex === 0
        ? -getLegTimeS(pointIndex, 0)
        : getPathCost(detourPath.slice(0, pathIndex + 1), getLegTimeS),
  };
}
