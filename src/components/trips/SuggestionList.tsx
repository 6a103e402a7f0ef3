import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import { useOpenCase } from '@/hooks/cases/useCaseActions';
import { useSuggestions } from '@/hooks/trips/useSuggestions';
import { useTripEditor } from '@/hooks/trips/useTripEditor';
import type { Trip, TripSuggestion } from '@/models/trip';
import type { SuggestionQuery } from '@/services/api/trips';
import { formatDuration, joinDetails } from '@/utils/format';

import { CaseThumbnail } from '../cases/CaseThumbnail';
import { RowGroup } from '../common/Card';
import { ErrorState } from '../common/ErrorState';
import { ListRow } from '../common/ListRow';
import { Notice } from '../common/Notice';
import { ListSkeleton } from '../common/Skeleton';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { StopToggle } from './StopToggle';

const COLLAPSED_ROW_COUNT = 8;

interface SuggestionRowProps {
  suggestion: TripSuggestion;
  onAdd: () => void;
}

function SuggestionRow({ suggestion, onAdd }: SuggestionRowProps): ReactElement {
  const openCase = useOpenCase();
  const { case: caseSummary, addedTimeS } = suggestion;
  return (
    <View style={styles.row}>
      <Touchable onPress={() => openCase(caseSummary)} style={styles.target}>
        <CaseThumbnail caseSummary={caseSummary} size={48} />
        <View style={styles.details}>
          <Text testID="suggestion-title" variant="label" numberOfLines={2}>
            {caseSummary.title}
          </Text>
          <Text variant="small" color="textSecondary" numberOfLines={2}>
            {joinDetails(`Adds ${formatDuration(addedTimeS)}`, caseSummary.locality)}
          </Text>
        </View>
      </Touchable>
      <StopToggle title={caseSummary.title} isStop={false} onPress={onAdd} />
    </View>
  );
}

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
  if (!data)
    return error ? <ErrorState error={error} onRetry={refetch} /> : <ListSkeleton rowCount={2} />;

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
        <SuggestionRow
          key={suggestion.case.id}
          suggestion={suggestion}
          onAdd={() => addStop(suggestion.case, suggestion.successorIds)}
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

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  target: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    paddingRight: 0,
  },
  details: { flex: 1, gap: 2 },
});
