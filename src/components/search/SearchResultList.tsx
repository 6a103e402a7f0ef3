import type { ReactElement } from 'react';

import { useSearchResults } from '@/hooks/cases/useCaseQueries';
import type { CaseSummary, Place } from '@/models/case';
import { formatPlace } from '@/utils/format';

import { CaseRow } from '../cases/CaseRow';
import { RowGroup } from '../common/Card';
import { EmptyState } from '../common/EmptyState';
import { ListRow } from '../common/ListRow';
import { Notice } from '../common/Notice';
import { Section } from '../common/Section';
import { SearchLoadState } from './SearchLoadState';

/** Keeps the first matching case above the keyboard. */
const PLACE_LIMIT_WITH_CASES = 3;

export interface SearchResultHandlers {
  onSelectPlace: (place: Place) => void;
  /** Omit it to list places only. */
  onSelectCase?: (caseSummary: CaseSummary) => void;
}

export function SearchResultList({
  searchText,
  onSelectPlace,
  onSelectCase,
}: SearchResultHandlers & { searchText: string }): ReactElement {
  const { data, error, refetch, offlineCoverage } = useSearchResults(
    searchText,
    onSelectCase ? ['places', 'cases'] : ['places'],
  );
  if (!data) return <SearchLoadState error={error} onRetry={refetch} />;

  const cases = onSelectCase ? data.cases : [];
  const places = cases.length > 0 ? data.places.slice(0, PLACE_LIMIT_WITH_CASES) : data.places;
  if (places.length === 0 && cases.length === 0) {
    return (
      <EmptyState
        icon="search"
        title="No matches"
        message={`Nothing matches “${searchText}”. Check the spelling, or try a nearby town.`}
      />
    );
  }

  return (
    <>
      {offlineCoverage && (
        <Notice icon="phone-portrait-outline" message="Searching this phone only." />
      )}
      {places.length > 0 && (
        <Section title="Places">
          <RowGroup>
            {places.map((place) => (
              <ListRow
                key={`${place.name} ${place.lat} ${place.lng}`}
                icon="location-outline"
                title={formatPlace(place)}
                onPress={() => onSelectPlace(place)}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      {cases.length > 0 && (
        <Section title="Cases">
          <RowGroup>
            {cases.map((caseSummary) => (
              <CaseRow key={caseSummary.id} caseSummary={caseSummary} onPress={onSelectCase} />
            ))}
          </RowGroup>
        </Section>
      )}
    </>
  );
}
