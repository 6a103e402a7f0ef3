import type { Coverage } from '@/models/download';
import type { BoundingBox, Coordinates } from '@/models/geo';

import { wrapLng } from './geo';

const METERS_PER_DEGREE = 111_195;

/** One or two boxes that cover `bbox`, each with west <= east. */
export function splitAtAntimeridian(bbox: BoundingBox): BoundingBox[] {
  const [west, south, east, north] = bbox;
  if (west <= east) return [bbox];
  return [
    [west, south, 180, north],
    [-180, south, east, north],
  ];
}

export function getWidthDeg([west, , east]: BoundingBox): number {
  return west <= east ? east - west : east - west + 360;
}

export function getBoxCenter(bbox: BoundingBox): Coordinates {
  const [west, south, , north] = bbox;
  return { lat: (south + north) / 2, lng: wrapLng(west + getWidthDeg(bbox) / 2) };
}

function getMetersPerLngDegree(lat: number): number {
  return METERS_PER_DEGREE * Math.cos((lat * Math.PI) / 180);
}

export function getBoxSize(bbox: BoundingBox): { widthM: number; heightM: number } {
  const [, south, , north] = bbox;
  return {
    widthM: getWidthDeg(bbox) * getMetersPerLngDegree(getBoxCenter(bbox).lat),
    heightM: (north - south) * METERS_PER_DEGREE,
  };
}

/** A box that contains every point within `radiusM` of the center. */
export function getCircleBox({ lat, lng }: Coordinates, radiusM: number): BoundingBox {
  const south = Math.max(lat - radiusM / METERS_PER_DEGREE, -90);
  const north = Math.min(lat + radiusM / METERS_PER_DEGREE, 90);
  const halfWidthDeg = radiusM / getMetersPerLngDegree(Math.max(-south, north));
  if (halfWidthDeg >= 180) return [-180, south, 180, north];
  return [wrapLng(lng - halfWidthDeg), south, wrapLng(lng + halfWidthDeg), north];
}

export function containsPoint(bbox: BoundingBox, { lat, lng }: Coordinates): boolean {
  const [west, south, east, north] = bbox;
  if (lat < south || lat > north) return false;
  return west <= east ? lng >= west && lng <= east : lng >= west || lng <= east;
}

/** "full" needs one box around the whole of `bbox`, so it never hides a gap between `boxes`. */
export function getCoverage(bbox: BoundingBox, boxes: BoundingBox[]): Coverage {
  const outerParts = boxes.flatMap(splitAtAntimeridian);
  const parts = splitAtAntimeridian(bbox);
  if (parts.every((part) => outerParts.some((outer) => containsBox(outer, part)))) return 'full';
  const hasOverlap = parts.some((part) => outerParts.some((outer) => intersectsBox(outer, part)));
  return hasOverlap ? 'partial' : 'none';
}

function containsBox(outer: BoundingBox, [west, south, east, north]: BoundingBox): boolean {
  return outer[0] <= west && outer[1] <= south && outer[2] >= east && outer[3] >= north;
}

function intersectsBox(outer: BoundingBox, [west, south, east, north]: BoundingBox): boolean {
  return outer[0] <= east && outer[1] <= north && outer[2] >= west && outer[3] >= south;
}

/** The box around `points`, which must not be empty or straddle the antimeridian. */
export function getBoundingBox(points: Coordinates[], paddingDeg: number = 0): BoundingBox {
  const lats = points.map((point) => point.lat);
  const lngs = points.map((point) => point.lng);
  return [
    Math.min(...lngs) - paddingDeg,
    Math.min(...lats) - paddingDeg,
    Math.max(...lngs) + paddingDeg,
    Math.max(...lats) + paddingDeg,
  ];
}
