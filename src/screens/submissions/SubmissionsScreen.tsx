import type { ReactElement } from 'react';

import { EmptyState } from '@/components/common/EmptyState';
import { PagedList } from '@/components/common/PagedList';
import { Screen } from '@/components/common/Screen';
import { SubmissionRow } from '@/components/submissions/SubmissionRow';
import { SubmitCaseButton } from '@/components/submissions/SubmitCaseButton';
import { useOpenSubmitCase } from '@/hooks/submissions/useOpenSubmitCase';
import { useSubmissions } from '@/hooks/submissions/useSubmissions';

export function SubmissionsScreen(): ReactElement {
  const query = useSubmissions();
  const openSubmitCase = useOpenSubmitCase();

  return (
    <Screen title="Your submissions" actions={<SubmitCaseButton />}>
      <PagedList
        label="Your submissions"
        query={query}
        onRefresh={query.refetch}
        renderRow={(submission) => <SubmissionRow submission={submission} />}
        empty={
          <EmptyState
            scene="lighthouse"
            title="No submissions yet"
            message="Know a strange place that isn’t on the map?"
            action={{ label: 'Submit a case', onPress: openSubmitCase }}
          />
        }
      />
    </Screen>
  );
}
