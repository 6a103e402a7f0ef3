import { useMemo } from 'react';

import { MAX_ACCESS_DISTANCE_M } from '@/constants/limits';
import type { Category } from '@/models/case';
import type { Coordinates } from '@/models/geo';
import type { MapViewProps, MapWaypoint } from '@/models/map';

/** The map's markers for the two points, and the circle that the access point must stay in. */
export function useAccessOverlays(
  category: Category,
  point: Coordinates | null,
  accessPoint: Coordinates | null,
): Pick<MapViewProps, 'waypoints' | 'circle'> {
  return useMemo(() => {
    if (!point) return {};
    const pin: MapWaypoint = { kind: 'case', category, ...point };
    return {
      waypoints: accessPoint ? [{ kind: 'access', ...accessPoint }, pin] : [pin],
      circle: { center: point, radiusM: MAX_ACCESS_DISTANCE_M },
    };
  }, [accessPoint, category, point]);
}
