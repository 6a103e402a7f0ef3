import { bbox } from '@turf/bbox';
import { format } from 'date-fns/format';

import type { Place } from '@/models/case';
import type { BoundingBox, Coordinates } from '@/models/geo';
import type { MapRouteLeg, MapWaypoint } from '@/models/map';
import type { DriveTarget, Trip, TripEndpoint } from '@/models/trip';

import { getBoundingBox } from './boundingBox';
import { isListedCase } from './case';
import { formatPlace } from './format';
import { getAccessPoint } from './geo';

export function getListedStops(trip: Trip): Trip['stops'] {
  return trip.stops.filter(isListedCase);
}

/** In driving order. The origin is not a target. */
export function getDriveTargets(trip: Trip): DriveTarget[] {
  const stopTargets = getListedStops(trip).map((stop) => ({
    ...getAccessPoint(stop),
    name: stop.title,
    stop,
  }));
  return trip.destination ? [...stopTargets, trip.destination] : stopTargets;
}

export function getTripWaypoints(trip: Trip): MapWaypoint[] {
  const endpoints = (['origin', 'destination'] as const).flatMap((kind) =>
    trip[kind] ? { kind, lat: trip[kind].lat, lng: trip[kind].lng } : [],
  );
  const stops = getListedStops(trip).map((stop, index): MapWaypoint => ({
    kind: 'stop',
    category: stop.category,
    stopNumber: index + 1,
    ...getAccessPoint(stop),
  }));
  return [...endpoints, ...stops];
}

export function getRouteLegs({ legs, routeGeometry }: Trip): MapRouteLeg[] {
  return legs.map(({ startIndex, endIndex, isEstimate }) => ({
    coordinates: routeGeometry?.coordinates.slice(startIndex, endIndex + 1) ?? [],
    isEstimate,
  }));
}

/** The box around the route and the waypoints. Undefined for a trip that has neither. */
export function getTripBoundingBox(trip: Trip): BoundingBox | undefined {
  const points: Coordinates[] = getTripWaypoints(trip);
  if (trip.routeGeometry) {
    const [west, south, east, north] = bbox(trip.routeGeometry);
    points.push({ lat: south, lng: west }, { lat: north, lng: east });
  }
  return points.length > 0 ? getBoundingBox(points) : undefined;
}

/** A position is named with its date, because the endpoint stays there when the user moves. */
export function toEndpoint(point: Place | Coordinates): TripEndpoint {
  const name =
    'state' in point ? formatPlace(point) : `Your location on ${format(new Date(), 'MMM d')}`;
  return { name, lat: point.lat, lng: point.lng };
}
