import type { CameraTarget } from '@/models/map';

export const MAP_STYLE_URLS = {
  light: 'mapbox://styles/mapbox/light-v11',
  dark: 'mapbox://styles/mapbox/dark-v11',
};

export const MIN_ZOOM = 1;
export const MAX_ZOOM = 18;

/** The zoom of an initial camera target that names none. */
export const DEFAULT_ZOOM = 9;

/** Shows about 115 miles across a phone in the middle of the US. */
export const REGION_ZOOM = 7;
export const TOWN_ZOOM = 9.5;

export const CONTIGUOUS_US: CameraTarget = { bbox: [-125, 24.5, -66.9, 49.4] };

/** The closest that the camera gets to fit a bounding box, which may be a single point. */
export const MAX_FIT_ZOOM = 15;

/** Markers within this many points of each other merge into one cluster. */
export const CLUSTER_RADIUS = 40;

export const CAMERA_EASE_DURATION_MS = 500;
