import { useState } from 'react';
import { useStore } from 'zustand';

import type { Place } from '@/models/case';
import type { Coordinates } from '@/models/geo';
import { formatPlace } from '@/utils/format';

import { useStores } from '../common/useRuntime';
import { isPermissionGranted, useLocationPermission } from './useLocationPermission';
import { usePosition } from './usePosition';

export type Origin =
  | { status: 'known'; coordinates: Coordinates; label: string }
  | { status: 'locating' | 'position_failed' | 'permission_missing' };

function toOrigin(place: Place): Origin {
  return { status: 'known', coordinates: place, label: formatPlace(place) };
}

interface OriginChoice {
  origin: Origin;
  /** Pass undefined to go back to the user's position. */
  chooseOrigin: (place: Place | undefined) => void;
}

/** Where to search from: the user's position, or the stored start place without permission. */
export function useOrigin(): OriginChoice {
  const { preferences } = useStores();
  const startPlace = useStore(preferences, (state) => state.startPlace);
  const permission = useLocationPermission();
  const isGranted = isPermissionGranted(permission);
  const { data: position, isError } = usePosition();
  // With permission, a chosen place overrides the position for the calling screen only.
  const [overridePlace, setOverridePlace] = useState<Place>();

  function getOrigin(): Origin {
    if (permission === undefined) return { status: 'locating' };
    if (!isGranted) return startPlace ? toOrigin(startPlace) : { status: 'permission_missing' };
    if (overridePlace) return toOrigin(overridePlace);
    if (!position) return { status: isError ? 'position_failed' : 'locating' };
    const label = isError ? 'your last known location' : 'your location';
    return { status: 'known', coordinates: position, label };
  }

  function chooseOrigin(place: Place | undefined): void {
    if (isGranted) setOverridePlace(place);
    else preferences.setState({ startPlace: place ?? null });
  }

  return { origin: getOrigin(), chooseOrigin };
}
