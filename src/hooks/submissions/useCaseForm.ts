import { zodResolver } from '@hookform/resolvers/zod';
import { useRoute } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { type FieldErrors, useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';

import { CASE_CONTENT_KEYS } from '@/constants/queryKeys';
import type { Case } from '@/models/case';
import {
  type CaseFormBody,
  type CaseFormControl,
  caseFormSchema,
  type CaseFormValues,
  type ValidCaseForm,
} from '@/models/caseForm';
import type { ApiClient } from '@/services/api/client';
import { playSuccessHaptic } from '@/services/haptics';
import { setCaseFormDraft } from '@/stores/draftStore';
import { toFormBody } from '@/utils/caseForm';

import { useRequireSignIn, useSessionGuard } from '../account/useSession';
import { invalidateKeys } from '../common/useApiMutation';
import { useRuntime } from '../common/useRuntime';
import { useToast } from '../common/useToast';
import { uploadFormPhotos } from '../photos/usePhotoUpload';

export interface CaseFormOptions {
  /** Read once. The screen's stored draft, if there is one, takes precedence. */
  initialValues: CaseFormValues;
  saveCase: (api: ApiClient, body: CaseFormBody) => Promise<Case>;
  successMessage: string;
}

export interface CaseForm {
  control: CaseFormControl;
  hasDraft: boolean;
  isSending: boolean;
  isSent: boolean;
  sendForm: () => void;
  discardDraft: () => void;
}

/** A text field scrolls into view when it takes the focus. Any other field may be off screen. */
function getInvalidFormMessage(errors: FieldErrors<CaseFormValues>): string {
  if (Object.keys(errors).length > 1) return 'Check the fields marked in red.';
  const choiceError = errors.category ?? errors.point ?? errors.accessPoint;
  return choiceError?.message ?? 'Check the field marked in red.';
}

/** The case form of the calling screen. Each change is stored until it is sent or discarded. */
export function useCaseForm({
  initialValues,
  saveCase,
  successMessage,
}: CaseFormOptions): CaseForm {
  const runtime = useRuntime();
  const { drafts } = runtime.stores;
  const { showToast, showError } = useToast();
  const requireSignIn = useRequireSignIn();
  const assertSameSession = useSessionGuard();
  const { name, params } = useRoute();
  const draftKey = JSON.stringify([name, params]);
  const hasDraft = useStore(drafts, (state) => state.caseForms[draftKey] !== undefined);

  const { control, handleSubmit, subscribe } = useForm({
    resolver: zodResolver(caseFormSchema),
    defaultValues: drafts.getState().caseForms[draftKey] ?? initialValues,
  });

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values, type }) => {
          if (type === 'change') setCaseFormDraft(drafts, draftKey, { ...values });
        },
      }),
    [draftKey, drafts, subscribe],
  );

  function discardDraft(): void {
    setCaseFormDraft(drafts, draftKey, undefined);
  }

  const { mutate, isPending, isSuccess } = useMutation({
    mutationFn: async (form: ValidCaseForm) => {
      const photoIds = await uploadFormPhotos(runtime, form.photos).finally(assertSameSession);
      return saveCase(runtime.api, toFormBody(form, photoIds));
    },
    onMutate: () => Keyboard.dismiss(),
    onSuccess: () => {
      discardDraft();
      invalidateKeys(runtime.queryClient, CASE_CONTENT_KEYS);
      playSuccessHaptic();
      showToast({ message: successMessage });
    },
    // The default Retry would resend the old values and drop what was typed since.
    onError: (error) => showError(error, sendForm),
    meta: { errorToast: 'none' },
  });

  function sendForm(): void {
    void handleSubmit(
      (form) => requireSignIn(() => mutate(form)),
      (errors) => showToast({ message: getInvalidFormMessage(errors) }),
    )();
  }

  return { control, hasDraft, isSending: isPending, isSent: isSuccess, sendForm, discardDraft };
}
