import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SIGN_IN_CODE_LENGTH, SIGN_IN_RESEND_DELAY_S } from '@/constants/limits';
import { fonts } from '@/constants/theme';
import { useVerifySignInCode } from '@/hooks/account/useAccountMutations';
import { useCountdown } from '@/hooks/common/useCountdown';
import type { SignInResult } from '@/models/account';
import { getErrorMessage } from '@/services/api/errorMessages';
import { isTransientError } from '@/services/api/errors';

import { Button } from '../common/Button';
import { LinkButton } from '../common/LinkButton';
import { Text } from '../common/Text';
import { TextField } from '../common/TextField';
import { SignInStep } from './SignInStep';

interface CodeStepProps {
  email: string;
  sentAtMs: number;
  onResend: () => void;
  onChangeEmail: () => void;
  onSignedIn: (session: SignInResult) => void;
}

export function CodeStep({
  email,
  sentAtMs,
  onResend,
  onChangeEmail,
  onSignedIn,
}: CodeStepProps): ReactElement {
  const [code, setCode] = useState('');
  const { mutate, reset, error, isPending } = useVerifySignInCode(email);
  const resendDelayS = useCountdown(sentAtMs, SIGN_IN_RESEND_DELAY_S);

  function submitCode(digits: string): void {
    mutate(digits, { onSuccess: onSignedIn });
  }

  // The field has no `maxLength`, which would cut a code that is pasted with spaces.
  function handleChangeText(text: string): void {
    const digits = text.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH);
    if (isPending || digits === code) return;
    setCode(digits);
    reset();
    if (digits.length === SIGN_IN_CODE_LENGTH) submitCode(digits);
  }

  return (
    <SignInStep
      scene="radio_dish"
      title="Check your email"
      description={`We sent a six-digit code to ${email}. It works for 10 minutes.`}
      footer={
        <Button
          label="Sign in"
          isLoading={isPending}
          isDisabled={code.length < SIGN_IN_CODE_LENGTH}
          onPress={() => submitCode(code)}
        />
      }
    >
      <TextField
        label="Code"
        value={code}
        onChangeText={handleChangeText}
        errorMessage={error && !isTransientError(error) ? getErrorMessage(error) : undefined}
        autoFocus
        autoComplete="one-time-code"
        keyboardType="number-pad"
        contentStyle={styles.code}
      />
      <View style={styles.links}>
        <LinkButton label="Change email" onPress={onChangeEmail} />
        {resendDelayS > 0 ? (
          <Text variant="small" color="textSecondary">
            Resend in {resendDelayS} s
          </Text>
        ) : (
          <LinkButton label="Resend code" onPress={onResend} />
        )}
      </View>
    </SignInStep>
  );
}

const styles = StyleSheet.create({
  code: { fontFamily: fonts.semiBold, fontSize: 26, letterSpacing: 10, textAlign: 'center' },
  links: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
