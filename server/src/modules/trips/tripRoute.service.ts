import { hash } from 'node:crypto';
import { HOUR_MS } from '../../common/durations.js';
import type { Database } from '../../db/database.js';
import { getRoadNetworkVersion } from '../roads/network.repository.js';
import { getElement } from '../routing/arrays.js';
import { getCorridorBoxes } from '../routing/corridor.js';
import type { RoutingEngine } from '../routing/engine.js';
import { calculateRoute } from '../routing/routing.service.js';
import type { CachedRoute } from './trips.repository.js';
import type { TripRoute } from './trips.schemas.js';
import { getWaypoints, type Itinerary, type Waypoint } from './waypoints.js';

/**
 * Returns `cached` unless the waypoints or the road network have changed. Besides an edit, the
 * cause can be a road import, or a moderator who unpublished a stop or moved its access point.
 */
export async function resolveTripRoute(
  db: Database,
  engine: RoutingEngine,
  itinerary: Itinerary,
  cached?: CachedRoute,
): Promise<CachedRoute> {
  const waypoints = getWaypoints(itinerary);
  const networkVersion = await getRoadNetworkVersion(db);
  const isCurrent =
    cached && cached.routeKey === getRouteKey(cached.route, waypoints, networkVersion);
  const route = isCurrent ? cached.route : await calculateTripRoute(engine, waypoints);
  return { route, routeKey: getRouteKey(route, waypoints, networkVersion) };
}

/** With roads loaded, an estimate may come from a search that timed out, so it expires hourly. */
function getRouteKey(route: TripRoute, waypoints: Waypoint[], networkVersion: number): string {
  const hour = route.isEstimate && networkVersion > 0 ? Math.floor(Date.now() / HOUR_MS) : null;
  return hash('sha256', JSON.stringify([networkVersion, waypoints, hour]));
}

async function calculateTripRoute(
  engine: RoutingEngine,
  waypoints: Waypoint[],
): Promise<TripRoute> {
  const route = waypoints.length >= 2 ? await calculateRoute(engine, waypoints) : undefined;
  const routeGeometry = route?.geometry ?? null;
  return {
    routeDistanceM: route?.distanceM ?? null,
    routeTimeS: route?.timeS ?? null,
    routeGeometry,
    isEstimate: route?.isEstimate ?? false,
    legs: (route?.legs ?? []).map((leg, index) => ({
      ...leg,
      stopId: getElement(waypoints, index + 1).stopId,
    })),
    corridorBoxes: getCorridorBoxes(routeGeometry, waypoints),
  };
}
