import type { ReactElement } from 'react';

import { LinkButton } from '@/components/common/LinkButton';
import { useReinstateUser, useSuspendUser } from '@/hooks/moderation/useModerationMutations';

interface SuspensionButtonProps {
  userId: string;
  displayName: string;
  isSuspended: boolean;
}

export function SuspensionButton({
  userId,
  displayName,
  isSuspended,
}: SuspensionButtonProps): ReactElement {
  const suspension = useSuspendUser(userId, displayName);
  const reinstatement = useReinstateUser(userId, displayName);
  return isSuspended ? (
    <LinkButton label="Reinstate" onPress={reinstatement.mutate} />
  ) : (
    <LinkButton label="Suspend" onPress={suspension.mutate} />
  );
}
