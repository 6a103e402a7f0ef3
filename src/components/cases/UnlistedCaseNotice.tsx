import type { ReactElement } from 'react';

import { useSaveToggle } from '@/hooks/library/useLibraryActions';
import type { CaseSummary } from '@/models/case';

import { Notice } from '../common/Notice';

export function UnlistedCaseNotice({ caseSummary }: { caseSummary: CaseSummary }): ReactElement {
  const { isSaved, toggleSaved } = useSaveToggle(caseSummary);
  return (
    <Notice
      tone="error"
      icon="close-circle"
      title="No longer listed"
      message="This place may be closed, private or unsafe, so Lorepike no longer gives directions to it."
      action={isSaved ? { label: 'Remove from Saved', onPress: toggleSaved } : undefined}
    />
  );
}
