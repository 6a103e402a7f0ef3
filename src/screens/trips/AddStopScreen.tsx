import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { Button } from '@/components/common/Button';
import { Screen } from '@/components/common/Screen';
import { Text } from '@/components/common/Text';
import { StopPicker } from '@/components/trips/StopPicker';
import { spacing } from '@/constants/theme';
import { useBottomInset } from '@/hooks/common/useBottomInset';
import { useScreenTrip } from '@/hooks/trips/useScreenTrip';
import type { ScreenProps } from '@/models/navigation';
import { formatTripTotals } from '@/utils/tripFormat';

export function AddStopScreen({ route, navigation }: ScreenProps<'AddStop'>): ReactElement | null {
  const trip = useScreenTrip(route.params.tripId);
  const bottomInset = useBottomInset();
  if (!trip) return null;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={styles.fill}
    >
      <Screen isModal title="Add stops">
        <StopPicker trip={trip} />
        <View style={[styles.footer, { marginBottom: bottomInset }]}>
          <View style={styles.fill}>
            <Text variant="label" numberOfLines={1} maxFontSizeMultiplier={1.3}>
              {trip.name}
            </Text>
            <Text
              aria-live="polite"
              variant="small"
              color="textSecondary"
              maxFontSizeMultiplier={1.3}
            >
              {formatTripTotals(trip)}
            </Text>
          </View>
          <Button label="Done" onPress={navigation.goBack} style={styles.doneButton} />
        </View>
      </Screen>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  doneButton: { minWidth: 96 },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
