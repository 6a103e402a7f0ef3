import type { ReactElement } from 'react';

import { useTripListSync } from '@/hooks/trips/useTrips';

import { Card } from '../common/Card';
import { EmptyState } from '../common/EmptyState';
import { Skeleton, SkeletonBlock } from '../common/Skeleton';
import { SyncBoundary } from '../common/SyncBoundary';

function TripCardSkeleton(): ReactElement {
  return (
    <Skeleton>
      <Card>
        <SkeletonBlock height={110} />
        <SkeletonBlock width="65%" height={22} />
        <SkeletonBlock width="45%" />
      </Card>
    </Skeleton>
  );
}

export function EmptyTripsState({ onNewTrip }: { onNewTrip: () => void }): ReactElement {
  return (
    <SyncBoundary query={useTripListSync()} skeleton={<TripCardSkeleton />}>
      <EmptyState
        scene="lonely_road"
        title="No trips yet"
        message="String a few strange places into a day on the road."
        action={{ label: 'Plan a trip', onPress: onNewTrip }}
      />
    </SyncBoundary>
  );
}
