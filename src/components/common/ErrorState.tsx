import type { ReactElement } from 'react';

import { getErrorMessage } from '@/services/api/errorMessages';
import { NetworkError } from '@/services/api/errors';

import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: Error;
  onRetry: () => void;
}

/** Stands in for content that failed to load and has no cached copy. */
export function ErrorState({ error, onRetry }: ErrorStateProps): ReactElement {
  const isNetworkError = error instanceof NetworkError;
  return (
    <EmptyState
      icon={isNetworkError ? 'cloud-offline-outline' : 'alert-circle-outline'}
      title={isNetworkError ? 'No connection' : 'That didn’t load'}
      message={getErrorMessage(error)}
      action={{ label: 'Retry', onPress: onRetry }}
    />
  );
}
