import type { ReactElement } from 'react';

import { useOpenDirections } from '@/hooks/cases/useCaseActions';
import { useIsInLibrary } from '@/hooks/library/useLibrary';
import { useMarkFound, useSaveToggle } from '@/hooks/library/useLibraryActions';
import { useLocationPermission } from '@/hooks/location/useLocationPermission';
import type { CaseSummary } from '@/models/case';
import { getAccessPoint } from '@/utils/geo';

import { ActionTile, ActionTileRow } from '../common/ActionTile';
import { FoundPermissionNotice } from '../library/FoundPermissionNotice';
import { AddToTripTile } from '../trips/AddToTripTile';

/** The action tiles of an approved case. */
export function CaseActions({ caseSummary }: { caseSummary: CaseSummary }): ReactElement {
  const openDirections = useOpenDirections();
  const { isSaved, toggleSaved } = useSaveToggle(caseSummary);
  const { isLocating, markFound } = useMarkFound(caseSummary);
  const isFound = useIsInLibrary('found', caseSummary.id);
  const permission = useLocationPermission();

  return (
    <>
      <ActionTileRow>
        <ActionTile
          variant="primary"
          icon="navigate"
          label="Directions"
          onPress={() => openDirections(getAccessPoint(caseSummary), caseSummary.title)}
        />
        <ActionTile
          icon={isSaved ? 'bookmark' : 'bookmark-outline'}
          label={isSaved ? 'Saved' : 'Save'}
          onPress={toggleSaved}
        />
        {isFound ? (
          <ActionTile variant="success" icon="flag" label="Found it" />
        ) : (
          <ActionTile
            icon="flag-outline"
            label="Mark Found"
            isDisabled={permission !== 'precise'}
            isLoading={isLocating}
            onPress={markFound}
          />
        )}
        <AddToTripTile caseSummary={caseSummary} />
      </ActionTileRow>
      {!isFound && <FoundPermissionNotice />}
    </>
  );
}
