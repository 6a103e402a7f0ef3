import type { ReactElement } from 'react';

import { Notice } from './Notice';

interface RetryNoticeProps {
  message: string;
  onRetry: () => void;
}

/** Stands in for one section of a screen that failed to load. */
export function RetryNotice({ message, onRetry }: RetryNoticeProps): ReactElement {
  return (
    <Notice
      tone="warning"
      icon="alert-circle-outline"
      message={message}
      action={{ label: 'Retry', onPress: onRetry }}
    />
  );
}
