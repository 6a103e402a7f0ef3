import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { ACCESS_TYPE_DETAILS } from '@/constants/caseLabels';
import { CATEGORIES, CATEGORY_DETAILS } from '@/constants/categories';
import { categoryFills, spacing } from '@/constants/theme';
import { useStores } from '@/hooks/common/useRuntime';
import type { CaseFilter, Category } from '@/models/case';

import { Chip } from '../common/Chip';

interface FilterChipsProps {
  filter: CaseFilter;
  onChange: (filter: CaseFilter) => void;
}

/** One chip for each category, and "Open any time". The parent lays them out. */
export function FilterChips({ filter, onChange }: FilterChipsProps): ReactElement {
  function toggleCategory(category: Category): void {
    const categories = filter.categories.includes(category)
      ? filter.categories.filter((selected) => selected !== category)
      : [...filter.categories, category];
    onChange({ ...filter, categories });
  }

  return (
    <>
      {CATEGORIES.map((category) => (
        <Chip
          key={category}
          {...CATEGORY_DETAILS[category]}
          iconColor={category}
          selectedFill={categoryFills[category]}
          isSelected={filter.categories.includes(category)}
          onPress={() => toggleCategory(category)}
        />
      ))}
      <Chip
        {...ACCESS_TYPE_DETAILS.any_time}
        isSelected={filter.isOpenAnyTime}
        onPress={() => onChange({ ...filter, isOpenAnyTime: !filter.isOpenAnyTime })}
      />
    </>
  );
}

/** The scrolling row of chips for the filter that Map and Nearby share. */
export function FilterBar(): ReactElement {
  const filterStore = useStores().filter;
  const filter = useStore(filterStore);
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={styles.content}
    >
      <FilterChips filter={filter} onChange={filterStore.setState} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0 },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
