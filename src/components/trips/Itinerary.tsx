import { useNavigation } from '@react-navigation/native';
import { useCallback, useState, type ReactElement, type ReactNode } from 'react';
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
import { EndpointRow } from './EndpointRow';
import { ItineraryRow } from './ItineraryRow';
import { StopItem } from './StopItem';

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
  const navigation = useNavigation();
  const bottomInset = useBottomInset();
  const { moveStop } = useTripEditor(trip);
  const [isDragging, setIsDragging] = useState(false);
  // An empty trip shows a prompt in place of its stops.
  const rowCount = Math.max(trip.stops.length, 1) + 2;

  // Stable, so that the start of a drag re-renders one row and beats the scroll gesture.
  const renderStop = useCallback(
    ({ item, drag, isActive }: RenderItemParams<CaseSummary>) => (
      <View testID={isActive ? 'dragged-stop' : undefined} style={isActive && styles.draggedRow}>
        <RowGroupCell index={trip.stops.indexOf(item) + 1} rowCount={rowCount}>
          <StopItem trip={trip} stop={item} onDragStart={drag} />
        </RowGroupCell>
      </View>
    ),
    [rowCount, styles, trip],
  );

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
        <RowGroupCell index={1} rowCount={rowCount}>
          <ItineraryRow
            icon="add-circle"
            title="Add your first stop"
            onPress={() => navigation.navigate('AddStop', { tripId: trip.id })}
          />
        </RowGroupCell>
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
  });
