import type { ReactElement } from 'react';

import type { Coverage } from '@/models/download';

import { EmptyState } from '../common/EmptyState';
import { COVERAGE_DETAILS } from './CoverageNotice';

interface NotDownloadedStateProps {
  coverage: Coverage;
  onRetry: () => void;
}

/** Stands in for a list that neither the server nor a download can fill. */
export function NotDownloadedState({ coverage, onRetry }: NotDownloadedStateProps): ReactElement {
  return (
    <EmptyState
      icon="cloud-offline-outline"
      title={COVERAGE_DETAILS[coverage].label}
      message="Cases here need a connection. Next time, download the area from the Map before you go."
      action={{ label: 'Retry', onPress: onRetry }}
    />
  );
}
