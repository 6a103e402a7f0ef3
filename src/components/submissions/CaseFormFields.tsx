import type { ReactElement, ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { PostingNotice } from '@/components/comments/PostingNotice';
import { Button } from '@/components/common/Button';
import { ScrollBody } from '@/components/common/ScrollBody';
import { Section } from '@/components/common/Section';
import { VerificationField } from '@/components/moderation/VerificationField';
import { PhotoStrip } from '@/components/photos/PhotoStrip';
import type { CaseForm } from '@/hooks/submissions/useCaseForm';

import { CaseTextField } from './CaseTextField';
import { AccessTypeField, CategoryField } from './ChoiceFields';
import { DuplicateWarning } from './Duplicates';
import { LocationFields } from './LocationFields';

export interface CaseFormFieldsProps {
  form: CaseForm;
  sendLabel: string;
  /** Adds the verification label. */
  isModeratorForm?: boolean;
  /** Shown above the fields. */
  children?: ReactNode;
}

/** The fields and Send button that submitting, editing and completing an import all share. */
export function CaseFormFields({
  form,
  sendLabel,
  isModeratorForm,
  children,
}: CaseFormFieldsProps): ReactElement {
  const { control, isSending, sendForm } = form;
  return (
    <ScrollBody
      // A change made during a slow upload would not be sent.
      contentContainerStyle={isSending && styles.locked}
      footer={
        <>
          <PostingNotice offlineMessage="Sending needs a connection." />
          <Button label={sendLabel} isLoading={isSending} onPress={sendForm} />
        </>
      }
    >
      {children}
      <CaseTextField
        control={control}
        name="title"
        label="Title"
        placeholder="What do locals call it?"
        autoCapitalize="words"
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
        // An imported title can run to several lines.
        multiline={isModeratorForm}
        contentStyle={isModeratorForm && styles.note}
      />
      <CategoryField control={control} />
      <CaseTextField
        control={control}
        name="story"
        label="Story"
        placeholder="What happened here, and who says so?"
        hint="Use your own words, and leave out the names of private people."
        multiline
        contentStyle={styles.story}
      />
      {isModeratorForm && (
        <Controller
          control={control}
          name="verification"
          render={({ field }) => (
            <VerificationField value={field.value} onChange={field.onChange} />
          )}
        />
      )}

      <Section title="Location">
        <LocationFields control={control} />
        {!isModeratorForm && <DuplicateWarning control={control} />}
      </Section>
      <AccessTypeField control={control} />
      <CaseTextField
        control={control}
        name="accessNote"
        label="Access note"
        placeholder="Where to park, and what can be seen from public ground"
        multiline
        contentStyle={styles.note}
      />
      <CaseTextField
        control={control}
        name="safetyNote"
        label="Safety note (optional)"
        placeholder="Traffic, steep ground or other hazards"
        multiline
        contentStyle={styles.note}
      />

      <Section title="Photos">
        <Controller
          control={control}
          name="photos"
          render={({ field }) => <PhotoStrip photos={field.value} onChange={field.onChange} />}
        />
      </Section>
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  locked: { pointerEvents: 'none' },
  story: { minHeight: 148 },
  note: { minHeight: 84 },
});
