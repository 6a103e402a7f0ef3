import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { ButtonPair } from '@/components/common/ButtonPair';
import { DestructiveDialog } from '@/components/common/DestructiveDialog';
import { Notice } from '@/components/common/Notice';
import { useCurrentUserId } from '@/hooks/account/useSession';
import { useGoBackWhen } from '@/hooks/common/useGoBackWhen';
import { useWithdrawSubmission } from '@/hooks/submissions/useSubmissions';
import type { Case } from '@/models/case';
import { formatTimeAgo } from '@/utils/format';

/** Where a pending or rejected case stands, with its author's actions. */
export function SubmissionStatus({ fullCase }: { fullCase: Case }): ReactElement | null {
  const isAuthor = useCurrentUserId() === fullCase.authorId;
  const { status, rejectReason, createdAt } = fullCase;
  if (status !== 'pending' && status !== 'rejected') return null;

  return (
    <>
      {status === 'pending' ? (
        <Notice
          tone="warning"
          icon="time"
          title="Pending review"
          message={`Sent ${formatTimeAgo(createdAt)}. It goes on the map once a moderator approves it.`}
        />
      ) : (
        <Notice tone="error" icon="close-circle" title="Rejected" message={rejectReason ?? ''} />
      )}
      {isAuthor && <AuthorActions fullCase={fullCase} />}
    </>
  );
}

function AuthorActions({ fullCase }: { fullCase: Case }): ReactElement {
  const navigation = useNavigation();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const withdrawal = useWithdrawSubmission(fullCase.id);
  useGoBackWhen(withdrawal.isSuccess);

  return (
    <>
      <ButtonPair
        leading={{
          variant: 'destructive',
          label: 'Withdraw',
          isLoading: withdrawal.isPending,
          onPress: () => setIsDialogOpen(true),
        }}
        trailing={{
          label: fullCase.status === 'pending' ? 'Edit' : 'Fix & resend',
          onPress: () => navigation.navigate('EditSubmission', { caseId: fullCase.id }),
        }}
      />
      {isDialogOpen && (
        <DestructiveDialog
          title="Withdraw this case?"
          message="Its story and photos will be deleted."
          confirmLabel="Withdraw case"
          onConfirm={withdrawal.mutate}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
