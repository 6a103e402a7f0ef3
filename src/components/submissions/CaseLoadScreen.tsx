import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { CaseLoadState } from '@/components/cases/CaseLoadState';
import { Screen } from '@/components/common/Screen';
import type { ScreenHeaderProps } from '@/components/common/ScreenHeader';
import { ScrollBody } from '@/components/common/ScrollBody';

interface CaseLoadScreenProps extends ScreenHeaderProps {
  query: UseQueryResult<unknown>;
}

/** Stands in for a form or a review until `query` has its record. */
export function CaseLoadScreen({ query, ...headerProps }: CaseLoadScreenProps): ReactElement {
  return (
    <Screen {...headerProps}>
      <ScrollBody>
        <CaseLoadState error={query.error} onRetry={query.refetch} />
      </ScrollBody>
    </Screen>
  );
}
