import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '@/constants/theme';

import { SharedFilterBar } from '../cases/FilterBar';
import { Glass } from '../common/Glass';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

interface MapControlsProps {
  onSearchPress: () => void;
}

/** The filter chips above the search bar. */
export function MapControls({ onSearchPress }: MapControlsProps): ReactElement {
  return (
    <View style={styles.controls}>
      <SharedFilterBar />
      <Glass style={styles.searchGlass}>
        <Touchable onPress={onSearchPress} style={styles.searchTarget}>
          <Icon name="search" size={20} color="textSecondary" />
          <Text color="textSecondary" numberOfLines={1} maxFontSizeMultiplier={1.2}>
            Search places and cases
          </Text>
        </Touchable>
      </Glass>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.sm + 2 },
  searchGlass: { marginHorizontal: spacing.lg, borderRadius: radii.panel },
  searchTarget: {
    height: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm + 2,
    paddingHorizontal: spacing.lg,
  },
});
