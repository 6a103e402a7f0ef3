import type { ReactElement } from 'react';

import { EmptyState } from '../common/EmptyState';
import { Notice } from '../common/Notice';

export function OfflineSearchNotice(): ReactElement {
  return <Notice icon="phone-portrait-outline" message="Searching this phone only." />;
}

export function NoOfflineMatchesState({ onRetry }: { onRetry: () => void }): ReactElement {
  return (
    <EmptyState
      icon="cloud-offline-outline"
      title="Not on this phone"
      message="Nothing downloaded or saved matches. Searching everywhere needs a connection."
      action={{ label: 'Retry', onPress: onRetry }}
    />
  );
}
