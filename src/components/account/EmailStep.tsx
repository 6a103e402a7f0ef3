import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Button } from '../common/Button';
import { FormTextField } from '../common/FormTextField';
import { SignInStep } from './SignInStep';

const emailFormSchema = z.object({
  email: z
    .string()
    .trim()
    .toLowerCase()
    .pipe(z.email('Enter an email address, like name@example.com.')),
});

interface EmailStepProps {
  defaultEmail: string;
  isSending: boolean;
  onSubmit: (email: string) => void;
}

export function EmailStep({ defaultEmail, isSending, onSubmit }: EmailStepProps): ReactElement {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(emailFormSchema),
    defaultValues: { email: defaultEmail },
  });
  const submitForm = handleSubmit(({ email }) => onSubmit(email));

  return (
    <SignInStep
      scene="night_lights"
      title="Sign in to Lorepike"
      description="Keep your saved cases, finds and trips on any phone. We’ll email you a code: no password needed."
      footer={<Button label="Send code" isLoading={isSending} onPress={submitForm} />}
    >
      <FormTextField
        control={control}
        name="email"
        label="Email"
        placeholder="name@example.com"
        hint="New here? This also creates your account."
        autoFocus
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        keyboardType="email-address"
        returnKeyType="send"
        onSubmitEditing={() => submitForm()}
      />
    </SignInStep>
  );
}
