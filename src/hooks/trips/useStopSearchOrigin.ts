import { useState } from 'react';

import type { Trip } from '@/models/trip';
import { getAccessPoint } from '@/utils/geo';
import { getListedStops } from '@/utils/trip';

import { useOrigin, type Origin } from '../location/useOrigin';

function getTripOrigin(trip: Trip): Origin | undefined {
  const lastStop = getListedStops(trip).at(-1);
  if (lastStop)
    return { status: 'known', coordinates: getAccessPoint(lastStop), label: 'your last stop' };
  return trip.origin
    ? { status: 'known', coordinates: trip.origin, label: 'your starting point' }
    : undefined;
}

/** Like `useOrigin`, but starts at the trip's last stop. Adding a stop does not move it. */
export function useStopSearchOrigin(trip: Trip): ReturnType<typeof useOrigin> {
  const { origin, chooseOrigin } = useOrigin();
  const [tripOrigin, setTripOrigin] = useState(() => getTripOrigin(trip));
  return {
    origin: tripOrigin ?? origin,
    chooseOrigin: (place) => {
      setTripOrigin(undefined);
      chooseOrigin(place);
    },
  };
}
