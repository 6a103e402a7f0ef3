import { useMutation } from '@tanstack/react-query';

import type { Place } from '@/models/case';
import type { EndpointKind, Trip, TripEndpoint } from '@/models/trip';
import { getCurrentPosition } from '@/services/location/position';
import { toEndpoint } from '@/utils/trip';

import { useRuntime } from '../common/useRuntime';
import { useTripEditor } from './useTripEditor';

interface EndpointEditor {
  isLocating: boolean;
  /** Pass undefined for the user's position. */
  selectEndpoint: (place: Place | undefined) => void;
  clearEndpoint: () => void;
}

export function useEndpointEditor(trip: Trip, kind: EndpointKind): EndpointEditor {
  const { location } = useRuntime();
  const { editTrip } = useTripEditor(trip);

  function setEndpoint(endpoint: TripEndpoint | null): void {
    editTrip({ type: 'set_endpoint', kind, endpoint });
  }

  const locate = useMutation({
    mutationFn: () => getCurrentPosition(location),
    onSuccess: (position) => setEndpoint(toEndpoint(position)),
  });

  return {
    isLocating: locate.isPending,
    selectEndpoint: (place) => (place ? setEndpoint(toEndpoint(place)) : locate.mutate()),
    clearEndpoint: () => setEndpoint(null),
  };
}
