import { Asset } from 'expo-asset';
import { Map as MapLibreMap } from 'maplibre-gl';

import { MAP_IMAGES } from '@/components/mapView/mapImages';
import { MAX_ZOOM, MIN_ZOOM } from '@/constants/map';
import type { MapCamera } from '@/models/map';

import { GRID_IMAGE_URL } from './baseMapStyle';

const IMAGE_PIXEL_RATIO = 2;

type MapImages = Record<string, HTMLImageElement>;

async function loadImage(url: string): Promise<HTMLImageElement> {
  const image = new Image();
  image.src = url;
  await image.decode();
  return image;
}

export async function loadMapImages(): Promise<MapImages> {
  const entries = Object.entries(MAP_IMAGES).map(async ([name, assetId]) => {
    // On the web an asset resolves to its 1x file.
    const url = Asset.fromModule(assetId).uri.replace('.png', `@${IMAGE_PIXEL_RATIO}x.png`);
    return [name, await loadImage(url)] as const;
  });
  return {
    ...Object.fromEntries(await Promise.all(entries)),
    grid: await loadImage(GRID_IMAGE_URL),
  };
}

interface MapOptions {
  container: HTMLElement;
  camera: MapCamera;
  isInteractive: boolean;
  images: MapImages;
}

export function createMapLibreMap({
  container,
  camera,
  isInteractive,
  images,
}: MapOptions): MapLibreMap {
  const map = new MapLibreMap({
    container,
    ...camera,
    minZoom: MIN_ZOOM,
    maxZoom: MAX_ZOOM,
    maxPitch: 0,
    dragRotate: false,
    interactive: isInteractive,
    attributionControl: false,
  });
  // Until the land has loaded, the canvas shows only water.
  map.getCanvas().style.opacity = '0';
  void map.once('load', () => map.getCanvas().style.removeProperty('opacity'));
  map.touchZoomRotate.disableRotation();
  map.keyboard.disableRotation();
  map.on('styleimagemissing', ({ id }) => {
    if (images[id]) map.addImage(id, images[id], { pixelRatio: IMAGE_PIXEL_RATIO });
  });
  return map;
}
