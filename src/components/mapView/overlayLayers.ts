import type { Theme } from '@/constants/theme';

import type { MapLayer } from './types';

export function createCircleLayers({ colors }: Theme): MapLayer[] {
  return [
    { id: 'circle-fill', type: 'fill', style: { fillColor: colors.routeLine, fillOpacity: 0.1 } },
    { id: 'circle-outline', type: 'line', style: { lineColor: colors.routeLine, lineWidth: 1.5 } },
  ];
}

export function createRouteLayers({ colors }: Theme): MapLayer[] {
  const lineStyle = {
    lineColor: colors.routeLine,
    lineWidth: 4.5,
    lineCap: 'round',
    lineJoin: 'round',
  } as const;
  return [
    {
      id: 'route-casing',
      type: 'line',
      style: { ...lineStyle, lineColor: colors.routeCasing, lineWidth: 8.5 },
    },
    {
      id: 'route-road',
      type: 'line',
      filter: ['==', ['get', 'isEstimate'], false],
      style: lineStyle,
    },
    {
      id: 'route-estimate',
      type: 'line',
      filter: ['==', ['get', 'isEstimate'], true],
      style: { ...lineStyle, lineDasharray: [1.2, 1.8] },
    },
  ];
}

export function createUserLayers({ colors }: Theme): MapLayer[] {
  return [
    {
      id: 'user-halo',
      type: 'circle',
      // Wider than a cluster, so that it still shows when one covers the dot.
      style: { circleRadius: 32, circleColor: colors.routeLine, circleOpacity: 0.2 },
    },
    {
      id: 'user-dot',
      type: 'circle',
      style: {
        circleRadius: 6.5,
        circleColor: colors.routeLine,
        circleStrokeColor: colors.onFill,
        circleStrokeWidth: 3,
      },
    },
  ];
}
