import { useState, type ReactElement } from 'react';

import { CodeStep } from '@/components/account/CodeStep';
import { DisplayNameStep } from '@/components/account/DisplayNameForms';
import { EmailStep } from '@/components/account/EmailStep';
import { Screen } from '@/components/common/Screen';
import { useRequestSignInCode } from '@/hooks/account/useAccountMutations';
import { useCurrentUser } from '@/hooks/account/useSession';
import { useCompleteGate } from '@/hooks/common/useCompleteGate';
import { useStores } from '@/hooks/common/useRuntime';
import { hasStatus } from '@/services/api/errors';

type SignInState =
  | { step: 'email'; email: string }
  | { step: 'code'; email: string; sentAtMs: number }
  | { step: 'name'; displayName: string };

export function SignInScreen(): ReactElement {
  const expiredUser = useCurrentUser();
  const [state, setState] = useState<SignInState>({
    step: 'email',
    email: expiredUser?.email ?? '',
  });
  const requestCode = useRequestSignInCode();
  const completeSignIn = useCompleteGate(useStores().afterSignIn);

  function sendCode(email: string): void {
    const showCodeStep = (): void => setState({ step: 'code', email, sentAtMs: Date.now() });
    requestCode.mutate(email, {
      onSuccess: showCodeStep,
      // 429 follows an earlier request, whose code the user may still have.
      onError: (error) => hasStatus(error, 429) && showCodeStep(),
    });
  }

  return (
    <Screen isModal onBack={state.step === 'name' ? completeSignIn : undefined}>
      {state.step === 'email' && (
        <EmailStep
          defaultEmail={state.email}
          isSending={requestCode.isPending}
          onSubmit={sendCode}
        />
      )}
      {state.step === 'code' && (
        <CodeStep
          key={state.sentAtMs}
          email={state.email}
          sentAtMs={state.sentAtMs}
          onResend={() => sendCode(state.email)}
          onChangeEmail={() => setState({ step: 'email', email: state.email })}
          onSignedIn={({ isNewUser, user }) =>
            isNewUser ? setState({ step: 'name', displayName: user.displayName }) : completeSignIn()
          }
        />
      )}
      {state.step === 'name' && (
        <DisplayNameStep currentName={state.displayName} onClose={completeSignIn} />
      )}
    </Screen>
  );
}
