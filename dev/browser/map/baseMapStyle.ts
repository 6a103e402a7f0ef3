import type { LayerSpecification, SourceSpecification } from 'maplibre-gl';

import { fonts, type Theme } from '@/constants/theme';

/** The files that buildBaseMap.ts writes. */
const SOURCE_IDS = ['countries', 'lakes', 'nation', 'counties', 'states', 'state-labels', 'towns'];

export const BASE_MAP_SOURCES: Record<string, SourceSpecification> = Object.fromEntries(
  SOURCE_IDS.map((id) => [id, { type: 'geojson', data: `/base-map/${id}.geojson`, maxzoom: 12 }]),
);

export const GRID_IMAGE_URL = `data:image/svg+xml,${encodeURIComponent(
  '<svg xmlns="http://www.w3.org/2000/svg" width="64" height="64"><path d="M32 0v64M0 32h64" stroke="gray" stroke-width="1.5"/></svg>',
)}`;

function createAreaLayers({ colors }: Theme): LayerSpecification[] {
  return [
    { id: 'ocean', type: 'background', paint: { 'background-color': colors.mapWater } },
    { id: 'countries', type: 'fill', source: 'countries', paint: { 'fill-color': colors.mapLand } },
    {
      // The two atlases disagree slightly about the US border. This line covers the gaps.
      id: 'country-edges',
      type: 'line',
      source: 'countries',
      layout: { 'line-join': 'round' },
      paint: {
        'line-color': colors.mapLand,
        'line-width': ['interpolate', ['exponential', 2], ['zoom'], 3, 1, 9, 64],
      },
    },
    { id: 'lakes', type: 'fill', source: 'lakes', paint: { 'fill-color': colors.mapWater } },
    { id: 'nation', type: 'fill', source: 'nation', paint: { 'fill-color': colors.mapLand } },
    {
      // The atlases have no streets. The grid shows scale and movement on a close view.
      id: 'grid',
      type: 'fill',
      source: 'nation',
      minzoom: 9,
      paint: {
        'fill-pattern': 'grid',
        'fill-opacity': ['interpolate', ['linear'], ['zoom'], 9, 0, 11, 0.16],
      },
    },
  ];
}

function createBorderLayers({ colors }: Theme): LayerSpecification[] {
  return [
    {
      id: 'counties',
      type: 'line',
      source: 'counties',
      minzoom: 3,
      paint: {
        'line-color': colors.mapBorder,
        'line-width': 0.7,
        'line-opacity': ['interpolate', ['linear'], ['zoom'], 3, 0.1, 9, 0.5],
      },
    },
    {
      id: 'nation-border',
      type: 'line',
      source: 'nation',
      paint: { 'line-color': colors.mapBorder, 'line-width': 0.7, 'line-opacity': 0.6 },
    },
    {
      id: 'states',
      type: 'line',
      source: 'states',
      layout: { 'line-join': 'round' },
      paint: {
        'line-color': colors.mapBorder,
        'line-width': ['interpolate', ['linear'], ['zoom'], 3, 0.7, 10, 1.6],
      },
    },
  ];
}

function createLabelLayers({ colors }: Theme): LayerSpecification[] {
  const paint = {
    'text-color': colors.textSecondary,
    'text-halo-color': colors.mapLand,
    'text-halo-width': 1.2,
  };
  return [
    {
      id: 'state-labels',
      type: 'symbol',
      source: 'state-labels',
      minzoom: 3.5,
      maxzoom: 6.5,
      layout: {
        'text-field': ['get', 'name'],
        'text-font': [fonts.regular],
        'text-size': 9,
        'text-transform': 'uppercase',
        'text-letter-spacing': 0.12,
        'text-max-width': 7,
      },
      paint: { ...paint, 'text-opacity': 0.75 },
    },
    {
      id: 'towns',
      type: 'symbol',
      source: 'towns',
      minzoom: 4,
      filter: [
        '>=',
        ['get', 'population'],
        ['step', ['zoom'], 600_000, 5, 150_000, 6, 25_000, 7, 5000, 8, 0],
      ],
      layout: {
        'text-field': ['get', 'name'],
        'text-font': [fonts.regular],
        'text-size': ['step', ['get', 'population'], 11, 100_000, 12.5],
        'text-padding': 8,
        // A town that a marker covers moves its name aside.
        'text-variable-anchor-offset': ['center', [0, 0], 'bottom', [0, -2.6], 'top', [0, 2.6]],
        'symbol-sort-key': ['-', ['get', 'population']],
      },
      paint,
    },
  ];
}

export function createBaseMapLayers(theme: Theme): LayerSpecification[] {
  return [...createAreaLayers(theme), ...createBorderLayers(theme), ...createLabelLayers(theme)];
}
