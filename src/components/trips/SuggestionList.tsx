import { useState, type ReactElement } from 'react';

import { useSuggestions } from '@/hooks/trips/useSuggestions';
import { useTripEditor } from '@/hooks/trips/useTripEditor';
import type { Trip } from '@/models/trip';
import { getErrorMessage } from '@/services/api/errorMessages';
import { NetworkError } from '@/services/api/errors';
import type { SuggestionQuery } from '@/services/api/trips';
import { formatDuration } from '@/utils/format';

import { RowGroup } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { Notice } from '../common/Notice';
import { RetryNotice } from '../common/RetryNotice';
import { ListSkeleton } from '../common/Skeleton';
import { CandidateRow } from './CandidateRow';

const COLLAPSED_ROW_COUNT = 8;

export function SuggestionList({
  trip,
  query,
}: {
  trip: Trip;
  query: SuggestionQuery;
}): ReactElement {
  const { data, error, refetch } = useSuggestions(trip, query);
  const { addStop } = useTripEditor(trip);
  const [isExpanded, setIsExpanded] = useState(false);
  if (!data && error) {
    const message =
      error instanceof NetworkError
        ? 'Finding cases along the route needs a connection.'
        : getErrorMessage(error);
    return <RetryNotice message={message} onRetry={refetch} />;
  }
  if (!data) return <ListSkeleton rowCount={2} />;

  const suggestions = data.filter((suggestion) => !trip.stopIds.includes(suggestion.case.id));
  if (suggestions.length === 0) {
    return (
      <Notice
        tone="neutral"
        icon="telescope-outline"
        message="Nothing else is this close to your route. Allow a longer detour or more categories."
      />
    );
  }

  const visibleSuggestions = isExpanded ? suggestions : suggestions.slice(0, COLLAPSED_ROW_COUNT);
  return (
    <RowGroup>
      {visibleSuggestions.map((suggestion) => (
        <CandidateRow
          key={suggestion.case.id}
          caseSummary={suggestion.case}
          detail={`Adds ${formatDuration(suggestion.addedTimeS)}`}
          onToggle={() => addStop(suggestion.case, suggestion.successorIds)}
        />
      ))}
      {visibleSuggestions.length < suggestions.length && (
        <ListRow
          kind="action"
          title={`Show all ${suggestions.length}`}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </RowGroup>
  );
}
