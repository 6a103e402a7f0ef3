import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { ErrorState } from './ErrorState';
import { ListSkeleton } from './Skeleton';

interface SyncBoundaryProps {
  query: UseQueryResult;
  skeleton?: ReactElement;
  children: ReactElement;
}

/** Holds back an empty state until `query` has succeeded once, and so confirmed that it is true. */
export function SyncBoundary({
  query,
  skeleton = <ListSkeleton />,
  children,
}: SyncBoundaryProps): ReactElement {
  if (query.isLoading) return skeleton;
  if (query.isLoadingError) return <ErrorState error={query.error} onRetry={query.refetch} />;
  return children;
}
