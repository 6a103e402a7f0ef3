import type { SymbolLayerStyle } from '@rnmapbox/maps';

import type { Theme } from '@/constants/theme';

import { GLYPH_IMAGE_SIZE } from './mapImages';
import { createCategoryFill } from './markerClustering';
import type { Expression, MapLayer } from './types';

/** Sizes are diameters in points, including the ring. */
export const PIN_SIZE = 30;
const SELECTED_PIN_SIZE = 50;
const ENDPOINT_SIZE = 18;
const MIN_CLUSTER_SIZE = 32;
const MAX_CLUSTER_SIZE = 38;
const RING_WIDTH = 2;
const GLYPH_TO_PIN_RATIO = 0.52;
const TITLE_MIN_ZOOM = 7;

/** Mapbox serves these fonts. It cannot draw with the app's own. */
const LABEL_FONTS = ['DIN Pro Bold', 'Arial Unicode MS Bold'];

const CASE_COUNT: Expression = ['get', 'caseCount'];
const IS_PIN: Expression = ['has', 'caseId'];
const IS_CLUSTER: Expression = ['!', IS_PIN];

/** Counts from 10,000 are shortened to thousands, to fit the disc. */
const CLUSTER_LABEL: Expression = [
  'step',
  CASE_COUNT,
  ['to-string', CASE_COUNT],
  10_000,
  ['concat', ['to-string', ['floor', ['/', CASE_COUNT, 1000]]], 'k'],
];

interface DiscOptions {
  id: string;
  filter: Expression;
  size: number | Expression;
}

function getRadius(size: DiscOptions['size'], offset: number): number | Expression {
  return typeof size === 'number' ? size / 2 + offset : ['+', ['/', size, 2], offset];
}

function createDiscLayers({ colors }: Theme, { id, filter, size }: DiscOptions): MapLayer[] {
  return [
    {
      id: `${id}-shadow`,
      type: 'circle',
      filter,
      style: {
        circleRadius: getRadius(size, 4),
        circleColor: colors.shadow,
        circleBlur: 0.3,
        circleTranslate: [0, 1],
      },
    },
    {
      id: `${id}-disc`,
      type: 'circle',
      filter,
      style: {
        circleRadius: getRadius(size, -RING_WIDTH),
        circleColor: createCategoryFill(colors.primary),
        circleStrokeColor: colors.onFill,
        circleStrokeWidth: RING_WIDTH,
      },
    },
  ];
}

function createGlyphStyle(pinSize: number): SymbolLayerStyle {
  return {
    iconImage: ['case', ['has', 'category'], ['get', 'category'], 'access'],
    iconSize: (pinSize * GLYPH_TO_PIN_RATIO) / GLYPH_IMAGE_SIZE,
    iconAllowOverlap: true,
    // Circles take no part in label collision, so the glyph reserves the whole disc.
    iconPadding: (pinSize * (1 - GLYPH_TO_PIN_RATIO)) / 2 - RING_WIDTH,
  };
}

function createNumberStyle({ colors }: Theme, textField: Expression): SymbolLayerStyle {
  return {
    textField,
    textFont: LABEL_FONTS,
    textSize: 13,
    textColor: colors.onFill,
    textAllowOverlap: true,
    textPadding: 8,
  };
}

function createTitleStyle({ colors }: Theme, pinSize: number, textSize: number): SymbolLayerStyle {
  return {
    textField: ['get', 'title'],
    textFont: LABEL_FONTS,
    textSize,
    textAnchor: 'top',
    textOffset: [0, (pinSize / 2 + 4) / textSize],
    textMaxWidth: 9,
    textColor: colors.text,
    textHaloColor: colors.mapLand,
    textHaloWidth: 1.5,
  };
}

export function createPinLayers(theme: Theme, id: 'pin' | 'selected-pin'): MapLayer[] {
  const isSelected = id === 'selected-pin';
  const size = isSelected ? SELECTED_PIN_SIZE : PIN_SIZE;
  const tickOffset = size * 0.38;
  return [
    {
      id: `${id}-title`,
      type: 'symbol',
      filter: IS_PIN,
      minZoomLevel: isSelected ? 0 : TITLE_MIN_ZOOM,
      style: createTitleStyle(theme, size, isSelected ? 13 : 12),
    },
    ...createDiscLayers(theme, { id, filter: IS_PIN, size }),
    { id: `${id}-glyph`, type: 'symbol', filter: IS_PIN, style: createGlyphStyle(size) },
    {
      id: `${id}-found`,
      type: 'symbol',
      filter: ['==', ['get', 'isFound'], true],
      style: { iconImage: 'found', iconOffset: [tickOffset, -tickOffset], iconAllowOverlap: true },
    },
  ];
}

export function createClusterLayers(theme: Theme): MapLayer[] {
  const size: Expression = [
    'interpolate',
    ['linear'],
    CASE_COUNT,
    2,
    MIN_CLUSTER_SIZE,
    40,
    MAX_CLUSTER_SIZE,
  ];
  return [
    {
      id: 'cluster-halo',
      type: 'circle',
      filter: IS_CLUSTER,
      style: {
        circleRadius: getRadius(size, 5),
        circleColor: createCategoryFill(theme.colors.primary),
        circleOpacity: 0.22,
      },
    },
    ...createDiscLayers(theme, { id: 'cluster', filter: IS_CLUSTER, size }),
    {
      id: 'cluster-count',
      type: 'symbol',
      filter: IS_CLUSTER,
      style: {
        ...createNumberStyle(theme, CLUSTER_LABEL),
        textSize: ['step', CASE_COUNT, 13, 1000, 11],
      },
    },
  ];
}

function createKindFilter(...kinds: string[]): Expression {
  return ['any', ...kinds.map((kind) => ['==', ['get', 'kind'], kind])];
}

export function createWaypointLayers(theme: Theme): MapLayer[] {
  const isStop = createKindFilter('stop');
  const isEndpoint = createKindFilter('origin', 'destination');
  // Each kind has its own layers, so that a case covers an access point at the same coordinates.
  const glyphLayers = ['access', 'case'].flatMap((kind): MapLayer[] => {
    const filter = createKindFilter(kind);
    return [
      ...createDiscLayers(theme, { id: kind, filter, size: PIN_SIZE }),
      { id: `${kind}-glyph`, type: 'symbol', filter, style: createGlyphStyle(PIN_SIZE) },
    ];
  });
  return [
    ...createDiscLayers(theme, { id: 'endpoint', filter: isEndpoint, size: ENDPOINT_SIZE }),
    ...glyphLayers,
    ...createDiscLayers(theme, { id: 'stop', filter: isStop, size: PIN_SIZE }),
    {
      id: 'stop-number',
      type: 'symbol',
      filter: isStop,
      style: {
        ...createNumberStyle(theme, ['to-string', ['get', 'stopNumber']]),
        // Where stops overlap, only the number of the top disc, the later stop, is drawn.
        textAllowOverlap: false,
        textPadding: 2,
        symbolSortKey: ['-', 0, ['get', 'stopNumber']],
      },
    },
  ];
}
