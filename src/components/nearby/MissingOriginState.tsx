import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/constants/theme';
import { useEnableLocationAction } from '@/hooks/location/useEnableLocationAction';
import type { Origin } from '@/hooks/location/useOrigin';
import { useRefreshPosition } from '@/hooks/location/usePosition';
import { LOCATION_ERROR_MESSAGE } from '@/services/api/errorMessages';

import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { ListSkeleton } from '../common/Skeleton';

interface MissingOriginStateProps {
  status: Exclude<Origin['status'], 'known'>;
  onChoosePlace: () => void;
}

/** Stands in for a list of nearby cases while there is no point to measure from. */
export function MissingOriginState({
  status,
  onChoosePlace,
}: MissingOriginStateProps): ReactElement {
  const enableLocationAction = useEnableLocationAction();
  const refreshPosition = useRefreshPosition();
  if (status === 'locating') return <ListSkeleton />;

  return (
    <>
      {status === 'position_failed' ? (
        <EmptyState
          icon="locate"
          title="No position yet"
          message={LOCATION_ERROR_MESSAGE}
          action={{ label: 'Retry', onPress: refreshPosition }}
        />
      ) : (
        <EmptyState
          icon="location-outline"
          title="Location is off"
          message="Lorepike uses your location to list the cases closest to you."
          action={enableLocationAction}
        />
      )}
      <Button
        variant="plain"
        label="Choose a place instead"
        onPress={onChoosePlace}
        style={styles.alternative}
      />
    </>
  );
}

const styles = StyleSheet.create({ alternative: { marginTop: -spacing.xl } });
