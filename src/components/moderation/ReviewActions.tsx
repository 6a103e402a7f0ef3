import { type ReactElement, useState } from 'react';

import { Button, type ButtonProps } from '@/components/common/Button';
import { ButtonPair } from '@/components/common/ButtonPair';
import { Notice } from '@/components/common/Notice';
import { Sheet } from '@/components/common/Sheet';
import { useGoBackWhen } from '@/hooks/common/useGoBackWhen';
import {
  useApproveCase,
  useCloseReports,
  useRejectCase,
  useRepublishCase,
  useUnpublishCase,
} from '@/hooks/moderation/useModerationMutations';
import type { CaseReview } from '@/models/moderation';

import { RejectDialog } from './RejectDialog';
import { VerificationField } from './VerificationField';

interface ReviewActionsProps {
  review: CaseReview;
}

/** The decision that the case is waiting for. Making it closes the review. */
export function ReviewActions({ review }: ReviewActionsProps): ReactElement {
  switch (review.case.status) {
    case 'pending':
      return <SubmissionActions review={review} />;
    case 'approved':
      return <PublishedActions review={review} />;
    case 'unpublished':
      return <RepublishButton review={review} />;
    case 'rejected':
      return (
        <Notice
          tone="neutral"
          icon="arrow-undo"
          message="Rejected. The author can fix and resend it."
        />
      );
  }
}

function SubmissionActions({ review }: ReviewActionsProps): ReactElement {
  const [openDialog, setOpenDialog] = useState<'approve' | 'reject'>();
  const [verification, setVerification] = useState(review.case.verification);
  const approval = useApproveCase(review);
  const rejection = useRejectCase(review);
  useGoBackWhen(approval.isSuccess || rejection.isSuccess);

  function closeDialog(): void {
    setOpenDialog(undefined);
  }

  return (
    <>
      <ButtonPair
        leading={{
          variant: 'destructive',
          label: 'Reject',
          onPress: () => setOpenDialog('reject'),
        }}
        trailing={{ label: 'Approve', onPress: () => setOpenDialog('approve') }}
      />
      {openDialog === 'approve' && (
        <Sheet title="Put it on the map" onClose={closeDialog}>
          <VerificationField value={verification} onChange={setVerification} />
          <Button
            label="Approve and publish"
            isLoading={approval.isPending}
            onPress={() => approval.mutate(verification)}
          />
        </Sheet>
      )}
      {openDialog === 'reject' && (
        <RejectDialog
          isSending={rejection.isPending}
          onSubmit={rejection.mutate}
          onClose={closeDialog}
        />
      )}
    </>
  );
}

function PublishedActions({ review }: ReviewActionsProps): ReactElement {
  const unpublish = useUnpublishCase(review.case.id);
  const closure = useCloseReports(review);
  useGoBackWhen(unpublish.isSuccess || closure.isSuccess);

  const unpublishButton: ButtonProps = {
    variant: 'destructive',
    label: 'Unpublish',
    isLoading: unpublish.isPending,
    onPress: unpublish.mutate,
  };
  if (review.reports.length === 0) return <Button {...unpublishButton} />;
  return (
    <ButtonPair
      leading={unpublishButton}
      trailing={{ label: 'Keep listed', isLoading: closure.isPending, onPress: closure.mutate }}
    />
  );
}

function RepublishButton({ review }: ReviewActionsProps): ReactElement {
  const republish = useRepublishCase(review.case.id);
  useGoBackWhen(republish.isSuccess);
  return (
    <Button
      label="Put back on the map"
      isLoading={republish.isPending}
      onPress={republish.mutate}
    />
  );
}
