import { distance } from '@turf/distance';
import type { Feature } from 'geojson';

import { MIN_TOUCH_SIZE } from '@/constants/theme';
import type { Coordinates } from '@/models/geo';
import type { MapViewProps } from '@/models/map';
import { wrapLng } from '@/utils/geo';

import { type MarkerFeature, toLngLat } from './mapFeatures';
import { PIN_SIZE } from './markerLayers';

/** The side of the square that a press searches. Any pin that touches the square is hit. */
export const PRESS_BOX_SIZE = MIN_TOUCH_SIZE - PIN_SIZE;

/** Calls the handler for the marker nearest to the press, or for the background if none was hit. */
export function dispatchMapPress(
  coordinates: Coordinates,
  features: Feature[],
  handlers: Pick<MapViewProps, 'onPinPress' | 'onClusterPress' | 'onBackgroundPress'>,
): void {
  const origin = toLngLat(coordinates);
  const [nearestMarker] = [...(features as MarkerFeature[])].sort(
    (first, second) => distance(origin, first.geometry) - distance(origin, second.geometry),
  );
  if (!nearestMarker) {
    handlers.onBackgroundPress?.({ lat: coordinates.lat, lng: wrapLng(coordinates.lng) });
    return;
  }
  const { caseId, west, south, east, north } = nearestMarker.properties;
  if (caseId) {
    handlers.onPinPress?.(caseId);
  } else {
    handlers.onClusterPress?.([west, south, east, north]);
  }
}
