import type { ReactElement } from 'react';

import { useIsOnline } from '@/hooks/common/useIsOnline';

import { EmptyState } from '../common/EmptyState';
import { ErrorState } from '../common/ErrorState';
import { ListSkeleton } from '../common/Skeleton';

interface SearchLoadStateProps {
  error: Error | null;
  onRetry: () => void;
}

/** Stands in for search results while neither the server nor the phone has supplied any. */
export function SearchLoadState({ error, onRetry }: SearchLoadStateProps): ReactElement {
  const isOnline = useIsOnline();

  if (!isOnline) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title="Not on this phone"
        message="Nothing downloaded or saved matches. Searching everywhere needs a connection."
        action={{ label: 'Retry', onPress: onRetry }}
      />
    );
  }
  return error ? <ErrorState error={error} onRetry={onRetry} /> : <ListSkeleton rowCount={3} />;
}
