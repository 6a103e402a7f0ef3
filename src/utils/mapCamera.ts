// Camera math for a north-up, untilted Web Mercator map. It needs no renderer, so the app knows
// what is in view even when Mapbox cannot draw it.

import { clamp } from 'es-toolkit/math';

import { CLUSTER_RADIUS, MAX_FIT_ZOOM, MAX_ZOOM, MIN_ZOOM } from '@/constants/map';
import type { BoundingBox, Coordinates } from '@/models/geo';
import type { CameraTarget, MapCamera, MapFrame, MapViewport } from '@/models/map';

import { wrapLng } from './geo';

/** The world's width in points at zoom 0. */
const TILE_SIZE = 512;
const MAX_MERCATOR_LAT = 85.051129;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** Points kept free around a fitted box, so that the markers on its edges show whole. */
const FIT_MARGIN = 40;

/** Projected coordinates in degrees: `x` equals the longitude and `y` grows northward. */
interface ProjectedPoint {
  x: number;
  y: number;
}

interface ProjectedBox {
  center: ProjectedPoint;
  width: number;
  height: number;
}

export function projectPoint({ lat, lng }: Coordinates): ProjectedPoint {
  const latRadians = clamp(lat, -MAX_MERCATOR_LAT, MAX_MERCATOR_LAT) * RADIANS_PER_DEGREE;
  return { x: lng, y: Math.asinh(Math.tan(latRadians)) / RADIANS_PER_DEGREE };
}

function unprojectPoint({ x, y }: ProjectedPoint): Coordinates {
  return {
    lat: Math.atan(Math.sinh(y * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE,
    lng: wrapLng(x),
  };
}

function projectBox([west, south, east, north]: BoundingBox): ProjectedBox {
  const min = projectPoint({ lat: south, lng: west });
  const max = projectPoint({ lat: north, lng: west > east ? east + 360 : east });
  return {
    center: { x: (min.x + max.x) / 2, y: (min.y + max.y) / 2 },
    width: max.x - min.x,
    height: max.y - min.y,
  };
}

function getPointsPerDegree(zoom: number): number {
  return (TILE_SIZE * 2 ** zoom) / 360;
}

/** Projected degrees from the middle of the map north to the middle of its uncovered part. */
function getInsetOffset({ insets }: MapFrame, zoom: number): number {
  return (insets.bottom - insets.top) / 2 / getPointsPerDegree(zoom);
}

function getFitZoom(box: ProjectedBox, { width, height, insets }: MapFrame): number {
  const freeWidth = Math.max(width - 2 * FIT_MARGIN, 1);
  const freeHeight = Math.max(height - insets.top - insets.bottom - 2 * FIT_MARGIN, 1);
  const pointsPerDegree = Math.min(freeWidth / box.width, freeHeight / box.height);
  return clamp(Math.log2(pointsPerDegree / getPointsPerDegree(0)), MIN_ZOOM, MAX_FIT_ZOOM);
}

function centerCamera({ x, y }: ProjectedPoint, zoom: number, frame: MapFrame): MapCamera {
  return { center: unprojectPoint({ x, y: y - getInsetOffset(frame, zoom) }), zoom };
}

/** Returns the camera that shows `target` in the middle of the area between the insets. */
export function resolveCamera(
  target: CameraTarget,
  frame: MapFrame,
  currentZoom: number,
): MapCamera {
  if ('bbox' in target) {
    const box = projectBox(target.bbox);
    return centerCamera(box.center, getFitZoom(box, frame), frame);
  }
  const zoom = clamp(target.zoom ?? currentZoom, MIN_ZOOM, MAX_ZOOM);
  return centerCamera(projectPoint(target.center), zoom, frame);
}

export function getViewport({ center, zoom }: MapCamera, frame: MapFrame): MapViewport {
  const { x, y } = projectPoint(center);
  const halfWidth = frame.width / 2 / getPointsPerDegree(zoom);
  const halfHeight = frame.height / 2 / getPointsPerDegree(zoom);
  const { lat: south, lng: west } = unprojectPoint({ x: x - halfWidth, y: y - halfHeight });
  const { lat: north, lng: east } = unprojectPoint({ x: x + halfWidth, y: y + halfHeight });
  return {
    bbox: halfWidth >= 180 ? [-180, south, 180, north] : [west, south, east, north],
    center: unprojectPoint({ x, y: y + getInsetOffset(frame, zoom) }),
    zoom,
  };
}

/** Whether moving the camera to a cluster's `bbox` separates it into two or more markers. */
export function canSplitCluster(bbox: BoundingBox): boolean {
  const { width, height } = projectBox(bbox);
  return Math.max(width, height) * getPointsPerDegree(MAX_FIT_ZOOM) > 2 * CLUSTER_RADIUS;
}
