import { useEffect, useEffectEvent, useMemo, useRef, type ReactElement, useState } from 'react';

import { CONTIGUOUS_US, REGION_ZOOM } from '@/constants/map';
import { spacing } from '@/constants/theme';
import { useRuntime } from '@/hooks/common/useRuntime';
import { useOrigin } from '@/hooks/location/useOrigin';
import { usePosition } from '@/hooks/location/usePosition';
import type { CameraTarget, MapInsets, MapViewHandle, MapStatus } from '@/models/map';
import type { Trip } from '@/models/trip';
import { getRouteLegs, getTripBoundingBox, getTripWaypoints } from '@/utils/trip';

import { MapFailureBadge } from '../mapView/MapFailureBadge';

interface TripMapProps {
  trip: Trip;
  insets: MapInsets;
}

/** The route and its numbered stops. The camera follows each change of the route or `insets`. */
export function TripMap({ trip, insets }: TripMapProps): ReactElement {
  const { MapView } = useRuntime();
  const mapRef = useRef<MapViewHandle>(null);
  const [status, setStatus] = useState<MapStatus>('ready');
  const userPosition = usePosition().data;
  const { origin } = useOrigin();
  const waypoints = useMemo(() => getTripWaypoints(trip), [trip]);
  const routeLegs = useMemo(() => getRouteLegs(trip), [trip]);
  const bbox = useMemo(() => getTripBoundingBox(trip), [trip]);

  function getCameraTarget(): CameraTarget {
    if (bbox && waypoints.length > 1) return { bbox };
    const center = waypoints[0] ?? (origin.status === 'known' ? origin.coordinates : undefined);
    return center ? { center, zoom: REGION_ZOOM } : CONTIGUOUS_US;
  }

  const fitCamera = useEffectEvent(() => mapRef.current?.moveCamera(getCameraTarget()));
  const bboxKey = bbox?.join();
  useEffect(() => fitCamera(), [bboxKey, insets.bottom]);

  return (
    <>
      <MapView
        ref={mapRef}
        accessibilityLabel="Map of the route"
        initialCamera={getCameraTarget()}
        insets={insets}
        waypoints={waypoints}
        routeLegs={routeLegs}
        userPosition={userPosition}
        onStatusChange={setStatus}
      />
      {status !== 'ready' && <MapFailureBadge top={insets.top - spacing.md} />}
    </>
  );
}
