import type { ReactElement } from 'react';

import { NEARBY_RADII_MI } from '@/constants/limits';
import { useNearbyCases, useSearchResults } from '@/hooks/cases/useCaseQueries';
import { useLibraryCases, useLibrarySync } from '@/hooks/library/useLibrary';
import type { CaseSummary } from '@/models/case';
import type { Coordinates } from '@/models/geo';
import { EMPTY_FILTER } from '@/stores/filterStore';
import { isListedCase } from '@/utils/case';

import { EmptyState } from '../common/EmptyState';
import { PagedList } from '../common/PagedList';
import { RowList } from '../common/RowList';
import { SyncBoundary } from '../common/SyncBoundary';
import { SearchLoadState } from '../search/SearchLoadState';

const RADIUS_MI = Math.max(...NEARBY_RADII_MI);

interface CandidateListProps {
  renderRow: (caseSummary: CaseSummary) => ReactElement;
}

export function NearbyCandidates({
  center,
  renderRow,
}: CandidateListProps & { center: Coordinates }): ReactElement {
  const query = useNearbyCases({ origin: center, radiusMi: RADIUS_MI, filter: EMPTY_FILTER });
  return (
    <PagedList
      label="Nearby cases"
      query={query}
      renderRow={renderRow}
      empty={
        <EmptyState
          scene="lonely_road"
          title="All quiet here"
          message={`No cases within ${RADIUS_MI} miles. Choose another place, or search by name.`}
        />
      }
    />
  );
}

export function SavedCandidates({ renderRow }: CandidateListProps): ReactElement {
  const query = useLibrarySync();
  return (
    <RowList
      label="Saved cases"
      items={useLibraryCases('saved').filter(isListedCase)}
      renderRow={renderRow}
      empty={
        <SyncBoundary query={query}>
          <EmptyState
            scene="curiosity_cabinet"
            title="Nothing saved yet"
            message="Cases you save wait here, ready for a trip."
          />
        </SyncBoundary>
      }
    />
  );
}

export function SearchedCandidates({
  searchText,
  renderRow,
}: CandidateListProps & { searchText: string }): ReactElement {
  const { data, error, refetch } = useSearchResults(searchText, ['cases']);

  return (
    <RowList
      label="Matching cases"
      items={data?.cases ?? []}
      renderRow={renderRow}
      empty={
        data ? (
          <EmptyState
            icon="search"
            title="No matches"
            message={`No case is named “${searchText}”. Check the spelling.`}
          />
        ) : (
          <SearchLoadState error={error} onRetry={refetch} />
        )
      }
    />
  );
}
