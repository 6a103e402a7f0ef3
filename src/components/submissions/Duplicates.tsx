import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { RowGroup } from '@/components/common/Card';
import { Notice } from '@/components/common/Notice';
import { Section } from '@/components/common/Section';
import { CASE_STATUS_DETAILS } from '@/constants/communityLabels';
import { useDuplicateCases } from '@/hooks/submissions/useDuplicateCases';
import type { CaseFormControl } from '@/models/caseForm';
import type { DuplicateCase } from '@/models/community';
import { formatDistance } from '@/utils/format';

import { CaseStatusRow } from './CaseStatusRow';

interface DuplicateListProps {
  duplicates: DuplicateCase[];
}

function DuplicateList({ duplicates }: DuplicateListProps): ReactElement {
  const navigation = useNavigation();
  return (
    <RowGroup>
      {duplicates.map((duplicate) => (
        <CaseStatusRow
          key={duplicate.id}
          caseSummary={duplicate}
          detail={`${formatDistance(duplicate.distanceM)} from the pin`}
          badge={duplicate.status === 'pending' ? CASE_STATUS_DETAILS.pending : undefined}
          onPress={() => navigation.navigate('CaseDetail', { caseId: duplicate.id })}
        />
      ))}
    </RowGroup>
  );
}

/** For a moderator: the cases that the server thinks may be the same place. */
export function PossibleDuplicates({ duplicates }: DuplicateListProps): ReactElement | null {
  if (duplicates.length === 0) return null;
  return (
    <Section title="Possible duplicates">
      <DuplicateList duplicates={duplicates} />
    </Section>
  );
}

/** For an author: follows the title and the pin as they change. */
export function DuplicateWarning({ control }: { control: CaseFormControl }): ReactElement | null {
  const duplicates = useDuplicateCases(control);
  if (duplicates.length === 0) return null;
  return (
    <>
      <Notice
        tone="warning"
        icon="copy"
        title="This may already be listed"
        message="A case with this title is close by. If yours is different, you can still send it."
      />
      <DuplicateList duplicates={duplicates} />
    </>
  );
}
