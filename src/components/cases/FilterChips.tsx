import type { ReactElement } from 'react';

import { ACCESS_TYPE_DETAILS } from '@/constants/caseLabels';
import { CATEGORIES, CATEGORY_DETAILS } from '@/constants/categories';
import { categoryFills } from '@/constants/theme';
import type { CaseFilter, Category } from '@/models/case';

import { Chip } from '../common/Chip';

export interface FilterChipsProps {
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
