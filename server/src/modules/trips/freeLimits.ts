import { ApiError } from '../../common/apiError.js';
import type { Case } from '../cases/cases.schemas.js';
import type { User } from '../users/users.schemas.js';

const MAX_FREE_TRIPS = 1;
const MAX_FREE_STOPS = 5;

/** `tripCount` includes the trip being created. */
export function assertWithinFreeTripLimit(user: User, tripCount: number): void {
  if (user.isPremium || tripCount <= MAX_FREE_TRIPS) return;
  throw new ApiError('free_trip_limit', `A user without Premium can have ${MAX_FREE_TRIPS} trip`);
}

/** A longer trip left from a lapsed plan can be reordered and shortened, but takes no new stop. */
export function assertWithinFreeStopLimit(user: User, stops: Case[], previousStops: Case[]): void {
  const hasNewStop = stops.some((stop) => !previousStops.some(({ id }) => id === stop.id));
  if (user.isPremium || !hasNewStop || stops.length <= MAX_FREE_STOPS) return;
  throw new ApiError(
    'free_stop_limit',
    `A user without Premium can have ${MAX_FREE_STOPS} stops in a trip, received ${stops.length}`,
  );
}
