import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { PostingNotice } from '@/components/comments/PostingNotice';
import { Button } from '@/components/common/Button';
import { DiscardGuard } from '@/components/common/DiscardGuard';
import { Field } from '@/components/common/Field';
import { FormTextField } from '@/components/common/FormTextField';
import { Screen } from '@/components/common/Screen';
import { ScrollBody } from '@/components/common/ScrollBody';
import { ReportReasonList } from '@/components/moderation/ReportReasonList';
import { REPORT_REASONS } from '@/constants/communityLabels';
import { REPORT_NOTE_LENGTH } from '@/constants/limits';
import { useGoBackWhen } from '@/hooks/common/useGoBackWhen';
import { useReportCase } from '@/hooks/moderation/useModerationMutations';
import type { ScreenProps } from '@/models/navigation';
import { createTextSchema } from '@/utils/text';

const reportSchema = z.object({
  reason: z.enum(REPORT_REASONS, 'Choose a reason.'),
  note: createTextSchema(REPORT_NOTE_LENGTH),
});

export function ReportCaseScreen({ route }: ScreenProps<'ReportCase'>): ReactElement {
  const report = useReportCase(route.params.caseId);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(reportSchema),
    defaultValues: { note: '' },
  });
  const hasNote = useWatch({ control, name: 'note' }).trim() !== '';
  useGoBackWhen(report.isSuccess);

  return (
    <Screen isModal title="Report this case">
      <ScrollBody
        footer={
          <>
            <PostingNotice offlineMessage="Reports need a connection." />
            <Button
              label="Send report"
              isLoading={report.isPending}
              onPress={handleSubmit((values) => report.mutate(values))}
            />
          </>
        }
      >
        <Controller
          control={control}
          name="reason"
          render={({ field, fieldState }) => (
            <Field label="What’s the problem?" errorMessage={fieldState.error?.message}>
              <ReportReasonList value={field.value} onChange={field.onChange} />
            </Field>
          )}
        />
        <FormTextField
          control={control}
          name="note"
          label="Details (optional)"
          placeholder="A sign, a locked gate, a better place to stop"
          hint="Moderators see your report, but not your name."
          multiline
        />
      </ScrollBody>
      <DiscardGuard hasChanges={hasNote && !report.isSuccess} />
    </Screen>
  );
}
