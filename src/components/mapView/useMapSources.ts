import { useMemo } from 'react';

import { useTheme } from '@/hooks/common/useTheme';
import type { MapViewProps } from '@/models/map';

import {
  createCircleFeatures,
  createMarkerFeatures,
  createRouteFeatures,
  createUserFeatures,
  createWaypointFeatures,
} from './mapFeatures';
import { MARKER_CLUSTERING } from './markerClustering';
import { createClusterLayers, createPinLayers, createWaypointLayers } from './markerLayers';
import { createCircleLayers, createRouteLayers, createUserLayers } from './overlayLayers';
import type { MapSource } from './types';

/** Everything that the app draws on a base map. An unused source stays in the list, empty. */
export function useMapSources(props: MapViewProps): MapSource[] {
  const { circle, routeLegs, userPosition, pins, clusters, waypoints, selectedPin } = props;
  const theme = useTheme();

  return useMemo(
    () => [
      { id: 'circle', features: createCircleFeatures(circle), layers: createCircleLayers(theme) },
      {
        id: 'route',
        features: createRouteFeatures(routeLegs ?? []),
        layers: createRouteLayers(theme),
      },
      { id: 'user', features: createUserFeatures(userPosition), layers: createUserLayers(theme) },
      {
        id: 'markers',
        features: createMarkerFeatures(pins ?? [], clusters ?? []),
        layers: [...createPinLayers(theme, 'pin'), ...createClusterLayers(theme)],
        clustering: MARKER_CLUSTERING,
        isPressable: true,
      },
      {
        id: 'waypoints',
        features: createWaypointFeatures(waypoints ?? []),
        layers: createWaypointLayers(theme),
      },
      {
        id: 'selection',
        features: createMarkerFeatures(selectedPin ? [selectedPin] : [], []),
        layers: createPinLayers(theme, 'selected-pin'),
        isPressable: true,
      },
    ],
    [theme, circle, routeLegs, userPosition, pins, clusters, waypoints, selectedPin],
  );
}
