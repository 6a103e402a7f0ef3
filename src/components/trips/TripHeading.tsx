import { useBottomSheet } from '@gorhom/bottom-sheet';
import { useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/constants/theme';
import { useIsRouteStale, useTrip } from '@/hooks/trips/useTrips';
import { joinDetails } from '@/utils/format';
import { formatStopCount, formatTripTotals } from '@/utils/tripFormat';

import { SheetHandle } from '../common/SheetFrame';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

/** The index of the snap point that shows both the map and the stops. */
export const SPLIT_SNAP_INDEX = 1;

/** The handle of Trip Detail's sheet. A tap resizes the sheet, for users who cannot drag it. */
export function TripHeading({ tripId }: { tripId: string }): ReactElement | null {
  const { animatedIndex, expand, snapToIndex } = useBottomSheet();
  const trip = useTrip(tripId);
  const isRouteStale = useIsRouteStale(tripId);
  const pressInIndexRef = useRef(SPLIT_SNAP_INDEX);
  if (!trip) return null;

  function toggleSheet(): void {
    const wasDragged = animatedIndex.get() !== pressInIndexRef.current;
    if (wasDragged) return;
    if (Math.round(animatedIndex.get()) === SPLIT_SNAP_INDEX) expand();
    else snapToIndex(SPLIT_SNAP_INDEX);
  }

  return (
    <Touchable
      accessibilityHint="Resizes the list of stops"
      onPressIn={() => {
        pressInIndexRef.current = animatedIndex.get();
      }}
      onPress={toggleSheet}
      style={styles.heading}
    >
      <SheetHandle />
      <Text
        role="heading"
        variant="heading"
        align="center"
        numberOfLines={2}
        maxFontSizeMultiplier={1.3}
      >
        {trip.name}
      </Text>
      <Text variant="small" color="textSecondary" align="center" maxFontSizeMultiplier={1.3}>
        {isRouteStale
          ? joinDetails(formatStopCount(trip), 'updating the route…')
          : formatTripTotals(trip)}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 2, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
