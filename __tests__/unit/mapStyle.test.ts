import { createExpression, validateStyleMin } from '@maplibre/maplibre-gl-style-spec';
import { renderHook } from '@testing-library/react-native';

import { createCategoryFill, MARKER_CLUSTERING } from '@/components/mapView/markerClustering';
import type { Expression } from '@/components/mapView/types';
import { useMapSources } from '@/components/mapView/useMapSources';
import { lightTheme } from '@/constants/theme';

import { createMapStyle } from '../../dev/browser/map/createMapStyle';

function evaluateExpression(expression: Expression, properties: object, accumulated?: number) {
  const parsed = createExpression(expression);
  if (parsed.result === 'error') throw new Error(JSON.stringify(parsed.value));
  return parsed.value.evaluateWithoutErrorHandling(
    { zoom: 0, accumulated },
    { type: 'Point', properties },
  );
}

/** Applies the map and reduce expressions as a renderer's clustering does. */
function mergeMarkers(markers: object[]) {
  const entries = Object.entries(MARKER_CLUSTERING.properties).map(([name, [reduce, map]]) => [
    name,
    markers
      .map((marker) => evaluateExpression(map, marker))
      .reduce((accumulated, value) => evaluateExpression(reduce, { [name]: value }, accumulated)),
  ]);
  return { point_count: markers.length, ...Object.fromEntries(entries) };
}

const MARKERS = [
  { category: 'haunting', caseCount: 1, west: -82, south: 38, east: -82, north: 38 },
  { category: 'haunting', caseCount: 1, west: -80, south: 39, east: -80, north: 39 },
  { category: 'cryptid', caseCount: 299, west: -84, south: 38.5, east: -81, north: 40 },
];

it('defines sources and layers that the style specification accepts', () => {
  const { result } = renderHook(() =>
    useMapSources({ accessibilityLabel: 'Map', initialCamera: { center: { lat: 0, lng: 0 } } }),
  );

  expect(validateStyleMin(createMapStyle(lightTheme, result.current))).toEqual([]);
});

describe('a merged marker', () => {
  it('counts cases, not markers', () => {
    expect(mergeMarkers(MARKERS).caseCount).toBe(301);
  });

  it('has bounds that cover every marker', () => {
    expect(mergeMarkers(MARKERS)).toMatchObject({ west: -84, south: 38, east: -80, north: 40 });
  });

  it('has the fill of the category with the most cases', () => {
    expect(evaluateExpression(createCategoryFill('blue'), mergeMarkers(MARKERS))).toBe('#35862F');
  });
});

it.each([
  [{ category: 'uap' }, '#937000'],
  [{ kind: 'access' }, 'blue'],
])('fills the marker %j with %s', (properties, expectedFill) => {
  expect(evaluateExpression(createCategoryFill('blue'), properties)).toBe(expectedFill);
});
