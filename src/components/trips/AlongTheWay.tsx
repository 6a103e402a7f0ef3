import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import type { Trip } from '@/models/trip';
import { EMPTY_FILTER } from '@/stores/filterStore';
import { formatDuration } from '@/utils/format';
import { getTripWaypoints } from '@/utils/trip';

import { FilterBar } from '../cases/FilterBar';
import { Notice } from '../common/Notice';
import { Section } from '../common/Section';
import { SegmentedControl } from '../common/SegmentedControl';
import { Text } from '../common/Text';
import { WrapRow } from '../common/WrapRow';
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
      <WrapRow>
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
      </WrapRow>
      <View style={styles.filterBar}>
        <FilterBar filter={filter} onChange={setFilter} />
      </View>
      <SuggestionList trip={trip} query={{ filter, maxDetourS }} />
    </Section>
  );
}

const styles = StyleSheet.create({
  detourOptions: { flexGrow: 1, flexBasis: 190 },
  filterBar: { marginHorizontal: -spacing.lg },
});
