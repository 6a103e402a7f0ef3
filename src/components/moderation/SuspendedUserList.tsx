import type { ReactElement } from 'react';

import { UserRow } from '@/components/comments/UserLine';
import { EmptyState } from '@/components/common/EmptyState';
import { PagedList } from '@/components/common/PagedList';
import { useQueue } from '@/hooks/moderation/useModerationQueries';
import { listSuspendedUsers } from '@/services/api/moderationQueues';
import { formatDate } from '@/utils/format';

import { SuspensionButton } from './SuspensionButton';

export function SuspendedUserList(): ReactElement {
  const query = useQueue(['suspended-users'], listSuspendedUsers);
  return (
    <PagedList
      label="Suspended users"
      query={query}
      onRefresh={query.refetch}
      renderRow={({ id, displayName, suspendedAt }) => (
        <UserRow key={id} displayName={displayName} detail={`Since ${formatDate(suspendedAt)}`}>
          <SuspensionButton userId={id} displayName={displayName} isSuspended />
        </UserRow>
      )}
      empty={
        <EmptyState
          icon="people-outline"
          title="Nobody is suspended"
          message="You can suspend an author from their submission or reported comment."
        />
      }
    />
  );
}
