import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState, type RefObject } from 'react';

import type { CameraTarget, MapViewHandle } from '@/models/map';

import { useToast } from '../common/useToast';
import { useEnableLocationAction } from '../location/useEnableLocationAction';
import { isPermissionGranted, useLocationPermission } from '../location/useLocationPermission';
import { useOrigin } from '../location/useOrigin';
import { usePosition } from '../location/usePosition';

/** About a day's outing across. */
export const REGION_ZOOM = 7;
export const TOWN_ZOOM = 9.5;

export const CONTIGUOUS_US: CameraTarget = { bbox: [-125, 24.5, -66.9, 49.4] };

/** Starts at the origin. If that is not known yet, moves to it once, when it becomes known. */
export function useInitialCamera(mapRef: RefObject<MapViewHandle | null>): CameraTarget {
  const { origin } = useOrigin();
  const center = origin.status === 'known' ? origin.coordinates : undefined;
  const [initialCamera] = useState(center ? { center, zoom: REGION_ZOOM } : CONTIGUOUS_US);
  const hasCentered = useRef(center !== undefined);

  useEffect(() => {
    if (!center || hasCentered.current) return;
    hasCentered.current = true;
    mapRef.current?.moveCamera({ center, zoom: REGION_ZOOM });
  }, [center, mapRef]);

  return initialCamera;
}

export function useLocateUser(onLocated: (target: CameraTarget) => void): {
  isLocating: boolean;
  locateUser: () => void;
} {
  const { showToast } = useToast();
  const isGranted = isPermissionGranted(useLocationPermission());
  const enableLocationAction = useEnableLocationAction();
  const { data: knownPosition, refetch } = usePosition();

  const locate = useMutation({
    mutationFn: async () => {
      // A GPS fix takes seconds, so the camera goes to the known position first.
      if (knownPosition) onLocated({ center: knownPosition, zoom: TOWN_ZOOM });
      const { data: center } = await refetch({ throwOnError: true });
      if (center && center !== knownPosition) onLocated({ center, zoom: TOWN_ZOOM });
    },
  });

  function locateUser(): void {
    if (isGranted) return locate.mutate();
    showToast({
      message: 'Location is off, so the map can’t show where you are.',
      action: enableLocationAction,
    });
  }

  return { isLocating: locate.isPending, locateUser };
}
