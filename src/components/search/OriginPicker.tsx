import type { ReactElement } from 'react';

import { useEnableLocationAction } from '@/hooks/location/useEnableLocationAction';
import { isPermissionGranted, useLocationPermission } from '@/hooks/location/useLocationPermission';
import type { Place } from '@/models/case';

import { RowGroup } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { Notice } from '../common/Notice';
import { SearchOverlay } from './SearchOverlay';

interface OriginPickerProps {
  /** `place` is undefined for the user's own position. */
  onSelect: (place: Place | undefined) => void;
  onClose: () => void;
}

/** Chooses between the user's position and a searched place, then closes. */
export function OriginPicker({ onSelect, onClose }: OriginPickerProps): ReactElement {
  const isGranted = isPermissionGranted(useLocationPermission());
  const enableLocationAction = useEnableLocationAction();

  function selectOrigin(place?: Place): void {
    onSelect(place);
    onClose();
  }

  return (
    <SearchOverlay onSelectPlace={selectOrigin} onClose={onClose}>
      {isGranted ? (
        <RowGroup>
          <ListRow kind="action" icon="navigate" title="Use my location" onPress={selectOrigin} />
        </RowGroup>
      ) : (
        <Notice
          icon="location-outline"
          message="Location is off. Turn it on to start from where you are."
          action={enableLocationAction}
        />
      )}
    </SearchOverlay>
  );
}
