import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { categoryFills } from '@/constants/theme';
import { TONE_COLORS } from '@/constants/tones';
import { useTheme } from '@/hooks/common/useTheme';
import type { Category } from '@/models/case';

import { Icon } from '../common/Icon';
import { Text } from '../common/Text';

export const STOP_MARKER_SIZE = 28;

interface StopMarkerProps {
  category: Category;
  /** Undefined for a stop that is no longer listed. */
  stopNumber: number | undefined;
  isVisited: boolean;
}

export function StopMarker({ category, stopNumber, isVisited }: StopMarkerProps): ReactElement {
  const { colors } = useTheme();
  if (stopNumber === undefined || isVisited) {
    const { fill, text } = TONE_COLORS[isVisited ? 'success' : 'neutral'];
    return (
      <View style={[styles.disc, { backgroundColor: colors[fill] }]}>
        <Icon name={isVisited ? 'checkmark' : 'remove'} size={18} color={text} />
      </View>
    );
  }
  return (
    <View style={[styles.disc, { backgroundColor: categoryFills[category] }]}>
      <Text variant="smallLabel" color="onFill" allowFontScaling={false}>
        {stopNumber}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: STOP_MARKER_SIZE,
    height: STOP_MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: STOP_MARKER_SIZE / 2,
  },
});
