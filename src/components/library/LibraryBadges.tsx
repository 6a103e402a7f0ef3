import type { ReactElement } from 'react';
import Animated, { FadeIn } from 'react-native-reanimated';

import { useHasQueuedAction, useIsInLibrary } from '@/hooks/library/useLibrary';

import { Badge } from '../common/Badge';

/** Every action passes through the queue. On a good connection it leaves within this time. */
const SYNC_BADGE_DELAY_MS = 500;

export function LibraryBadges({ caseId }: { caseId: string }): ReactElement {
  const isFound = useIsInLibrary('found', caseId);
  const hasQueuedAction = useHasQueuedAction(caseId);
  return (
    <>
      {isFound && <Badge tone="success" icon="checkmark-circle" label="Found" />}
      {hasQueuedAction && (
        <Animated.View entering={FadeIn.delay(SYNC_BADGE_DELAY_MS)}>
          <Badge icon="sync" label="Will sync" />
        </Animated.View>
      )}
    </>
  );
}
