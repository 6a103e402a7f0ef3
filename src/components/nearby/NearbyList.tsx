import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { NEARBY_RADII_MI } from '@/constants/limits';
import { useNearbyCases } from '@/hooks/cases/useCaseQueries';
import { useStores } from '@/hooks/common/useRuntime';
import { useRefreshPosition } from '@/hooks/location/usePosition';
import type { Action } from '@/models/action';
import type { Coordinates } from '@/models/geo';
import { EMPTY_FILTER, isFilterActive } from '@/stores/filterStore';

import { CaseRow } from '../cases/CaseRow';
import { EmptyState } from '../common/EmptyState';
import { PagedList } from '../common/PagedList';

interface NearbyListProps {
  origin: Coordinates;
  radiusMi: number;
  onRadiusChange: (radiusMi: number) => void;
}

export function NearbyList({ origin, radiusMi, onRadiusChange }: NearbyListProps): ReactElement {
  const navigation = useNavigation();
  const filterStore = useStores().filter;
  const filter = useStore(filterStore);
  const query = useNearbyCases({ origin, radiusMi, filter });
  const refreshPosition = useRefreshPosition();

  function getEmptyAction(): Action {
    const widerRadiusMi = NEARBY_RADII_MI.find((optionMi) => optionMi > radiusMi);
    if (widerRadiusMi !== undefined) {
      return {
        label: `Widen to ${widerRadiusMi} miles`,
        onPress: () => onRadiusChange(widerRadiusMi),
      };
    }
    if (isFilterActive(filter)) {
      return { label: 'Clear filters', onPress: () => filterStore.setState(EMPTY_FILTER) };
    }
    return { label: 'Open the map', onPress: () => navigation.navigate('Tabs', { screen: 'Map' }) };
  }

  return (
    <PagedList
      label="Nearby cases"
      query={query}
      onRefresh={() => {
        refreshPosition();
        return query.refetch();
      }}
      renderRow={(nearbyCase) => (
        <CaseRow caseSummary={nearbyCase} distanceM={nearbyCase.distanceM} />
      )}
      empty={
        <EmptyState
          scene="lonely_road"
          title="All quiet here"
          message="No cases within this radius — widen it."
          action={getEmptyAction()}
        />
      }
    />
  );
}
