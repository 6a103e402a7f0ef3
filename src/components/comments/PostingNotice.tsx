import type { ReactElement } from 'react';

import { Text } from '@/components/common/Text';
import { useCurrentUser } from '@/hooks/account/useSession';
import { useIsOnline } from '@/hooks/common/useIsOnline';
import { ERROR_MESSAGES } from '@/services/api/errorMessages';

/** Says why sending will fail, before the user tries. */
export function PostingNotice({ offlineMessage }: { offlineMessage: string }): ReactElement | null {
  const isSuspended = useCurrentUser()?.isSuspended;
  const isOnline = useIsOnline();
  if (!isSuspended && isOnline) return null;

  return (
    <Text variant="caption" color={isSuspended ? 'error' : 'textSecondary'} align="center">
      {isSuspended ? ERROR_MESSAGES.account_suspended : offlineMessage}
    </Text>
  );
}
