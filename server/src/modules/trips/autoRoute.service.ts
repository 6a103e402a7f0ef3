import type { Dependencies } from '../../dependencies.js';
import { assertPremium } from '../premium/premium.service.js';
import { getElement } from '../routing/arrays.js';
import { getRateLimitedEngine } from '../routing/routing.service.js';
import { optimizePath } from '../routing/stopOrder.js';
import type { User } from '../users/users.schemas.js';
import { getTripAtVersion, updateTrip } from './tripEdits.service.js';
import type { Trip } from './trips.schemas.js';
import { getWaypoints } from './waypoints.js';

/** Orders the stops for the shortest drive. The first and any unpublished ones keep their index. */
export async function autoRouteTrip(
  dependencies: Dependencies,
  user: User,
  tripId: string,
  version: number,
): Promise<Trip> {
  assertPremium(user);
  const trip = await getTripAtVersion(dependencies.db, user.id, tripId, version);
  // The first stop is fixed, so the leg from the origin is the same in every order.
  const waypoints = getWaypoints({ ...trip, origin: null });
  const matrix = await getRateLimitedEngine(dependencies, user.id).getMatrix(waypoints, waypoints);
  const path = optimizePath(
    [...waypoints.keys()],
    (fromIndex, toIndex) => matrix(fromIndex, toIndex).distanceM,
    trip.destination !== null,
  );

  const stopIds = path.flatMap((index) => getElement(waypoints, index).stopId ?? []);
  for (const [index, { id }] of trip.stops.entries()) {
    if (!stopIds.includes(id)) stopIds.splice(index, 0, id);
  }
  return updateTrip(dependencies, user.id, tripId, { version, stopIds });
}
