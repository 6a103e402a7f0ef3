import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { TRIP_NAME_LENGTH } from '@/constants/limits';
import { createTextSchema } from '@/utils/text';

import { Dialog } from '../common/Dialog';
import { FormTextField } from '../common/FormTextField';

const tripNameFormSchema = z.object({ name: createTextSchema(TRIP_NAME_LENGTH) });

interface TripNameDialogProps {
  title: string;
  confirmLabel: string;
  defaultName: string;
  isSaving?: boolean;
  onSubmit: (name: string) => void;
  onCancel: () => void;
}

export function TripNameDialog({
  title,
  confirmLabel,
  defaultName,
  isSaving,
  onSubmit,
  onCancel,
}: TripNameDialogProps): ReactElement {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(tripNameFormSchema),
    defaultValues: { name: defaultName },
  });
  const submitForm = handleSubmit(({ name }) => onSubmit(name));
  return (
    <Dialog
      title={title}
      confirmButton={{ label: confirmLabel, isLoading: isSaving, onPress: submitForm }}
      onCancel={onCancel}
    >
      <FormTextField
        control={control}
        name="name"
        label="Trip name"
        autoCapitalize="words"
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        onSubmitEditing={() => submitForm()}
      />
    </Dialog>
  );
}
