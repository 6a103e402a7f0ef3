import type { Road } from '../../src/modules/roads/roadFile.js';
import type { LngLat } from '../../src/modules/routing/routing.schemas.js';

// The corners of a square on the equator, where each side of 1 degree is 111.2 km.
export const SOUTHWEST: LngLat = [0, 0];
export const SOUTHEAST: LngLat = [1, 0];
export const NORTHEAST: LngLat = [1, 1];
export const NORTHWEST: LngLat = [0, 1];

/** Joins the two southern corners by way of the two northern ones. */
export const ARCH_ROAD = buildRoad([SOUTHWEST, NORTHWEST, NORTHEAST, SOUTHEAST]);

export function buildRoad(coordinates: LngLat[], overrides: Partial<Road> = {}): Road {
  return { coordinates, speedMph: 60, isOneWay: false, ...overrides };
}

export function toPoint([lng, lat]: LngLat) {
  return { lat, lng };
}
