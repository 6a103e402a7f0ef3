import { circle as createCircle } from '@turf/circle';
import { featureCollection, lineString, point } from '@turf/helpers';
import type { Feature, FeatureCollection, Point, Position } from 'geojson';

import type { CaseCluster, Category } from '@/models/case';
import type { Coordinates } from '@/models/geo';
import type { MapPin, MapRouteLeg, MapViewProps, MapWaypoint } from '@/models/map';

/** Flat, because Mapbox aggregates only scalar properties when it merges markers. */
interface MarkerProperties {
  caseCount: number;
  west: number;
  south: number;
  east: number;
  north: number;
  /** Absent from a marker that the renderer merged. */
  category?: Category;
  /** This and the properties below are present only on a pin. */
  caseId?: string;
  title?: string;
  isFound?: boolean;
}

export type MarkerFeature = Feature<Point, MarkerProperties>;

export function toLngLat({ lat, lng }: Coordinates): [lng: number, lat: number] {
  return [lng, lat];
}

export function toCoordinates(position: Position): Coordinates {
  const [lng, lat] = position as [number, number];
  return { lat, lng };
}

function createPinFeature({ id, title, category, isFound, lat, lng }: MapPin): MarkerFeature {
  const bounds = { west: lng, south: lat, east: lng, north: lat };
  return point([lng, lat], { caseId: id, title, category, isFound, caseCount: 1, ...bounds });
}

function createClusterFeature(cluster: CaseCluster): MarkerFeature {
  const { caseCount, category } = cluster;
  const [west, south, east, north] = cluster.bbox;
  return point(toLngLat(cluster), { category, caseCount, west, south, east, north });
}

export function createMarkerFeatures(pins: MapPin[], clusters: CaseCluster[]): FeatureCollection {
  return featureCollection([...pins.map(createPinFeature), ...clusters.map(createClusterFeature)]);
}

export function createWaypointFeatures(waypoints: MapWaypoint[]): FeatureCollection {
  return featureCollection(
    waypoints.map(({ lat, lng, ...properties }) => point([lng, lat], properties)),
  );
}

export function createRouteFeatures(legs: MapRouteLeg[]): FeatureCollection {
  return featureCollection(
    legs
      .filter(({ coordinates }) => coordinates.length > 1)
      .map(({ coordinates, isEstimate }) => lineString(coordinates, { isEstimate })),
  );
}

export function createCircleFeatures(circle: MapViewProps['circle']): FeatureCollection {
  return featureCollection(
    circle ? [createCircle(toLngLat(circle.center), circle.radiusM, { units: 'meters' })] : [],
  );
}

export function createUserFeatures(position: Coordinates | undefined): FeatureCollection {
  return featureCollection(position ? [point(toLngLat(position))] : []);
}
