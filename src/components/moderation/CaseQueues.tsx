import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/common/EmptyState';
import { PagedList } from '@/components/common/PagedList';
import { CaseStatusRow } from '@/components/submissions/CaseStatusRow';
import { REPORT_REASON_DETAILS } from '@/constants/communityLabels';
import { useQueue } from '@/hooks/moderation/useModerationQueries';
import { listCasesByStatus, listReportedCases } from '@/services/api/moderationQueues';
import { formatCount, formatTimeAgo, joinDetails } from '@/utils/format';

function useOpenReview(): (caseId: string) => void {
  const navigation = useNavigation();
  return (caseId) => navigation.navigate('CaseReview', { caseId });
}

export function SubmissionQueue(): ReactElement {
  const openReview = useOpenReview();
  const query = useQueue(['pending'], (api, request) => listCasesByStatus(api, 'pending', request));
  return (
    <PagedList
      label="Submissions"
      query={query}
      onRefresh={query.refetch}
      renderRow={(submission) => (
        <CaseStatusRow
          caseSummary={submission}
          detail={joinDetails(submission.locality, formatTimeAgo(submission.createdAt))}
          onPress={() => openReview(submission.id)}
        />
      )}
      empty={
        <EmptyState
          scene="lighthouse"
          title="All caught up"
          message="New submissions appear here, oldest first."
        />
      }
    />
  );
}

export function ReportedCaseQueue(): ReactElement {
  const openReview = useOpenReview();
  const query = useQueue(['reported-cases'], listReportedCases);
  return (
    <PagedList
      label="Reported cases"
      query={query}
      onRefresh={query.refetch}
      renderRow={(reportedCase) => (
        <CaseStatusRow
          caseSummary={reportedCase}
          detail={joinDetails(
            formatCount(reportedCase.reportCount, 'report'),
            formatTimeAgo(reportedCase.firstReportedAt),
          )}
          problem={joinDetails(
            ...reportedCase.reasons.map((reason) => REPORT_REASON_DETAILS[reason].label),
          )}
          badge={reportedCase.isUrgent ? { tone: 'error', label: 'Urgent' } : undefined}
          onPress={() => openReview(reportedCase.id)}
        />
      )}
      empty={
        <EmptyState
          scene="lonely_road"
          title="No open reports"
          message="Reports of private property or danger come to the top of this list."
        />
      }
    />
  );
}

export function UnpublishedCaseList(): ReactElement {
  const openReview = useOpenReview();
  const query = useQueue(['unpublished'], (api, request) =>
    listCasesByStatus(api, 'unpublished', request),
  );
  return (
    <PagedList
      label="Unpublished cases"
      query={query}
      onRefresh={query.refetch}
      renderRow={(fullCase) => (
        <CaseStatusRow
          caseSummary={fullCase}
          detail={fullCase.locality}
          onPress={() => openReview(fullCase.id)}
        />
      )}
      empty={
        <EmptyState
          scene="ghost_town"
          title="Nothing is unpublished"
          message="Cases taken off the map can be put back from here."
        />
      }
    />
  );
}
