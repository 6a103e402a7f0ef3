import type { ReactElement } from 'react';

import { CaseLoadScreen } from '@/components/cases/CaseLoadScreen';
import { Notice } from '@/components/common/Notice';
import { CaseEditor } from '@/components/submissions/CaseEditor';
import { useEditableSubmission } from '@/hooks/submissions/useSubmissions';
import type { ScreenProps } from '@/models/navigation';
import { editSubmission } from '@/services/api/submissions';
import { toFormValues } from '@/utils/caseForm';

const TITLE = 'Edit your case';

export function EditSubmissionScreen({ route }: ScreenProps<'EditSubmission'>): ReactElement {
  const query = useEditableSubmission(route.params.caseId);
  if (!query.data) return <CaseLoadScreen isModal title={TITLE} query={query} />;

  const { rejectReason } = query.data;
  const isRejected = rejectReason !== null;
  return (
    <CaseEditor
      title={TITLE}
      initialValues={toFormValues(query.data)}
      saveCase={editSubmission}
      sendLabel={isRejected ? 'Resend for review' : 'Save changes'}
      successMessage={isRejected ? 'Sent for review again.' : 'Changes saved.'}
    >
      {isRejected && (
        <Notice
          tone="error"
          icon="chatbox-ellipses"
          title="The moderator wrote"
          message={rejectReason}
        />
      )}
    </CaseEditor>
  );
}
