import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type Control } from 'react-hook-form';
import { z } from 'zod';

import { DISPLAY_NAME_LENGTH } from '@/constants/limits';
import { createTextSchema } from '@/utils/text';

import { useUpdateDisplayName } from './useAccountMutations';

const displayNameFormSchema = z.object({ displayName: createTextSchema(DISPLAY_NAME_LENGTH) });

export interface DisplayNameForm {
  control: Control<z.infer<typeof displayNameFormSchema>>;
  isSaving: boolean;
  submitForm: () => void;
}

export function useDisplayNameForm(currentName: string, onSaved: () => void): DisplayNameForm {
  const { mutate, isPending } = useUpdateDisplayName();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(displayNameFormSchema),
    defaultValues: { displayName: currentName },
  });
  const saveName = handleSubmit(({ displayName }) => mutate(displayName, { onSuccess: onSaved }));
  return { control, isSaving: isPending, submitForm: () => void saveName() };
}
