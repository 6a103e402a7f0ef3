import type { ReactElement } from 'react';

import { CaseLoadScreen } from '@/components/cases/CaseLoadScreen';
import { CaseEditor } from '@/components/submissions/CaseEditor';
import { useCaseReview } from '@/hooks/moderation/useModerationQueries';
import type { ScreenProps } from '@/models/navigation';
import { editCase } from '@/services/api/moderation';
import { toFormValues } from '@/utils/caseForm';

const TITLE = 'Edit case';

export function EditCaseScreen({ route }: ScreenProps<'EditCase'>): ReactElement {
  const query = useCaseReview(route.params.caseId);
  if (!query.data) return <CaseLoadScreen isModal title={TITLE} query={query} />;

  return (
    <CaseEditor
      isModeratorForm
      title={TITLE}
      initialValues={{ ...toFormValues(query.data.case), revision: query.data.revision }}
      saveCase={editCase}
      sendLabel="Save changes"
      successMessage="Changes saved."
    />
  );
}
