import type {
  CircleLayerStyle,
  FillLayerStyle,
  LineLayerStyle,
  SymbolLayerStyle,
  SymbolLayer,
} from '@rnmapbox/maps';
import type { Feature, FeatureCollection } from 'geojson';
import type { ComponentProps } from 'react';

import type { Coordinates } from '@/models/geo';
import type { MapCamera, MapStatus } from '@/models/map';

/** An expression of the Mapbox Style Specification. */
export type Expression = NonNullable<ComponentProps<typeof SymbolLayer>['filter']>;

export type MapLayer = { id: string; filter?: Expression; minZoomLevel?: number } & (
  | { type: 'circle'; style: CircleLayerStyle }
  | { type: 'fill'; style: FillLayerStyle }
  | { type: 'line'; style: LineLayerStyle }
  | { type: 'symbol'; style: SymbolLayerStyle }
);

export interface MapClustering {
  radius: number;
  maxZoom: number;
  /** For each property of a merged marker, its reduce and map expressions. */
  properties: Record<string, [reduce: Expression, map: Expression]>;
}

export interface MapSource {
  id: string;
  features: FeatureCollection;
  /** In drawing order, bottom first. */
  layers: MapLayer[];
  clustering?: MapClustering;
  isPressable?: boolean;
}

/** The contract between `MapContainer` and a map library. */
export interface MapRendererProps {
  /** The last commanded camera. The renderer eases to each new object. */
  camera: MapCamera;
  /** In drawing order, bottom first. The ids and their order never change. */
  sources: MapSource[];
  bottomInset: number;
  isInteractive: boolean;
  onCameraChange: (camera: MapCamera) => void;
  /** `features` are those of the pressable sources that lie under the press. */
  onPress: (coordinates: Coordinates, features: Feature[]) => void;
  onStatusChange: (status: MapStatus) => void;
}
