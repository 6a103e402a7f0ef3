import type { ReactElement } from 'react';

import { UserRow } from '@/components/comments/UserLine';
import { EmptyState } from '@/components/common/EmptyState';
import { LinkButton } from '@/components/common/LinkButton';
import { PagedList } from '@/components/common/PagedList';
import { Screen } from '@/components/common/Screen';
import { useUnblockUser } from '@/hooks/comments/useCommentMutations';
import { useBlockedUsers } from '@/hooks/comments/useComments';
import type { BlockedUser } from '@/models/community';
import { formatDate } from '@/utils/format';

function BlockedUserRow({ user }: { user: BlockedUser }): ReactElement {
  const unblock = useUnblockUser(user.id, user.displayName);
  return (
    <UserRow displayName={user.displayName} detail={`Since ${formatDate(user.blockedAt)}`}>
      <LinkButton label="Unblock" onPress={unblock.mutate} />
    </UserRow>
  );
}

export function BlockedUsersScreen(): ReactElement {
  const query = useBlockedUsers();
  return (
    <Screen title="Blocked users">
      <PagedList
        label="Blocked users"
        query={query}
        renderRow={(user) => <BlockedUserRow key={user.id} user={user} />}
        empty={
          <EmptyState
            icon="people-outline"
            title="Nobody is blocked"
            message="To stop seeing someone’s comments, block them from the menu on any of their comments."
          />
        }
      />
    </Screen>
  );
}
