import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { useRuntime } from '@/hooks/common/useRuntime';
import { useToast } from '@/hooks/common/useToast';
import { useIsPremium, useRequirePremium } from '@/hooks/premium/usePremium';
import { useNewTripForm } from '@/hooks/trips/useNewTripForm';
import { useTripMutation } from '@/hooks/trips/useTripMutation';
import { useTrips } from '@/hooks/trips/useTrips';
import type { CaseSummary } from '@/models/case';
import type { Trip } from '@/models/trip';
import { playSuccessHaptic } from '@/services/haptics';
import { formatStopCount } from '@/utils/tripFormat';

import { ActionTile } from '../common/ActionTile';
import type { ListRowProps } from '../common/ListRow';
import { MenuSheet } from '../common/Menu';
import { NewTripDialog } from './NewTripDialog';

/** The Premium action of Case Detail that adds the case to a trip or starts one with it. */
export function AddToTripTile({ caseSummary }: { caseSummary: CaseSummary }): ReactElement {
  const navigation = useNavigation();
  const { showToast } = useToast();
  const trips = useTrips();
  const isPremium = useIsPremium();
  const requirePremium = useRequirePremium();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  function openTrip(tripId: string): void {
    navigation.navigate('TripDetail', { tripId });
  }

  function showConfirmation({ id, name }: Trip): void {
    playSuccessHaptic();
    showToast({
      message: `Added to ${name}.`,
      action: {
        label: 'View trip',
        onPress: () => openTrip(id),
      },
    });
  }

  const newTripForm = useNewTripForm([caseSummary.id], showConfirmation);
  const { isPending, runMutation } = useTripMutation(useRuntime().tripManager.editTrip, {
    onSuccess: ({ trip }) => showConfirmation(trip),
  });

  function createTripItem(trip: Trip): ListRowProps {
    if (trip.stopIds.includes(caseSummary.id)) {
      return {
        kind: 'navigation',
        icon: 'checkmark-circle',
        title: trip.name,
        subtitle: 'Already on this trip',
        onPress: () => openTrip(trip.id),
      };
    }
    return {
      icon: 'car-outline',
      title: trip.name,
      subtitle: formatStopCount(trip),
      onPress: () =>
        runMutation({ tripId: trip.id, edit: { type: 'append_stop', stop: caseSummary } }),
    };
  }

  return (
    <>
      <ActionTile
        icon="add-circle-outline"
        label="Add to Trip"
        isLocked={!isPremium}
        isLoading={isPending}
        onPress={() => requirePremium('add_to_trip', () => setIsMenuOpen(true))}
      />
      {isMenuOpen && (
        <MenuSheet
          title="Add to which trip?"
          items={[
            { icon: 'add', title: 'New Trip', onPress: newTripForm.openForm },
            ...trips.map(createTripItem),
          ]}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
      <NewTripDialog form={newTripForm} />
    </>
  );
}
