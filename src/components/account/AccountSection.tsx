import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { useDeleteAccount, useSignOut } from '@/hooks/account/useAccountMutations';
import { useRequireSignIn } from '@/hooks/account/useSession';
import { useStores } from '@/hooks/common/useRuntime';
import type { User } from '@/models/account';
import { formatCount } from '@/utils/format';

import { RowGroup } from '../common/Card';
import { Dialog } from '../common/Dialog';
import { ListRow } from '../common/ListRow';
import { Section } from '../common/Section';
import { DisplayNameDialog } from './DisplayNameForms';

function SignOutDialog({ onClose }: { onClose: () => void }): ReactElement {
  const queuedCount = useStore(useStores().library, (state) => state.queue.length);
  const signOut = useSignOut();
  return (
    <Dialog
      title="Sign out?"
      message={
        queuedCount > 0
          ? `You have ${formatCount(queuedCount, 'change')} waiting to sync. If you sign out now, unsynced changes are lost.`
          : 'Your saved cases, finds and trips leave this phone, and come back when you sign in. An unsent draft is discarded.'
      }
      confirmButton={{
        variant: queuedCount > 0 ? 'destructive' : 'primary',
        label: queuedCount > 0 ? 'Sign out anyway' : 'Sign out',
        onPress: signOut.mutate,
      }}
      onCancel={onClose}
    />
  );
}

function DeleteAccountDialog({ onClose }: { onClose: () => void }): ReactElement {
  const deleteAccount = useDeleteAccount();
  return (
    <Dialog
      title="Delete your account?"
      message="This removes your saves, Found marks, trips, comments and achievements for good. Your approved cases stay, credited to “former member”. Cancel any subscription in your app store."
      confirmButton={{
        variant: 'destructive',
        label: 'Delete for good',
        isLoading: deleteAccount.isPending,
        onPress: deleteAccount.mutate,
      }}
      onCancel={onClose}
    />
  );
}

export function AccountSection({ user }: { user: User }): ReactElement {
  const [openDialog, setOpenDialog] = useState<'name' | 'signOut' | 'delete' | null>(null);
  const requireSignIn = useRequireSignIn();

  function closeDialog(): void {
    setOpenDialog(null);
  }

  return (
    <Section title="Account">
      <RowGroup>
        <ListRow
          icon="person-outline"
          title="Change display name"
          onPress={() => requireSignIn(() => setOpenDialog('name'))}
        />
        <ListRow
          kind="action"
          icon="log-out-outline"
          title="Sign out"
          subtitle={user.email}
          onPress={() => setOpenDialog('signOut')}
        />
        <ListRow
          kind="destructive"
          icon="trash-outline"
          title="Delete account"
          onPress={() => requireSignIn(() => setOpenDialog('delete'))}
        />
      </RowGroup>
      {openDialog === 'name' && (
        <DisplayNameDialog currentName={user.displayName} onClose={closeDialog} />
      )}
      {openDialog === 'signOut' && <SignOutDialog onClose={closeDialog} />}
      {openDialog === 'delete' && <DeleteAccountDialog onClose={closeDialog} />}
    </Section>
  );
}
