import type { ReactElement } from 'react';

import { CASE_STATUS_DETAILS } from '@/constants/communityLabels';
import { useOpenCase } from '@/hooks/cases/useCaseActions';
import type { Case } from '@/models/case';
import { formatTimeAgo } from '@/utils/format';

import { CaseStatusRow } from './CaseStatusRow';

export function SubmissionRow({ submission }: { submission: Case }): ReactElement {
  const openCase = useOpenCase();
  return (
    <CaseStatusRow
      caseSummary={submission}
      detail={`Sent ${formatTimeAgo(submission.createdAt)}`}
      problem={submission.rejectReason ?? undefined}
      badge={CASE_STATUS_DETAILS[submission.status]}
      onPress={() => openCase(submission)}
    />
  );
}
