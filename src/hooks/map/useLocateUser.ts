import { useMutation } from '@tanstack/react-query';

import { TOWN_ZOOM } from '@/constants/map';
import type { CameraTarget } from '@/models/map';

import { useToast } from '../common/useToast';
import { useEnableLocationAction } from '../location/useEnableLocationAction';
import { isPermissionGranted, useLocationPermission } from '../location/useLocationPermission';
import { usePosition } from '../location/usePosition';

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
