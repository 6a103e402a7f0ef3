import { sortBy } from 'es-toolkit';
import type { Page } from '../../common/pagination.js';
import type { Coordinates } from '../../common/schemas.js';
import type { Dependencies } from '../../dependencies.js';
import { getAccessPoint } from '../cases/accessPoint.js';
import type { CaseSummary } from '../cases/cases.schemas.js';
import { getElement } from '../routing/arrays.js';
import { toLngLat, type DriveCost, type RoutingEngine } from '../routing/engine.js';
import { estimateDrive, getMaxDriveDistanceM } from '../routing/estimate.js';
import { getRateLimitedEngine } from '../routing/routing.service.js';
import { findBestInsertIndex, getPathCost, type LegCost } from '../routing/stopOrder.js';
import { findCasesAlongLine } from './suggestions.repository.js';
import type { Suggestion, SuggestionQuery, Trip } from './trips.schemas.js';
import { getTrip } from './trips.service.js';
import { getWaypoints } from './waypoints.js';

/** Bounds the size of the matrices. */
const MAX_CANDIDATES = 40;
/** Stands for the candidate in a path of waypoint indexes. */
const CANDIDATE_INDEX = -1;

/** A case with its drives from and to each waypoint of the trip. */
interface Candidate {
  summary: CaseSummary;
  arrivals: DriveCost[];
  departures: DriveCost[];
}

interface Detour extends Suggestion {
  /** The driving time from the trip's first waypoint; negative for a case that goes before it. */
  arrivalTimeS: number;
}

/** Returns cases near the trip's route, in driving order. */
export async function listSuggestions(
  dependencies: Dependencies,
  ownerId: string,
  tripId: string,
  { maxDetourS, ...filter }: SuggestionQuery,
): Promise<Page<Suggestion>> {
  const trip = await getTrip(dependencies, ownerId, tripId);
  const waypoints = getWaypoints(trip);
  if (waypoints.length === 0) return { items: [], nextCursor: null };

  const start = toLngLat(getElement(waypoints, 0));
  const cases = await findCasesAlongLine(dependencies.db, {
    ...filter,
    line: trip.routeGeometry ?? { type: 'LineString', coordinates: [start, start] },
    // A detour covers the distance from the route twice.
    radiusM: getMaxDriveDistanceM(maxDetourS / 2),
    excludedIds: trip.stopIds,
    limit: MAX_CANDIDATES,
  });
  const engine = getRateLimitedEngine(dependencies, ownerId);
  const suggestions = (await calculateCandidateDrives(engine, waypoints, cases))
    .map((candidate) => findBestDetour(trip, candidate))
    .filter(({ addedTimeS }) => addedTimeS <= maxDetourS);
  return { items: sortBy(suggestions, ['insertIndex', 'arrivalTimeS']), nextCursor: null };
}

async function calculateCandidateDrives(
  engine: RoutingEngine,
  waypoints: Coordinates[],
  cases: CaseSummary[],
): Promise<Candidate[]> {
  const accessPoints = cases.map(getAccessPoint);
  const [arrivalMatrix, departureMatrix] = await Promise.all([
    engine.getMatrix(waypoints, accessPoints),
    engine.getMatrix(accessPoints, waypoints),
  ]);
  return cases.map((summary, caseIndex) => ({
    summary,
    arrivals: waypoints.map((_, waypointIndex) => arrivalMatrix(waypointIndex, caseIndex)),
    departures: waypoints.map((_, waypointIndex) => departureMatrix(caseIndex, waypointIndex)),
  }));
}

function findBestDetour(trip: Trip, candidate: Candidate): Detour {
  const waypoints = getWaypoints(trip);
  const path = [...waypoints.keys()];
  const getLegTimeS = createLegTimeLookup(trip, candidate);
  const pathIndex = findBestInsertIndex(path, CANDIDATE_INDEX, getLegTimeS, {
    hasFixedStart: trip.origin !== null,
    hasFixedEnd: trip.destination !== null,
  });
  const detourPath = path.toSpliced(pathIndex, 0, CANDIDATE_INDEX);
  const nextStopId = waypoints[pathIndex]?.stopId;
  return {
    case: candidate.summary,
    addedTimeS: Math.max(0, getPathCost(detourPath, getLegTimeS) - getPathCost(path, getLegTimeS)),
    insertIndex: nextStopId ? trip.stopIds.indexOf(nextStopId) : trip.stopIds.length,
    arrivalTimeS:
      pathIndex === 0
        ? -getLegTimeS(CANDIDATE_INDEX, 0)
        : getPathCost(detourPath.slice(0, pathIndex + 1), getLegTimeS),
  };
}

/**
 * A candidate without road times is compared with estimates of the trip's legs too: on a long leg,
 * the difference between an estimate and the road would outweigh the detour.
 */
function createLegTimeLookup(trip: Trip, { summary, arrivals, departures }: Candidate): LegCost {
  if ([arrivals, departures].some((drives) => drives.every((drive) => drive.isEstimate))) {
    const points = [...getWaypoints(trip), getAccessPoint(summary)];
    return (fromIndex, toIndex) =>
      estimateDrive(getElement(points, fromIndex), getElement(points, toIndex)).timeS;
  }
  return (fromIndex, toIndex) => {
    if (toIndex === CANDIDATE_INDEX) return getElement(arrivals, fromIndex).timeS;
    if (fromIndex === CANDIDATE_INDEX) return getElement(departures, toIndex).timeS;
    return getElement(trip.legs, fromIndex).timeS;
  };
}
