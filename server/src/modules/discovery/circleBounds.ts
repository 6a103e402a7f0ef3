import { getDistanceM } from '../../common/geo.js';
import type { BoundingBox, Coordinates } from '../../common/schemas.js';

const RADIANS_PER_DEGREE = Math.PI / 180;
const METERS_PER_DEGREE = getDistanceM({ lat: 0, lng: 0 }, { lat: 1, lng: 0 });
// Both margins absorb rounding errors.
const RADIUS_MARGIN_M = 1;
const SCALE_MARGIN = 1.001;

/** Returns a box around every point within `radiusM` of the center. */
export function getCircleBounds({ lat, lng }: Coordinates, radiusM: number): BoundingBox {
  const latOffset = (radiusM + RADIUS_MARGIN_M) / METERS_PER_DEGREE;
  const south = Math.max(-90, lat - latOffset);
  const north = Math.min(90, lat + latOffset);
  if (south === -90 || north === 90) return { west: -180, south, east: 180, north };

  const lngSine = Math.sin(latOffset * RADIANS_PER_DEGREE) * getMapScale(lat);
  const lngOffset = Math.asin(Math.min(1, lngSine)) / RADIANS_PER_DEGREE;
  return {
    west: wrapLongitude(lng - lngOffset),
    south,
    east: wrapLongitude(lng + lngOffset),
    north,
  };
}

/** Returns the ratio of Web Mercator's largest scale in the box to its smallest. */
export function getScaleRatio({ south, north }: BoundingBox): number {
  const maxScale = getMapScale(Math.max(north, -south));
  const minScale = getMapScale(Math.max(0, south, -north));
  return (SCALE_MARGIN * maxScale) / minScale;
}

function getMapScale(lat: number): number {
  return 1 / Math.cos(lat * RADIANS_PER_DEGREE);
}

function wrapLongitude(lng: number): number {
  return Math.abs(lng) > 180 ? lng - 360 * Math.sign(lng) : lng;
}
