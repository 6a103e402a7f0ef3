import type { ReactElement } from 'react';

import { DiscardGuard } from '@/components/common/DiscardGuard';
import { Screen } from '@/components/common/Screen';
import { useGoBackWhen } from '@/hooks/common/useGoBackWhen';
import { type CaseFormOptions, useCaseForm } from '@/hooks/submissions/useCaseForm';

import { CaseFormFields, type CaseFormFieldsProps } from './CaseFormFields';

interface CaseEditorProps extends CaseFormOptions, Omit<CaseFormFieldsProps, 'form'> {
  title: string;
}

/** The case form on an existing record. Leaving it discards the changes, after asking. */
export function CaseEditor({
  title,
  initialValues,
  saveCase,
  successMessage,
  ...fieldsProps
}: CaseEditorProps): ReactElement {
  const form = useCaseForm({ initialValues, saveCase, successMessage });
  useGoBackWhen(form.isSent);

  return (
    <Screen isModal title={title}>
      <CaseFormFields form={form} {...fieldsProps} />
      <DiscardGuard hasChanges={form.hasDraft} onDiscard={form.discardDraft} />
    </Screen>
  );
}
