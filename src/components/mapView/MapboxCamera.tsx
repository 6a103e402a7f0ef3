import { Camera, type CameraStop } from '@rnmapbox/maps';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { CAMERA_EASE_DURATION_MS, MAX_ZOOM, MIN_ZOOM } from '@/constants/map';
import type { MapCamera } from '@/models/map';

import { toLngLat } from './mapFeatures';

function toCameraStop({ center, zoom }: MapCamera): CameraStop {
  return { centerCoordinate: toLngLat(center), zoomLevel: zoom };
}

export function MapboxCamera({ camera }: { camera: MapCamera }): ReactElement {
  const cameraRef = useRef<Camera>(null);
  const [initialCamera] = useState(camera);
  const isMotionReduced = useReducedMotion();

  // Imperative, because props would ignore a second move to the same target after a pan.
  useEffect(() => {
    if (camera === initialCamera) return;
    cameraRef.current?.setCamera({
      ...toCameraStop(camera),
      animationMode: isMotionReduced ? 'none' : 'easeTo',
      animationDuration: isMotionReduced ? 0 : CAMERA_EASE_DURATION_MS,
    });
  }, [camera, initialCamera, isMotionReduced]);

  return (
    <Camera
      ref={cameraRef}
      defaultSettings={toCameraStop(initialCamera)}
      minZoomLevel={MIN_ZOOM}
      maxZoomLevel={MAX_ZOOM}
    />
  );
}
