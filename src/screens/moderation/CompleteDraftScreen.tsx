import type { ReactElement } from 'react';

import { CaseLoadScreen } from '@/components/cases/CaseLoadScreen';
import { Notice } from '@/components/common/Notice';
import { CaseEditor } from '@/components/submissions/CaseEditor';
import { PossibleDuplicates } from '@/components/submissions/Duplicates';
import { useImportedDraft } from '@/hooks/moderation/useModerationQueries';
import type { ScreenProps } from '@/models/navigation';
import { publishImportedDraft } from '@/services/api/importedDrafts';
import { toFormValues } from '@/utils/caseForm';

const TITLE = 'Complete draft';

export function CompleteDraftScreen({ route }: ScreenProps<'CompleteDraft'>): ReactElement {
  const query = useImportedDraft(route.params.draftId);
  if (!query.data) return <CaseLoadScreen isModal title={TITLE} query={query} />;

  const { fileName, rowNumber, duplicates } = query.data;
  return (
    <CaseEditor
      isModeratorForm
      title={TITLE}
      initialValues={toFormValues(query.data)}
      saveCase={publishImportedDraft}
      sendLabel="Publish"
      successMessage="Published. It’s on the map."
    >
      <Notice
        icon="document-text"
        title={`Row ${rowNumber} of ${fileName}`}
        message="Publish it only if the public may visit, or see it from a public place."
      />
      <PossibleDuplicates duplicates={duplicates} />
    </CaseEditor>
  );
}
