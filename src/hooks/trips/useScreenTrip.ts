import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import type { Trip } from '@/models/trip';
import { ERROR_MESSAGES } from '@/services/api/errorMessages';

import { useToast } from '../common/useToast';
import { useTrip } from './useTrips';

/** The trip that the calling screen is about. The screen closes when the trip is deleted. */
export function useScreenTrip(tripId: string): Trip | undefined {
  const navigation = useNavigation();
  const trip = useTrip(tripId);
  const shouldClose = useIsFocused() && !trip;
  const { showToast } = useToast();

  useEffect(() => {
    if (!shouldClose) return;
    showToast({ message: ERROR_MESSAGES.trip_not_found });
    navigation.goBack();
  }, [navigation, shouldClose, showToast]);

  return trip;
}
