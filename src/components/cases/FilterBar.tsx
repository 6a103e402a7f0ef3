import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { spacing } from '@/constants/theme';
import { useStores } from '@/hooks/common/useRuntime';

import { FilterChips, type FilterChipsProps } from './FilterChips';

/** The filter chips in one scrolling row, as wide as the screen. */
export function FilterBar(props: FilterChipsProps): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={styles.content}
    >
      <FilterChips {...props} />
    </ScrollView>
  );
}

/** Edits the filter that Map and Nearby share. */
export function SharedFilterBar(): ReactElement {
  const filterStore = useStores().filter;
  return <FilterBar filter={useStore(filterStore)} onChange={filterStore.setState} />;
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0 },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
