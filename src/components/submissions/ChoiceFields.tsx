import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { Chip } from '@/components/common/Chip';
import { Field } from '@/components/common/Field';
import { WrapRow } from '@/components/common/WrapRow';
import { ACCESS_TYPE_DETAILS } from '@/constants/caseLabels';
import { CATEGORIES, CATEGORY_DETAILS } from '@/constants/categories';
import { categoryFills } from '@/constants/theme';
import type { AccessType } from '@/models/case';
import type { CaseFormControl } from '@/models/caseForm';

const ACCESS_TYPES = Object.keys(ACCESS_TYPE_DETAILS) as AccessType[];

export function CategoryField({ control }: { control: CaseFormControl }): ReactElement {
  const { field, fieldState } = useController({ control, name: 'category' });
  return (
    <Field label="Category" errorMessage={fieldState.error?.message}>
      <WrapRow role="radiogroup" aria-label="Category">
        {CATEGORIES.map((category) => (
          <Chip
            key={category}
            role="radio"
            {...CATEGORY_DETAILS[category]}
            iconColor={category}
            selectedFill={categoryFills[category]}
            isSelected={field.value === category}
            onPress={() => field.onChange(category)}
          />
        ))}
      </WrapRow>
    </Field>
  );
}

export function AccessTypeField({ control }: { control: CaseFormControl }): ReactElement {
  const { field } = useController({ control, name: 'accessType' });
  return (
    <Field label="When can people visit?" hint="Leave this out if you aren’t sure.">
      <WrapRow role="radiogroup" aria-label="When can people visit?">
        {ACCESS_TYPES.map((accessType) => (
          <Chip
            key={accessType}
            role="radio"
            {...ACCESS_TYPE_DETAILS[accessType]}
            isSelected={field.value === accessType}
            onPress={() => field.onChange(field.value === accessType ? null : accessType)}
          />
        ))}
      </WrapRow>
    </Field>
  );
}
