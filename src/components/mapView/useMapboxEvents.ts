import type { MapState } from '@rnmapbox/maps';
import { useRef } from 'react';

import { toCoordinates } from './mapFeatures';
import type { MapRendererProps } from './types';

interface MapboxEvents {
  onDidFinishLoadingStyle: () => void;
  onMapLoadingError: () => void;
  onCameraChanged: (state: MapState) => void;
  onMapIdle: () => void;
}

/**
 * Mapbox reports each failed request but no recovery. The map counts as ready whenever it becomes
 * idle with no failure since the style loaded or the camera last moved.
 */
export function useMapboxEvents(
  { onCameraChange, onStatusChange }: MapRendererProps,
  onStyleLoad: () => void,
): MapboxEvents {
  const hasStyleRef = useRef(false);
  const hasFailureRef = useRef(false);

  return {
    onDidFinishLoadingStyle: () => {
      hasStyleRef.current = true;
      hasFailureRef.current = false;
      onStyleLoad();
    },
    onMapLoadingError: () => {
      hasFailureRef.current = true;
      onStatusChange('tiles_failed');
    },
    onCameraChanged: ({ properties: { center, zoom } }) => {
      // Until a style loads, the native camera may still be at its default of 0°, 0°.
      if (!hasStyleRef.current) return;
      hasFailureRef.current = false;
      onCameraChange({ center: toCoordinates(center), zoom });
    },
    onMapIdle: () => {
      if (hasStyleRef.current && !hasFailureRef.current) onStatusChange('ready');
    },
  };
}
