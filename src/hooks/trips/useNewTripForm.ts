import { useIsFocused } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { MAX_FREE_TRIPS } from '@/constants/limits';
import type { Trip } from '@/models/trip';
import { hasStatus } from '@/services/api/errors';

import { useRuntime } from '../common/useRuntime';
import { useRequirePremium } from '../premium/usePremium';
import { useTripCreation } from './useTripCreation';
import { useRequireOnlineSession } from './useTripMutation';

export interface NewTripForm {
  isOpen: boolean;
  isSaving: boolean;
  /** Goes through sign-in and, past the free limit, the paywall first. */
  openForm: () => void;
  closeForm: () => void;
  submitName: (name: string) => void;
}

export function useNewTripForm(stopIds: string[], onCreated: (trip: Trip) => void): NewTripForm {
  const { stores, tripManager } = useRuntime();
  const requireOnlineSession = useRequireOnlineSession();
  const requirePremium = useRequirePremium();
  const isFocused = useIsFocused();
  // One id for as long as the form is open, so that a second submit creates no second trip.
  const [tripId, setTripId] = useState<string>();

  function showForm(): void {
    setTripId(randomUUID());
  }

  function closeForm(): void {
    setTripId(undefined);
  }

  const { isPending, runMutation } = useTripCreation(tripManager.createTrip, {
    onSuccess: (trip) => {
      closeForm();
      onCreated(trip);
    },
    // The paywall takes over, and creates the trip after a purchase.
    onError: (error) => hasStatus(error, 403) && closeForm(),
  });

  function openForm(): void {
    requireOnlineSession(() => {
      if (stores.trips.getState().confirmedTrips.length < MAX_FREE_TRIPS) showForm();
      else requirePremium('trip_limit', showForm);
    });
  }

  return {
    // A dialog would cover the sign-in screen that an expired token opens.
    isOpen: tripId !== undefined && isFocused,
    isSaving: isPending,
    openForm,
    closeForm,
    submitName: (name) => tripId && runMutation({ id: tripId, name, stopIds }),
  };
}
