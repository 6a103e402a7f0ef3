import { useEffect } from 'react';

import type { Trip } from '@/models/trip';
import { ERROR_MESSAGES } from '@/services/api/errorMessages';

import { useGoBackWhen } from '../common/useGoBackWhen';
import { useToast } from '../common/useToast';
import { useTrip } from './useTrips';

/** The trip that the calling screen is about. The screen closes when the trip is deleted. */
export function useScreenTrip(tripId: string): Trip | undefined {
  const { showToast } = useToast();
  const trip = useTrip(tripId);
  const isDeleted = trip === undefined;
  useGoBackWhen(isDeleted);

  useEffect(() => {
    if (isDeleted) showToast({ message: ERROR_MESSAGES.trip_not_found });
  }, [isDeleted, showToast]);

  return trip;
}
