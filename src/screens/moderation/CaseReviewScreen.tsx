import type { ReactElement } from 'react';

import { CaseAccessCard } from '@/components/cases/CaseAccessCard';
import { CaseHeading } from '@/components/cases/CaseHeading';
import { CaseLoadScreen } from '@/components/cases/CaseLoadScreen';
import { CaseStory } from '@/components/cases/CaseStory';
import { UserRow } from '@/components/comments/UserLine';
import { Button } from '@/components/common/Button';
import { RowGroup } from '@/components/common/Card';
import { CoverScreen } from '@/components/common/CoverScreen';
import { Notice } from '@/components/common/Notice';
import { RoundButton } from '@/components/common/RoundButton';
import { Section } from '@/components/common/Section';
import { CaseReportList } from '@/components/moderation/CaseReportList';
import { ReviewActions } from '@/components/moderation/ReviewActions';
import { SuspensionButton } from '@/components/moderation/SuspensionButton';
import { CaseCover } from '@/components/photos/CaseCover';
import { PossibleDuplicates } from '@/components/submissions/Duplicates';
import { useMarkAccessChecked } from '@/hooks/moderation/useModerationMutations';
import { useCaseReview } from '@/hooks/moderation/useModerationQueries';
import type { ScreenProps } from '@/models/navigation';
import { formatTimeAgo } from '@/utils/format';

export function CaseReviewScreen({ navigation, route }: ScreenProps<'CaseReview'>): ReactElement {
  const { caseId } = route.params;
  const query = useCaseReview(caseId);
  const accessCheck = useMarkAccessChecked(caseId);
  if (!query.data) return <CaseLoadScreen title="Review" query={query} />;

  const review = query.data;
  const fullCase = review.case;
  const { authorId, credit } = fullCase;
  return (
    <CoverScreen
      title={fullCase.title}
      cover={<CaseCover caseRecord={fullCase} />}
      actions={
        <RoundButton
          icon="create-outline"
          label="Edit case"
          onPress={() => navigation.navigate('EditCase', { caseId })}
        />
      }
      // The key closes an open decision when the text under it changes.
      footer={<ReviewActions key={review.revision} review={review} />}
    >
      <CaseHeading caseSummary={fullCase} />
      {review.isFlagged && (
        <Notice
          tone="warning"
          icon="alert-circle"
          title="Flagged by the word filter"
          message="Read it closely. The filter also matches some real place names."
        />
      )}
      <CaseReportList reports={review.reports} />
      <CaseStory fullCase={fullCase} />
      <CaseAccessCard fullCase={fullCase} />
      <Button
        variant="secondary"
        icon="checkmark-done"
        label="Mark access as checked"
        isLoading={accessCheck.isPending}
        onPress={accessCheck.mutate}
      />
      <PossibleDuplicates duplicates={review.duplicates} />
      {authorId !== null && credit !== null && (
        <Section title="Author">
          <RowGroup>
            <UserRow displayName={credit} detail={`Sent ${formatTimeAgo(fullCase.createdAt)}`}>
              <SuspensionButton
                userId={authorId}
                displayName={credit}
                isSuspended={review.isAuthorSuspended}
              />
            </UserRow>
          </RowGroup>
        </Section>
      )}
    </CoverScreen>
  );
}
