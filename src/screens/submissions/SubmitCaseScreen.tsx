import { randomUUID } from 'expo-crypto';
import { type ReactElement, useState } from 'react';

import { ArtBanner } from '@/components/common/ArtBanner';
import { DestructiveDialog } from '@/components/common/DestructiveDialog';
import { EmptyState } from '@/components/common/EmptyState';
import { Notice } from '@/components/common/Notice';
import { RoundButton } from '@/components/common/RoundButton';
import { Screen } from '@/components/common/Screen';
import { ScrollBody } from '@/components/common/ScrollBody';
import { CaseFormFields } from '@/components/submissions/CaseFormFields';
import { useGoBackWhen } from '@/hooks/common/useGoBackWhen';
import { useCaseForm } from '@/hooks/submissions/useCaseForm';
import { useRecentSubmissions } from '@/hooks/submissions/useSubmissions';
import type { ScreenProps } from '@/models/navigation';
import { submitCase } from '@/services/api/submissions';
import { createEmptyFormValues } from '@/utils/caseForm';

const TITLE = 'Submit a case';

export function SubmitCaseScreen({ navigation }: ScreenProps<'SubmitCase'>): ReactElement {
  const [initialValues] = useState(() => createEmptyFormValues(randomUUID()));
  const [isDiscardOpen, setIsDiscardOpen] = useState(false);
  const form = useCaseForm({
    initialValues,
    saveCase: submitCase,
    successMessage: 'Sent for review. Follow it on your Profile.',
  });
  useGoBackWhen(form.isSent);

  const quota = useRecentSubmissions().data;
  const isAtLimit = quota !== undefined && quota.pendingCount >= quota.maxPendingCount;
  const limitText = {
    title: `You have ${quota?.pendingCount} cases pending`,
    message: 'That’s the most at one time. Wait for a review, or withdraw one to make room.',
    action: { label: 'See your submissions', onPress: () => navigation.popTo('Submissions') },
  };

  function discardAndClose(): void {
    form.discardDraft();
    navigation.goBack();
  }

  if (isAtLimit && !form.hasDraft && !form.isSent) {
    return (
      <Screen isModal title={TITLE}>
        <ScrollBody>
          <EmptyState scene="curiosity_cabinet" {...limitText} />
        </ScrollBody>
      </Screen>
    );
  }

  return (
    <Screen
      isModal
      title={TITLE}
      actions={
        form.hasDraft && (
          <RoundButton
            icon="trash-outline"
            label="Discard draft"
            onPress={() => setIsDiscardOpen(true)}
          />
        )
      }
    >
      <CaseFormFields form={form} sendLabel="Send for review">
        {isAtLimit ? (
          <Notice tone="warning" icon="time" {...limitText} />
        ) : (
          <ArtBanner
            scene="lighthouse"
            title="Know a strange place?"
            message="Share one that people may visit. Drafts save as you go."
          />
        )}
      </CaseFormFields>
      {isDiscardOpen && (
        <DestructiveDialog
          title="Discard this draft?"
          message="Its text and photos will be deleted."
          confirmLabel="Discard"
          onConfirm={discardAndClose}
          onClose={() => setIsDiscardOpen(false)}
        />
      )}
    </Screen>
  );
}
