import { useState } from 'react';

import type { Trip } from '@/models/trip';
import { getDriveTargets } from '@/utils/trip';

import { useOrigin, type Origin } from '../location/useOrigin';

function getTripOrigin(trip: Trip): Origin | undefined {
  const point =
    getDriveTargets(trip)
      .filter(({ stop }) => stop)
      .at(-1) ?? trip.origin;
  return point
    ? { status: 'known', coordinates: { lat: point.lat, lng: point.lng }, label: point.name }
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
