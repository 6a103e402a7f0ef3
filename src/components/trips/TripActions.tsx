import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { useIsPremium } from '@/hooks/premium/usePremium';
import { useAutoRoute } from '@/hooks/trips/useAutoRoute';
import { useTripProgress } from '@/hooks/trips/useTripProgress';
import type { Action } from '@/models/action';
import type { IconName } from '@/models/icon';
import type { Trip } from '@/models/trip';
import { playSuccessHaptic } from '@/services/haptics';

import { ActionTile, ActionTileRow } from '../common/ActionTile';
import { TripDownloadTile } from '../downloads/TripDownloadTile';
import { TripSummarySheet } from './TripSummarySheet';

/** Start, then Next stop, then Finish. */
function DriveTile({ trip }: { trip: Trip }): ReactElement {
  const { isStarted, remainingTargets, startTrip, advanceTrip, endTrip } = useTripProgress(trip);
  const [isSummaryOpen, setIsSummaryOpen] = useState(false);

  function finishTrip(): void {
    playSuccessHaptic();
    endTrip();
    setIsSummaryOpen(true);
  }

  function getAction(): Action & { icon: IconName } {
    if (!isStarted) return { icon: 'navigate', label: 'Start', onPress: startTrip };
    if (remainingTargets.length > 1)
      return { icon: 'play-skip-forward', label: 'Next stop', onPress: advanceTrip };
    return { icon: { material: 'flag-checkered' }, label: 'Finish', onPress: finishTrip };
  }

  return (
    <>
      <ActionTile
        variant="primary"
        isDisabled={!isStarted && remainingTargets.length === 0}
        {...getAction()}
      />
      {isSummaryOpen && <TripSummarySheet trip={trip} onClose={() => setIsSummaryOpen(false)} />}
    </>
  );
}

export function TripActions({ trip }: { trip: Trip }): ReactElement {
  const navigation = useNavigation();
  const isPremium = useIsPremium();
  const { isRouting, autoRouteTrip } = useAutoRoute(trip);
  return (
    <ActionTileRow>
      <DriveTile trip={trip} />
      <ActionTile
        icon="add"
        label="Add stop"
        onPress={() => navigation.navigate('AddStop', { tripId: trip.id })}
      />
      <ActionTile
        icon="sparkles-outline"
        label="Auto-route"
        isLocked={!isPremium}
        isLoading={isRouting}
        onPress={autoRouteTrip}
      />
      <TripDownloadTile trip={trip} />
    </ActionTileRow>
  );
}
