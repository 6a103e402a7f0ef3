import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '@/constants/theme';
import type { Trip } from '@/models/trip';
import { EMPTY_FILTER } from '@/stores/filterStore';
import { formatDuration } from '@/utils/format';

import { FilterChips } from '../cases/FilterChips';
import { Section } from '../common/Section';
import { SegmentedControl } from '../common/SegmentedControl';
import { Text } from '../common/Text';
import { SuggestionList } from './SuggestionList';

const DEFAULT_MAX_DETOUR_S = 3600;
const DETOUR_OPTIONS = [1800, DEFAULT_MAX_DETOUR_S, 7200].map((value) => ({
  value,
  label: formatDuration(value),
}));

/** The cases near a trip's route, with their filters. */
export function AlongTheWay({ trip }: { trip: Trip }): ReactElement {
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const [maxDetourS, setMaxDetourS] = useState(DEFAULT_MAX_DETOUR_S);
  return (
    <Section title="Along the way">
      <Text variant="small" color="textSecondary">
        Longest detour for one stop
      </Text>
      <SegmentedControl
        label="Longest detour"
        options={DETOUR_OPTIONS}
        value={maxDetourS}
        onChange={setMaxDetourS}
      />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.chipBar}
        contentContainerStyle={styles.chips}
      >
        <FilterChips filter={filter} onChange={setFilter} />
      </ScrollView>
      <SuggestionList trip={trip} query={{ filter, maxDetourS }} />
    </Section>
  );
}

const styles = StyleSheet.create({
  chipBar: { marginHorizontal: -spacing.lg },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
