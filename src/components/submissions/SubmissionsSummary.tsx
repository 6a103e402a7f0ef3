import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { RowGroup } from '@/components/common/Card';
import { ListRow } from '@/components/common/ListRow';
import { Section } from '@/components/common/Section';
import { ListSkeleton } from '@/components/common/Skeleton';
import { useOpenSubmitCase } from '@/hooks/submissions/useOpenSubmitCase';
import { useRecentSubmissions } from '@/hooks/submissions/useSubmissions';

import { RetryNotice } from '../common/RetryNotice';
import { SubmissionRow } from './SubmissionRow';

const SUMMARY_ROW_COUNT = 3;

export function SubmissionsSummary(): ReactElement {
  const navigation = useNavigation();
  const openSubmitCase = useOpenSubmitCase();
  const { data, isLoading, isLoadingError, refetch } = useRecentSubmissions();
  const submissions = data?.items ?? [];
  const seeAllAction = { label: 'See all', onPress: () => navigation.navigate('Submissions') };

  return (
    <Section title="Your submissions" action={submissions.length > 0 ? seeAllAction : undefined}>
      {isLoadingError && <RetryNotice message="Your submissions didn’t load." onRetry={refetch} />}
      <RowGroup>
        {isLoading && <ListSkeleton rowCount={1} />}

        {submissions.slice(0, SUMMARY_ROW_COUNT).map((submission) => (
          <SubmissionRow key={submission.id} submission={submission} />
        ))}
        <ListRow kind="action" icon="add-circle" title="Submit a case" onPress={openSubmitCase} />
      </RowGroup>
    </Section>
  );
}
