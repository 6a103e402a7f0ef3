import type { Ref } from 'react';

import type { CaseCluster, Category } from './case';
import type { BoundingBox, Coordinates } from './geo';

export interface MapPin extends Coordinates {
  id: string;
  title: string;
  category: Category;
  isFound: boolean;
}

/** A marker that is never merged into a cluster. */
export type MapWaypoint = Coordinates &
  (
    | { kind: 'case'; category: Category }
    | { kind: 'stop'; category: Category; stopNumber: number }
    | { kind: 'access' | 'origin' | 'destination' }
  );

export interface MapRouteLeg {
  /** GeoJSON positions: [lng, lat]. */
  coordinates: number[][];
  /** An estimated leg is drawn dashed. */
  isEstimate: boolean;
}

export type CameraTarget = { center: Coordinates; zoom?: number } | { bbox: BoundingBox };

export interface MapCamera {
  /** The middle of the whole map. */
  center: Coordinates;
  zoom: number;
}

export interface MapViewport {
  /** The whole map, including the parts under the insets. */
  bbox: BoundingBox;
  /** The middle of the area between the insets. */
  center: Coordinates;
  zoom: number;
}

/** The height, in points, of the overlays that cover each edge of the map. */
export interface MapInsets {
  top: number;
  bottom: number;
}

/** The map's size in points. */
export interface MapFrame {
  width: number;
  height: number;
  insets: MapInsets;
}

export type MapStatus = 'ready' | 'missing_token' | 'tiles_failed';

export interface MapViewHandle {
  moveCamera: (target: CameraTarget) => void;
}

/** The contract of `AppDependencies.MapView`. The map fills its parent. */
export interface MapViewProps {
  ref?: Ref<MapViewHandle>;
  accessibilityLabel: string;
  /** Read once, on mount. Later moves go through `ref`, so a data load never moves the camera. */
  initialCamera: CameraTarget;
  /** Camera targets, the logo and the attribution stay clear of these edges. */
  insets?: MapInsets;
  /** Defaults to true. */
  isInteractive?: boolean;
  pins?: MapPin[];
  clusters?: CaseCluster[];
  selectedPin?: MapPin;
  waypoints?: MapWaypoint[];
  routeLegs?: MapRouteLeg[];
  circle?: { center: Coordinates; radiusM: number };
  userPosition?: Coordinates;
  /** Called on layout and on every frame of a camera move, whatever the status. Debounce it. */
  onViewportChange?: (viewport: MapViewport) => void;
  onPinPress?: (caseId: string) => void;
  /** `bbox` covers every case that the pressed cluster counts. */
  onClusterPress?: (bbox: BoundingBox) => void;
  onBackgroundPress?: (coordinates: Coordinates) => void;
  onStatusChange?: (status: MapStatus) => void;
}
