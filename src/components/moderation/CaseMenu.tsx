import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { MenuButton } from '@/components/common/Menu';
import { useRequireSignIn } from '@/hooks/account/useSession';
import { useMarkAccessChecked, useUnpublishCase } from '@/hooks/moderation/useModerationMutations';
import { useIsModerator } from '@/hooks/moderation/useModerationQueries';
import type { Case, CaseSummary } from '@/models/case';
import { isListedCase } from '@/utils/case';

import type { MenuItem } from '../common/Menu';

/** The More menu of Case Detail: Report for everyone, and a moderator's actions. */
export function CaseMenu({ caseRecord }: { caseRecord: Case | CaseSummary }): ReactElement {
  const navigation = useNavigation();
  const requireSignIn = useRequireSignIn();
  const isModerator = useIsModerator();
  const params = { caseId: caseRecord.id };
  const accessCheck = useMarkAccessChecked(caseRecord.id);
  const unpublish = useUnpublishCase(caseRecord.id);
  const isApproved = isListedCase(caseRecord);

  const items: MenuItem[] = [
    isApproved && {
      icon: 'alert-circle-outline',
      title: 'Report this case',
      onPress: () => requireSignIn(() => navigation.navigate('ReportCase', params)),
    },
    isModerator && {
      icon: 'shield-checkmark-outline',
      title: 'Open in Moderation',
      onPress: () => navigation.navigate('CaseReview', params),
    },
    isModerator && {
      icon: 'create-outline',
      title: 'Edit case',
      onPress: () => navigation.navigate('EditCase', params),
    },
    isModerator && {
      icon: 'checkmark-done',
      title: 'Mark access as checked',
      onPress: accessCheck.mutate,
    },
    isModerator &&
      isApproved && {
        kind: 'destructive',
        icon: 'eye-off-outline',
        title: 'Unpublish',
        onPress: unpublish.mutate,
      },
  ];

  return <MenuButton title={caseRecord.title} items={items} />;
}
