import { latest as styleSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { LayerSpecification, SourceSpecification, StyleSpecification } from 'maplibre-gl';

import type { MapLayer, MapSource } from '@/components/mapView/types';
import { fonts, type Theme } from '@/constants/theme';

import { BASE_MAP_SOURCES, createBaseMapLayers } from './baseMapStyle';

function toSourceSpecification({ features, clustering }: MapSource): SourceSpecification {
  return {
    type: 'geojson',
    data: features,
    ...(clustering && {
      cluster: true,
      clusterRadius: clustering.radius,
      clusterProperties: clustering.properties,
      clusterMaxZoom: clustering.maxZoom,
      maxzoom: clustering.maxZoom + 1,
    }),
  };
}

/** Converts @rnmapbox/maps' one camelCase style to the specification's `layout` and `paint`. */
function toLayerSpecification(layer: MapLayer, source: string): LayerSpecification {
  const { id, type, filter = true, minZoomLevel = 0, style } = layer;
  const layout: Record<string, unknown> = {};
  const paint: Record<string, unknown> = {};
  for (const [key, value] of Object.entries(style)) {
    const name = key.replace(/[A-Z]/g, '-$&').toLowerCase();
    const group = name in styleSpecification[`layout_${type}`] ? layout : paint;
    group[name] = name === 'text-font' ? [fonts.semiBold] : value;
  }
  return { id, type, source, filter, minzoom: minZoomLevel, layout, paint } as LayerSpecification;
}

/** The style has no `glyphs` URL, so MapLibre draws text with the fonts that the app loaded. */
export function createMapStyle(theme: Theme, sources: MapSource[]): StyleSpecification {
  return {
    version: 8,
    sources: {
      ...BASE_MAP_SOURCES,
      ...Object.fromEntries(sources.map((source) => [source.id, toSourceSpecification(source)])),
    },
    layers: [
      ...createBaseMapLayers(theme),
      ...sources.flatMap(({ id, layers }) =>
        layers.map((layer) => toLayerSpecification(layer, id)),
      ),
    ],
  };
}
