import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { isTransientError } from '@/services/api/errors';

import { EmptyState } from '../common/EmptyState';
import { ErrorState } from '../common/ErrorState';
import { Skeleton, SkeletonBlock } from '../common/Skeleton';

interface CaseLoadStateProps {
  error: Error | null;
  onRetry: () => void;
}

/** Stands in for the story and access details until the full case has loaded. */
export function CaseLoadState({ error, onRetry }: CaseLoadStateProps): ReactElement {
  const navigation = useNavigation();
  if (!error) {
    return (
      <Skeleton>
        <SkeletonBlock />
        <SkeletonBlock width="94%" />
        <SkeletonBlock />
        <SkeletonBlock width="60%" />
        <SkeletonBlock height={180} />
      </Skeleton>
    );
  }
  if (isTransientError(error)) return <ErrorState error={error} onRetry={onRetry} />;
  return (
    <EmptyState
      scene="ghost_town"
      title="Case not found"
      message="This case is no longer listed, or the link is incomplete."
      action={{ label: 'Go back', onPress: navigation.goBack }}
    />
  );
}
