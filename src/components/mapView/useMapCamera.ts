import { useImperativeHandle, useRef, useState } from 'react';
import type { LayoutChangeEvent, LayoutRectangle } from 'react-native';

import { DEFAULT_ZOOM } from '@/constants/map';
import type { CameraTarget, MapCamera, MapViewProps } from '@/models/map';
import { getViewport, resolveCamera } from '@/utils/mapCamera';

interface MapCameraState {
  /** Undefined until the map has a non-zero size. Gestures do not change it. */
  commandedCamera: MapCamera | undefined;
  handleLayout: (event: LayoutChangeEvent) => void;
  handleCameraChange: (camera: MapCamera) => void;
}

export function useMapCamera({
  ref,
  initialCamera,
  insets = { top: 0, bottom: 0 },
  onViewportChange,
}: MapViewProps): MapCameraState {
  const [commandedCamera, setCommandedCamera] = useState<MapCamera>();
  const targetRef = useRef(initialCamera);
  const layoutRef = useRef<LayoutRectangle>(null);
  const observedCameraRef = useRef<MapCamera>(null);

  function handleCameraChange(camera: MapCamera): void {
    observedCameraRef.current = camera;
    if (layoutRef.current) {
      onViewportChange?.(getViewport(camera, { ...layoutRef.current, insets }));
    }
  }

  function moveCamera(target: CameraTarget): void {
    targetRef.current = target;
    if (!layoutRef.current) return;
    const currentZoom = observedCameraRef.current?.zoom ?? DEFAULT_ZOOM;
    const camera = resolveCamera(target, { ...layoutRef.current, insets }, currentZoom);
    setCommandedCamera(camera);
    // A renderer that failed to load sends no camera events.
    handleCameraChange(camera);
  }

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (layout.width === 0 || layout.height === 0) return;
    layoutRef.current = layout;
    if (observedCameraRef.current) {
      handleCameraChange(observedCameraRef.current);
    } else {
      moveCamera(targetRef.current);
    }
  }

  useImperativeHandle(ref, () => ({ moveCamera }));

  return { commandedCamera, handleLayout, handleCameraChange };
}
