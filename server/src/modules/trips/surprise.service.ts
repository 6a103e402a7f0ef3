import { sortBy, union } from 'es-toolkit';
import { ApiError } from '../../common/apiError.js';
import { METERS_PER_MILE } from '../../common/geo.js';
import type { Dependencies } from '../../dependencies.js';
import { getAccessPoint } from '../cases/accessPoint.js';
import { assertPremium } from '../premium/premium.service.js';
import { getElement } from '../routing/arrays.js';
import type { DriveMatrix } from '../routing/engine.js';
import { getMaxDriveDistanceM, SECONDS_PER_HOUR } from '../routing/estimate.js';
import { getRateLimitedEngine } from '../routing/routing.service.js';
import type { User } from '../users/users.schemas.js';
import { findCandidates, type CandidateCase } from './surprise.repository.js';
import { drawSurpriseStops, type SurpriseDraw } from './surpriseDraw.js';
import { createTrip } from './tripEdits.service.js';
import { MAX_TRIP_NAME_LENGTH, type SurpriseRequest, type Trip } from './trips.schemas.js';
import { findRetriedTrip } from './trips.service.js';

const MIN_STOPS = 2;
const DWELL_TIME_S = 20 * 60;
// Together these bound the size of the matrix.
const NEAREST_CANDIDATE_COUNT = 6;
const SAMPLED_CANDIDATE_COUNT = 26;
const DEFAULT_TRIP_NAME = 'Surprise trip';
const DEFAULT_ORIGIN_NAME = 'Starting point';

export async function createSurpriseTrip(
  dependencies: Dependencies,
  user: User,
  request: SurpriseRequest,
): Promise<Trip> {
  const storedTrip = await findRetriedTrip(dependencies, user.id, request.id);
  if (storedTrip) return storedTrip;

  assertPremium(user);
  const query = { ...request, userId: user.id, radiusM: getRadiusM(request) };
  const cases = sampleCandidates(await findCandidates(dependencies.db, query));
  const points = [request.origin, ...cases.map(getAccessPoint)];
  const matrix = await getRateLimitedEngine(dependencies, user.id).getMatrix(points, points);
  const pointIndexes = drawSurpriseStops(createDraw(request, cases, matrix));
  if (pointIndexes.length < MIN_STOPS) {
    throw new ApiError('not_enough_cases', `Fewer than ${MIN_STOPS} matching cases are in range`);
  }

  const stops = pointIndexes.map((pointIndex) => getElement(cases, pointIndex - 1));
  const input = {
    id: request.id,
    name: getTripName(getElement(stops, -1)),
    origin: { name: DEFAULT_ORIGIN_NAME, ...request.origin },
    stopIds: stops.map((stop) => stop.id),
  };
  return createTrip(dependencies, user.id, input, 'surprise');
}

function getRadiusM(request: SurpriseRequest): number {
  return request.mode === 'distance'
    ? request.distanceMi * METERS_PER_MILE
    : getMaxDriveDistanceM(request.durationH * SECONDS_PER_HOUR);
}

/**
 * Favors cases that are not Found, then near ones: a uniform sample would be mostly distant cases,
 * which leave room for few stops. The nearest are always included, so that an unlucky sample cannot
 * cause `not_enough_cases`.
 */
function sampleCandidates(casesByDistance: CandidateCase[]): CandidateCase[] {
  const cases = casesByDistance.map((candidate, index) => ({
    ...candidate,
    sortKey: Math.random() * index,
  }));
  return union(
    cases.slice(0, NEAREST_CANDIDATE_COUNT),
    sortBy(cases, ['isFound', 'sortKey']).slice(0, SAMPLED_CANDIDATE_COUNT),
  );
}

function createDraw(
  request: SurpriseRequest,
  cases: CandidateCase[],
  matrix: DriveMatrix,
): SurpriseDraw {
  const candidates = cases.map(({ isFound }, index) => ({ pointIndex: index + 1, isFound }));
  if (request.mode === 'distance') {
    return {
      candidates,
      budget: request.distanceMi * METERS_PER_MILE,
      getLegCost: (fromIndex, toIndex) => matrix(fromIndex, toIndex).distanceM,
    };
  }
  const budgetS = request.durationH * SECONDS_PER_HOUR;
  return {
    candidates: candidates.filter(({ pointIndex }) => matrix(0, pointIndex).timeS <= budgetS),
    budget: budgetS,
    getLegCost: (fromIndex, toIndex) => matrix(fromIndex, toIndex).timeS + DWELL_TIME_S,
  };
}

function getTripName({ locality }: CandidateCase): string {
  const name = `${DEFAULT_TRIP_NAME} to ${locality}`;
  return locality !== '' && name.length <= MAX_TRIP_NAME_LENGTH ? name : DEFAULT_TRIP_NAME;
}
