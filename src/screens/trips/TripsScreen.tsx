import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { SessionExpiredNotice } from '@/components/account/SessionExpiredNotice';
import { ArtBanner } from '@/components/common/ArtBanner';
import { Button } from '@/components/common/Button';
import { RowList } from '@/components/common/RowList';
import { TabScreen } from '@/components/common/TabScreen';
import { EmptyTripsState } from '@/components/trips/EmptyTripsState';
import { NewTripDialog } from '@/components/trips/NewTripDialog';
import { TripCard } from '@/components/trips/TripCard';
import { useHasActiveSession, useIsSessionExpired } from '@/hooks/account/useSession';
import { useManualRefresh } from '@/hooks/common/useManualRefresh';
import { useRuntime } from '@/hooks/common/useRuntime';
import { useIsPremium, useRequirePremium } from '@/hooks/premium/usePremium';
import { useNewTripForm } from '@/hooks/trips/useNewTripForm';
import { useTrips } from '@/hooks/trips/useTrips';

export function TripsScreen(): ReactElement {
  const navigation = useNavigation();
  const trips = useTrips();
  const refreshTrips = useManualRefresh(useRuntime().tripManager.refreshTrips);
  const isPremium = useIsPremium();
  const requirePremium = useRequirePremium();
  const canRefresh = useHasActiveSession();
  const isSessionExpired = useIsSessionExpired();
  const newTripForm = useNewTripForm([], ({ id }) =>
    navigation.navigate('TripDetail', { tripId: id }),
  );

  return (
    <TabScreen
      title="Trips"
      actions={
        <Button variant="secondary" icon="add" label="New Trip" onPress={newTripForm.openForm} />
      }
    >
      <RowList
        label="Your trips"
        hasSeparateRows
        items={trips}
        onRefresh={canRefresh ? refreshTrips : undefined}
        header={
          <>
            {isSessionExpired && <SessionExpiredNotice />}
            <ArtBanner
              scene="dinosaur"
              title="Surprise Me"
              message="A random trip to fit the time you have."
              isLocked={!isPremium}
              onPress={() => requirePremium('surprise', () => navigation.navigate('Surprise'))}
            />
          </>
        }
        renderRow={(trip) => <TripCard key={trip.id} trip={trip} />}
        empty={<EmptyTripsState onNewTrip={newTripForm.openForm} />}
      />
      <NewTripDialog form={newTripForm} />
    </TabScreen>
  );
}
