import type { ReactElement } from 'react';

import { CaseAccessCard } from '@/components/cases/CaseAccessCard';
import { CaseActions } from '@/components/cases/CaseActions';
import { CaseHeading } from '@/components/cases/CaseHeading';
import { CaseLoadScreen } from '@/components/cases/CaseLoadScreen';
import { CaseLoadState } from '@/components/cases/CaseLoadState';
import { CaseStory } from '@/components/cases/CaseStory';
import { UnlistedCaseNotice } from '@/components/cases/UnlistedCaseNotice';
import { CommentsLink } from '@/components/comments/CommentsLink';
import { CoverScreen } from '@/components/common/CoverScreen';
import { RoundButton } from '@/components/common/RoundButton';
import { Text } from '@/components/common/Text';
import { CaseMenu } from '@/components/moderation/CaseMenu';
import { CaseCover } from '@/components/photos/CaseCover';
import { SubmissionStatus } from '@/components/submissions/SubmissionStatus';
import { useCase } from '@/hooks/cases/useCase';
import { useShareCase } from '@/hooks/cases/useCaseActions';
import type { ScreenProps } from '@/models/navigation';
import { getCaseStatus, isFullCase } from '@/utils/case';

export function CaseDetailScreen({ route }: ScreenProps<'CaseDetail'>): ReactElement {
  const query = useCase(route.params.caseId);
  const shareCase = useShareCase();

  if (!query.data) return <CaseLoadScreen query={query} />;

  const caseRecord = query.data;
  const status = getCaseStatus(caseRecord);
  return (
    <CoverScreen
      title={caseRecord.title}
      cover={<CaseCover caseRecord={caseRecord} />}
      actions={
        <>
          {status === 'approved' && (
            <RoundButton icon="share-outline" label="Share" onPress={() => shareCase(caseRecord)} />
          )}
          <CaseMenu caseRecord={caseRecord} />
        </>
      }
    >
      <CaseHeading caseSummary={caseRecord} />
      {status === 'approved' && <CaseActions caseSummary={caseRecord} />}
      {status === 'unpublished' && <UnlistedCaseNotice caseSummary={caseRecord} />}
      {isFullCase(caseRecord) && <SubmissionStatus fullCase={caseRecord} />}

      {isFullCase(caseRecord) ? (
        <>
          <CaseStory fullCase={caseRecord} />
          {status !== 'unpublished' && <CaseAccessCard fullCase={caseRecord} />}
          {status === 'approved' && <CommentsLink caseId={caseRecord.id} />}
          {caseRecord.credit !== null && (
            <Text variant="caption" color="textSecondary" align="center">
              Credit: {caseRecord.credit}
            </Text>
          )}
        </>
      ) : (
        status !== 'unpublished' && <CaseLoadState error={query.error} onRetry={query.refetch} />
      )}
    </CoverScreen>
  );
}
