import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { FormTextField } from '@/components/common/FormTextField';
import type { TextFieldProps } from '@/components/common/TextField';
import { CASE_TEXT_LENGTHS } from '@/constants/limits';
import type { CaseFormControl } from '@/models/caseForm';
import { formatRemainingCharacters } from '@/utils/text';

interface CaseTextFieldProps extends TextFieldProps {
  control: CaseFormControl;
  name: keyof typeof CASE_TEXT_LENGTHS;
}

/** A text field of the case form. Near its limit, a character count replaces the hint. */
export function CaseTextField({
  control,
  name,
  hint,
  ...fieldProps
}: CaseTextFieldProps): ReactElement {
  const counterText = formatRemainingCharacters(
    useWatch({ control, name }),
    CASE_TEXT_LENGTHS[name].max,
  );
  return <FormTextField control={control} name={name} hint={counterText ?? hint} {...fieldProps} />;
}
