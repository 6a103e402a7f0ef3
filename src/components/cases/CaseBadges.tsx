import type { PropsWithChildren, ReactElement } from 'react';

import { ACCESS_TYPE_DETAILS, VERIFICATION_DETAILS } from '@/constants/caseLabels';
import type { CaseSummary } from '@/models/case';

import { Badge } from '../common/Badge';
import { WrapRow } from '../common/WrapRow';
import { LibraryBadges } from '../library/LibraryBadges';

export function CaseBadges({
  caseSummary,
  children,
}: PropsWithChildren<{ caseSummary: CaseSummary }>): ReactElement {
  const { id, verification, accessType } = caseSummary;
  return (
    <WrapRow>
      <Badge {...VERIFICATION_DETAILS[verification]} />
      {accessType && <Badge {...ACCESS_TYPE_DETAILS[accessType]} />}
      <LibraryBadges caseId={id} />
      {children}
    </WrapRow>
  );
}
