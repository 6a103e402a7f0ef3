import { sumBy } from 'es-toolkit';
import type { RateLimit } from '../../common/rateLimiter.js';
import type { Coordinates } from '../../common/schemas.js';
import type { Dependencies } from '../../dependencies.js';
import { toLngLat, type RoutingEngine } from './engine.js';
import type { DrivingRoute, RouteLeg } from './routing.schemas.js';

const ROUTE_RATE_LIMIT: RateLimit = { name: 'route_calculations', maxCount: 120, windowS: 60 };

/** Returns the routing engine with each calculation counted against the limit of `subject`. */
export function getRateLimitedEngine(
  { routingEngine, rateLimiter }: Dependencies,
  subject: string,
): RoutingEngine {
  return {
    async getMatrix(origins, destinations) {
      await rateLimiter.consume(ROUTE_RATE_LIMIT, subject);
      return routingEngine.getMatrix(origins, destinations);
    },
    async getDrives(points) {
      await rateLimiter.consume(ROUTE_RATE_LIMIT, subject);
      return routingEngine.getDrives(points);
    },
  };
}

/** Returns the route through two or more `points`, in their order. */
export async function calculateRoute(
  engine: RoutingEngine,
  points: Coordinates[],
): Promise<DrivingRoute> {
  const coordinates = points.slice(0, 1).map(toLngLat);
  const legs: RouteLeg[] = [];
  for (const { line, distanceM, timeS, isEstimate } of await engine.getDrives(points)) {
    const startIndex = coordinates.length - 1;
    coordinates.push(...line.slice(1));
    legs.push({ distanceM, timeS, isEstimate, startIndex, endIndex: coordinates.length - 1 });
  }
  return {
    distanceM: sumBy(legs, (leg) => leg.distanceM),
    timeS: sumBy(legs, (leg) => leg.timeS),
    isEstimate: legs.some((leg) => leg.isEstimate),
    legs,
    geometry: { type: 'LineString', coordinates },
  };
}
