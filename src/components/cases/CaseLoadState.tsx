import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';

import { hasStatus } from '@/services/api/errors';

import { EmptyState } from '../common/EmptyState';
import { ErrorState } from '../common/ErrorState';
import { Skeleton, SkeletonBlock } from '../common/Skeleton';

interface CaseLoadStateProps {
  error: Error | null;
  onRetry: () => void;
  /** Skeleton blocks above those of the story. */
  children?: ReactNode;
}

/** Stands in for the story and access details until the full case has loaded. */
export function CaseLoadState({ error, onRetry, children }: CaseLoadStateProps): ReactElement {
  const navigation = useNavigation();
  if (!error) {
    return (
      <Skeleton>
        {children}
        <SkeletonBlock />
        <SkeletonBlock width="94%" />
        <SkeletonBlock />
        <SkeletonBlock width="60%" />
        <SkeletonBlock height={180} />
      </Skeleton>
    );
  }
  // 400 is the response to a malformed id.
  const isNotFound = hasStatus(error, 404) || hasStatus(error, 400);
  if (!isNotFound) return <ErrorState error={error} onRetry={onRetry} />;
  return (
    <EmptyState
      scene="ghost_town"
      title="Case not found"
      message="This case is no longer listed, or the link is incomplete."
      action={{ label: 'Go back', onPress: navigation.goBack }}
    />
  );
}
