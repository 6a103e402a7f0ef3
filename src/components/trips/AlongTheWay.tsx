import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import type { Trip } from '@/models/trip';
import { EMPTY_FILTER } from '@/stores/filterStore';
import { formatDuration } from '@/utils/format';
import { getTripWaypoints } from '@/utils/trip';

import { FilterChips } from '../cases/FilterChips';
import { Notice } from '../common/Notice';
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

  if (getTripWaypoints(trip).length === 0) {
    return (
      <Section title="Along the way">
        <Notice
          icon="telescope-outline"
          message="Say where the drive starts and ends to see what’s strange on the way."
        />
      </Section>
    );
  }
  return (
    <Section title="Along the way">
      <View style={styles.detour}>
        <Text variant="small" color="textSecondary">
          Detour up to
        </Text>
        <View style={styles.detourOptions}>
          <SegmentedControl
            label="Longest detour"
            options={DETOUR_OPTIONS}
            value={maxDetourS}
            onChange={setMaxDetourS}
          />
        </View>
      </View>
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
  detour: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  detourOptions: { flex: 1 },
  chipBar: { marginHorizontal: -spacing.lg },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
