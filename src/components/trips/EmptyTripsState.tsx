import type { ReactElement } from 'react';

import { useTripListSync } from '@/hooks/trips/useTrips';

import { EmptyState } from '../common/EmptyState';
import { ErrorState } from '../common/ErrorState';
import { Skeleton, SkeletonBlock } from '../common/Skeleton';

export function EmptyTripsState({ onNewTrip }: { onNewTrip: () => void }): ReactElement {
  const { isLoading, error, refetch } = useTripListSync();
  if (isLoading) {
    return (
      <Skeleton>
        <SkeletonBlock height={200} />
        <SkeletonBlock height={200} />
      </Skeleton>
    );
  }
  if (error) return <ErrorState error={error} onRetry={refetch} />;
  return (
    <EmptyState
      scene="lonely_road"
      title="No trips yet"
      message="String a few strange places into a day on the road. Trips open even with no signal."
      action={{ label: 'Plan a trip', onPress: onNewTrip }}
    />
  );
}
