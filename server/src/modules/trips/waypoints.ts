import type { Coordinates } from '../../common/schemas.js';
import { getAccessPoint } from '../cases/accessPoint.js';
import type { Trip } from './trips.schemas.js';

export type Itinerary = Pick<Trip, 'origin' | 'stops' | 'destination'>;

export interface Waypoint extends Coordinates {
  /** Null for the origin and the destination. */
  stopId: string | null;
}

/** Returns the points that a trip's route visits, which leave out unpublished stops. */
export function getWaypoints({ origin, stops, destination }: Itinerary): Waypoint[] {
  const stopWaypoints = stops
    .filter((stop) => stop.status === 'approved')
    .map((stop) => ({ ...getAccessPoint(stop), stopId: stop.id }));
  return [...getEndpointWaypoints(origin), ...stopWaypoints, ...getEndpointWaypoints(destination)];
}

function getEndpointWaypoints(endpoint: Coordinates | null): Waypoint[] {
  return endpoint ? [{ lat: endpoint.lat, lng: endpoint.lng, stopId: null }] : [];
}
