import type { ReactElement } from 'react';

import { useDisplayNameForm, type DisplayNameForm } from '@/hooks/account/useDisplayNameForm';

import { Button } from '../common/Button';
import { Dialog } from '../common/Dialog';
import { FormTextField } from '../common/FormTextField';
import { SignInStep } from './SignInStep';

interface DisplayNameFormProps {
  currentName: string;
  onClose: () => void;
}

function DisplayNameField({ form }: { form: DisplayNameForm }): ReactElement {
  return (
    <FormTextField
      control={form.control}
      name="displayName"
      label="Display name"
      hint="Shown on your comments and cases."
      autoCapitalize="words"
      autoComplete="nickname"
      selectTextOnFocus
      returnKeyType="done"
      onSubmitEditing={form.submitForm}
    />
  );
}

/** The last step of a first sign-in. */
export function DisplayNameStep({ currentName, onClose }: DisplayNameFormProps): ReactElement {
  const form = useDisplayNameForm(currentName, onClose);
  return (
    <SignInStep
      scene="forest_walker"
      title="What should we call you?"
      description="We picked a name for you. Make it your own, now or later."
      footer={
        <>
          <Button label="Save name" isLoading={form.isSaving} onPress={form.submitForm} />
          <Button variant="plain" label="Skip for now" onPress={onClose} />
        </>
      }
    >
      <DisplayNameField form={form} />
    </SignInStep>
  );
}

export function DisplayNameDialog({ currentName, onClose }: DisplayNameFormProps): ReactElement {
  const form = useDisplayNameForm(currentName, onClose);
  return (
    <Dialog
      title="Change your name"
      confirmButton={{ label: 'Save name', isLoading: form.isSaving, onPress: form.submitForm }}
      onCancel={onClose}
    >
      <DisplayNameField form={form} />
    </Dialog>
  );
}
