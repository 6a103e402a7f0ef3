import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import DraggableFlatList, { type RenderItemParams } from 'react-native-draggable-flatlist';

import { MAX_TRIP_STOPS } from '@/constants/limits';
import { radii, spacing, type Theme } from '@/constants/theme';
import { useBottomInset } from '@/hooks/common/useBottomInset';
import { useStyles } from '@/hooks/common/useTheme';
import { useTripEditor } from '@/hooks/trips/useTripEditor';
import type { CaseSummary } from '@/models/case';
import type { Trip } from '@/models/trip';
import { playTapHaptic } from '@/services/haptics';

import { RowGroupCell } from '../common/Card';
import { Text } from '../common/Text';
import { EndpointRow } from './EndpointRow';
import { StopItem } from './StopItem';
import { STOP_MARKER_SIZE } from './StopMarker';

/** With the library's default, the drop's spring takes seconds to settle. */
const DROP_ANIMATION = { energyThreshold: 0.001 };
/** In points. Until a drag begins, the list must leave a short move to the scroll gesture. */
const ACTIVATION_DISTANCE = { idle: 20, dragging: 1 };

interface ItineraryProps {
  trip: Trip;
  header: ReactNode;
  footer: ReactNode;
}

/** The origin, the stops and the destination as one card. The stops reorder by drag. */
export function Itinerary({ trip, header, footer }: ItineraryProps): ReactElement {
  const styles = useStyles(createStyles);
  const bottomInset = useBottomInset();
  const { moveStop } = useTripEditor(trip);
  const [isDragging, setIsDragging] = useState(false);
  const rowCount = trip.stops.length + 2;

  function renderStop({ item, drag, isActive }: RenderItemParams<CaseSummary>): ReactElement {
    return (
      <View style={isActive && styles.draggedRow}>
        <RowGroupCell index={trip.stops.indexOf(item) + 1} rowCount={rowCount}>
          <StopItem trip={trip} stop={item} onDragStart={drag} />
        </RowGroupCell>
      </View>
    );
  }

  return (
    <DraggableFlatList
      data={trip.stops}
      keyExtractor={(stop) => stop.id}
      renderItem={renderStop}
      initialNumToRender={MAX_TRIP_STOPS}
      activationDistance={ACTIVATION_DISTANCE[isDragging ? 'dragging' : 'idle']}
      animationConfig={DROP_ANIMATION}
      onDragBegin={() => {
        playTapHaptic();
        setIsDragging(true);
      }}
      onDragEnd={({ from, to }) => {
        setIsDragging(false);
        moveStop(from, to);
      }}
      ListHeaderComponent={
        <>
          <View style={styles.header}>{header}</View>
          <RowGroupCell index={0} rowCount={rowCount}>
            <EndpointRow trip={trip} kind="origin" />
          </RowGroupCell>
        </>
      }
      ListEmptyComponent={
        <Text variant="small" color="textSecondary" style={styles.emptyMessage}>
          Tap Add stop to pick cases, or set where the drive starts and ends to see what’s strange
          on the way.
        </Text>
      }
      ListFooterComponent={
        <>
          <RowGroupCell index={rowCount - 1} rowCount={rowCount}>
            <EndpointRow trip={trip} kind="destination" />
          </RowGroupCell>
          <View style={styles.footer}>{footer}</View>
        </>
      }
      containerStyle={styles.container}
      style={styles.container}
      contentContainerStyle={[styles.content, { paddingBottom: bottomInset + spacing.lg }]}
    />
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    container: { flex: 1 },
    content: { paddingHorizontal: spacing.lg },
    header: { gap: spacing.md, paddingBottom: spacing.md },
    footer: { paddingTop: spacing.md },
    draggedRow: {
      borderRadius: radii.thumbnail,
      overflow: 'hidden',
      boxShadow: `0 4px 18px ${colors.shadow}`,
    },
    emptyMessage: {
      paddingLeft: spacing.lg + STOP_MARKER_SIZE + spacing.md,
      paddingRight: spacing.lg,
      paddingBottom: spacing.md,
      backgroundColor: colors.surface,
    },
  });
