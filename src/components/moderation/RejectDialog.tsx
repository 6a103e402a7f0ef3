import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { Chip } from '@/components/common/Chip';
import { Dialog } from '@/components/common/Dialog';
import { FormTextField } from '@/components/common/FormTextField';
import { WrapRow } from '@/components/common/WrapRow';
import { REJECT_REASON_LENGTH } from '@/constants/limits';
import { createTextSchema } from '@/utils/text';

const COMMON_REASONS = [
  {
    label: 'Private land',
    reason: 'This looks like private property. Please choose a public place to view it from.',
  },
  { label: 'Duplicate', reason: 'This place is already on Lorepike.' },
  {
    label: 'Needs detail',
    reason: 'Please add more to the story: what is said to have happened, and when.',
  },
];

const rejectionSchema = z.object({ reason: createTextSchema(REJECT_REASON_LENGTH) });

interface RejectDialogProps {
  isSending: boolean;
  onSubmit: (reason: string) => void;
  onClose: () => void;
}

export function RejectDialog({ isSending, onSubmit, onClose }: RejectDialogProps): ReactElement {
  const { control, handleSubmit, setValue } = useForm({
    resolver: zodResolver(rejectionSchema),
    defaultValues: { reason: '' },
  });
  const currentReason = useWatch({ control, name: 'reason' });

  return (
    <Dialog
      title="Reject this case?"
      confirmButton={{
        variant: 'destructive',
        label: 'Reject case',
        isLoading: isSending,
        onPress: handleSubmit(({ reason }) => onSubmit(reason)),
      }}
      onCancel={onClose}
    >
      <WrapRow role="radiogroup" aria-label="Common reasons">
        {COMMON_REASONS.map(({ label, reason }) => (
          <Chip
            key={label}
            role="radio"
            label={label}
            isSelected={reason === currentReason}
            onPress={() => setValue('reason', reason, { shouldValidate: true })}
          />
        ))}
      </WrapRow>
      <FormTextField
        control={control}
        name="reason"
        label="Reason"
        hint="The author sees this, and can resend."
        multiline
      />
    </Dialog>
  );
}
