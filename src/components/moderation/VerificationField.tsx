import type { ReactElement } from 'react';

import { Field } from '@/components/common/Field';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { VERIFICATION_DETAILS } from '@/constants/caseLabels';
import type { Verification } from '@/models/case';

const OPTIONS = [
  { value: 'unverified', label: VERIFICATION_DETAILS.unverified.label },
  { value: 'documented', label: VERIFICATION_DETAILS.documented.label },
] as const;

interface VerificationFieldProps {
  value: Verification;
  onChange: (value: Verification) => void;
}

export function VerificationField(props: VerificationFieldProps): ReactElement {
  return (
    <Field
      label="Verification label"
      hint="Documented is only for a central claim that is historical record."
    >
      <SegmentedControl label="Verification label" options={OPTIONS} {...props} />
    </Field>
  );
}
