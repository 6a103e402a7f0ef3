import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ACCESS_TYPE_DETAILS } from '@/constants/caseLabels';
import { MIN_TOUCH_SIZE, spacing } from '@/constants/theme';
import { useLegLabel } from '@/hooks/trips/useLegLabel';
import { useTripProgress } from '@/hooks/trips/useTripProgress';
import type { CaseSummary } from '@/models/case';
import type { Trip } from '@/models/trip';
import { isListedCase } from '@/utils/case';
import { getListedStops } from '@/utils/trip';

import { Badge } from '../common/Badge';
import { Icon } from '../common/Icon';
import type { ListRowProps } from '../common/ListRow';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { WrapRow } from '../common/WrapRow';
import { LibraryBadges } from '../library/LibraryBadges';
import { StopThumbnail } from './StopThumbnail';

/** The list never ends a drag whose touch turns into a scroll, so a swipe must not start one. */
const DRAG_START_DELAY_MS = 100;

interface StopRowProps {
  trip: Trip;
  stop: CaseSummary;
  /** The screen reader's alternative to a drag. */
  moveActions: ListRowProps[];
  onPress: () => void;
  onDragStart: () => void;
}

export function StopRow({
  trip,
  stop,
  moveActions,
  onPress,
  onDragStart,
}: StopRowProps): ReactElement {
  const legLabel = useLegLabel(trip, stop.id) ?? 'First stop';
  const isVisited = useTripProgress(trip).visitedStopIds.includes(stop.id);
  const isListed = isListedCase(stop);
  const stopNumber = isListed ? getListedStops(trip).indexOf(stop) + 1 : undefined;

  return (
    <View style={styles.row}>
      <Touchable
        accessibilityActions={moveActions.map(({ title }) => ({ name: title, label: title }))}
        onAccessibilityAction={({ nativeEvent }) =>
          moveActions.find(({ title }) => title === nativeEvent.actionName)?.onPress()
        }
        onPress={onPress}
        onLongPress={onDragStart}
        style={styles.target}
      >
        <StopThumbnail stop={stop} stopNumber={stopNumber} isVisited={isVisited} />
        <View style={styles.details}>
          <Text
            testID="stop-title"
            variant="label"
            color={isListed ? 'text' : 'textSecondary'}
            numberOfLines={2}
          >
            {stop.title}
          </Text>
          <WrapRow style={styles.status}>
            {isListed && (
              <Text variant="small" color="textSecondary">
                {isVisited ? 'Visited' : legLabel}
              </Text>
            )}
            {!isListed && <Badge tone="error" label="No longer listed" />}
            {isListed && stop.accessType && <Badge {...ACCESS_TYPE_DETAILS[stop.accessType]} />}
            <LibraryBadges caseId={stop.id} />
          </WrapRow>
        </View>
      </Touchable>
      <Touchable
        testID="drag-handle"
        aria-hidden
        focusable={false}
        tabIndex={-1}
        onLongPress={onDragStart}
        delayLongPress={DRAG_START_DELAY_MS}
        style={styles.handle}
      >
        <Icon name="reorder-three-outline" size={24} color="textSecondary" />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  target: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.lg,
    paddingVertical: spacing.md,
  },
  details: { flex: 1, gap: 2 },
  status: { minHeight: 22, alignContent: 'center', rowGap: spacing.xs },
  handle: { width: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
});
