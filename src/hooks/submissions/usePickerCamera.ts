import { useRef } from 'react';

import { CONTIGUOUS_US } from '@/constants/map';
import type { Coordinates } from '@/models/geo';
import type { MapViewHandle, MapViewport, MapViewProps } from '@/models/map';
import { roundCoordinates } from '@/utils/coordinates';

import { useDebouncedState } from '../common/useDebouncedState';
import { useOrigin } from '../location/useOrigin';
import { usePosition } from '../location/usePosition';

const STREET_ZOOM = 15;
/** Shows the whole access circle on a small phone. */
export const NEIGHBORHOOD_ZOOM = 12;
/** Farther out, the crosshair covers several blocks. */
const MIN_PLACEMENT_ZOOM = 10;
const TAP_ZOOM_STEP = 3;
const VIEWPORT_DEBOUNCE_MS = 80;

interface PickerCamera {
  mapProps: Pick<
    MapViewProps,
    'ref' | 'initialCamera' | 'onViewportChange' | 'onBackgroundPress' | 'userPosition'
  >;
  /** The point under the crosshair once the map rests, or null while it is zoomed out too far. */
  restingPoint: Coordinates | null;
  /** The same at this instant, also while the map is moving. */
  getCurrentPoint: () => Coordinates | null;
  moveCrosshair: (center: Coordinates, zoom?: number) => void;
}

function toPlacedPoint(viewport: MapViewport | null): Coordinates | null {
  return viewport && viewport.zoom >= MIN_PLACEMENT_ZOOM ? roundCoordinates(viewport.center) : null;
}

/** Starts at `initialPoint`, or else where the user is. */
export function usePickerCamera(
  initialPoint: Coordinates | null,
  initialZoom: number = STREET_ZOOM,
): PickerCamera {
  const mapRef = useRef<MapViewHandle>(null);
  const viewportRef = useRef<MapViewport>(null);
  const [restingPoint, setRestingPoint] = useDebouncedState(initialPoint, VIEWPORT_DEBOUNCE_MS);
  const userPosition = usePosition().data;
  const { origin } = useOrigin();
  const center = initialPoint ?? (origin.status === 'known' ? origin.coordinates : undefined);

  function moveCrosshair(target: Coordinates, zoom: number = STREET_ZOOM): void {
    mapRef.current?.moveCamera({ center: target, zoom });
  }

  /** Lets one thumb reach street level without a pinch. */
  function zoomInAt(target: Coordinates): void {
    const zoom = viewportRef.current?.zoom ?? initialZoom;
    moveCrosshair(target, Math.max(zoom, Math.min(zoom + TAP_ZOOM_STEP, STREET_ZOOM)));
  }

  return {
    mapProps: {
      ref: mapRef,
      initialCamera: center ? { center, zoom: initialZoom } : CONTIGUOUS_US,
      userPosition,
      onBackgroundPress: zoomInAt,
      onViewportChange: (viewport) => {
        viewportRef.current = viewport;
        setRestingPoint(toPlacedPoint(viewport));
      },
    },
    restingPoint,
    getCurrentPoint: () => toPlacedPoint(viewportRef.current),
    moveCrosshair,
  };
}
