import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import type { Coverage } from '@/models/download';

import { EmptyState } from '../common/EmptyState';
import { Notice } from '../common/Notice';
import { COVERAGE_DETAILS } from './CoverageNotice';

/** In a shorter window, the tab bar would cover the message and its button. */
const MIN_EMPTY_STATE_WINDOW_HEIGHT = 800;

interface NotDownloadedStateProps {
  coverage: Coverage;
  onRetry: () => void;
}

/** Stands in for a list that neither the server nor a download can fill. */
export function NotDownloadedState({ coverage, onRetry }: NotDownloadedStateProps): ReactElement {
  const Layout = useWindowDimensions().height < MIN_EMPTY_STATE_WINDOW_HEIGHT ? Notice : EmptyState;
  return (
    <Layout
      icon="cloud-offline-outline"
      title={COVERAGE_DETAILS[coverage].label}
      message="Connect to see its cases, or to download it from the Map."
      action={{ label: 'Retry', onPress: onRetry }}
    />
  );
}
