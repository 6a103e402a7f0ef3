import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useCurrentUser } from '@/hooks/account/useSession';
import { useLibrarySync } from '@/hooks/library/useLibrary';
import type { Library } from '@/models/library';

import { EmptyState } from '../common/EmptyState';
import { SyncBoundary } from '../common/SyncBoundary';

const EMPTY_CONTENT = {
  saved: {
    scene: 'curiosity_cabinet',
    title: 'Nothing saved yet',
    message: 'Tap Save on a case to keep it here. Saved cases open even with no signal.',
  },
  found: {
    scene: 'forest_walker',
    title: 'No finds yet',
    message: 'Drive to a case and tap Mark Found when you get there.',
  },
} as const;

export function EmptyLibraryState({ list }: { list: keyof Library }): ReactElement {
  const navigation = useNavigation();
  const user = useCurrentUser();
  const query = useLibrarySync();

  const action = user
    ? {
        label: 'See what’s nearby',
        onPress: () => navigation.navigate('Tabs', { screen: 'Nearby' }),
      }
    : { label: 'Sign in', onPress: () => navigation.navigate('SignIn') };
  return (
    <SyncBoundary query={query}>
      <EmptyState {...EMPTY_CONTENT[list]} action={action} />
    </SyncBoundary>
  );
}
