import { useEffect, useRef, useState, type RefObject } from 'react';

import { CONTIGUOUS_US, REGION_ZOOM } from '@/constants/map';
import type { CameraTarget, MapViewHandle } from '@/models/map';

import { useOrigin } from '../location/useOrigin';

interface OriginCamera {
  initialCamera: CameraTarget;
  moveCamera: (target: CameraTarget) => void;
}

/** Starts at the origin, or moves to it when it becomes known unless `moveCamera` came first. */
export function useOriginCamera(mapRef: RefObject<MapViewHandle | null>): OriginCamera {
  const { origin } = useOrigin();
  const center = origin.status === 'known' ? origin.coordinates : undefined;
  const [initialCamera] = useState(center ? { center, zoom: REGION_ZOOM } : CONTIGUOUS_US);
  const hasCentered = useRef(center !== undefined);

  useEffect(() => {
    if (!center || hasCentered.current) return;
    hasCentered.current = true;
    mapRef.current?.moveCamera({ center, zoom: REGION_ZOOM });
  }, [center, mapRef]);

  function moveCamera(target: CameraTarget): void {
    hasCentered.current = true;
    mapRef.current?.moveCamera(target);
  }

  return { initialCamera, moveCamera };
}
