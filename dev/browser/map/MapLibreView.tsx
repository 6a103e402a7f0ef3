import 'maplibre-gl/dist/maplibre-gl.css';

import { type Map as MapLibreMap, type MapMouseEvent, Point } from 'maplibre-gl';
import { type ReactElement, Suspense, use, useEffect, useEffectEvent, useRef } from 'react';

import { MapContainer } from '@/components/mapView/MapContainer';
import { PRESS_BOX_SIZE } from '@/components/mapView/mapPress';
import type { MapRendererProps } from '@/components/mapView/types';
import { CAMERA_EASE_DURATION_MS } from '@/constants/map';
import { useTheme } from '@/hooks/common/useTheme';
import type { MapViewProps } from '@/models/map';

import { createMapLibreMap, loadMapImages } from './createMapLibreMap';
import { createMapStyle } from './createMapStyle';

const PRESS_MARGIN = new Point(PRESS_BOX_SIZE / 2, PRESS_BOX_SIZE / 2);

const imagesPromise = loadMapImages();

function MapLibreRenderer(props: MapRendererProps): ReactElement {
  const { camera, sources, isInteractive, onCameraChange, onPress, onStatusChange } = props;
  const images = use(imagesPromise);
  const theme = useTheme();
  const containerRef = useRef<HTMLDivElement>(null);
  const mapRef = useRef<MapLibreMap>(null);

  const reportStatus = useEffectEvent(onStatusChange);
  const reportCamera = useEffectEvent(onCameraChange);
  const reportPress = useEffectEvent(({ target: map, point, lngLat }: MapMouseEvent) => {
    const features = map
      .queryRenderedFeatures([point.sub(PRESS_MARGIN), point.add(PRESS_MARGIN)])
      .filter(({ source }) => sources.some(({ id, isPressable }) => id === source && isPressable));
    onPress(lngLat, features);
  });
  const createMap = useEffectEvent((container: HTMLElement) => {
    try {
      return createMapLibreMap({ container, camera, isInteractive, images });
    } catch (error) {
      console.warn('MapLibre could not start. It requires WebGL.', error);
      onStatusChange('tiles_failed');
      return null;
    }
  });

  useEffect(() => {
    const map = containerRef.current && createMap(containerRef.current);
    if (!map) return;
    mapRef.current = map;
    // Markers are not DOM nodes, so scripts locate them through the container's `map`.
    Object.assign(map.getContainer(), { map });
    map.on('load', () => reportStatus('ready'));
    map.on('move', () => reportCamera({ center: map.getCenter(), zoom: map.getZoom() }));
    map.on('click', (event) => reportPress(event));
    return () => map.remove();
  }, []);

  // MapLibre applies only the difference from the previous style.
  useEffect(() => {
    mapRef.current?.setStyle(createMapStyle(theme, sources));
  }, [theme, sources]);

  // MapLibre skips the animation when the browser prefers reduced motion.
  useEffect(() => {
    mapRef.current?.easeTo({ ...camera, duration: CAMERA_EASE_DURATION_MS });
  }, [camera]);

  return <div ref={containerRef} style={{ flex: 1 }} />;
}

export function MapLibreView(props: MapViewProps): ReactElement {
  return (
    <Suspense>
      <MapContainer {...props} Renderer={MapLibreRenderer} />
    </Suspense>
  );
}
