import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { categoryFills } from '@/constants/theme';
import { TONE_COLORS } from '@/constants/tones';
import { useTheme } from '@/hooks/common/useTheme';
import type { CaseSummary } from '@/models/case';

import { CaseThumbnail } from '../cases/CaseThumbnail';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';

export const STOP_THUMBNAIL_SIZE = 48;
const MARKER_SIZE = 26;

interface StopThumbnailProps {
  stop: CaseSummary;
  /** Undefined for a stop that is no longer listed. */
  stopNumber: number | undefined;
  isVisited: boolean;
}

/** The stop's picture, with the numbered marker that it has on the map. */
export function StopThumbnail({ stop, stopNumber, isVisited }: StopThumbnailProps): ReactElement {
  const { colors } = useTheme();
  const isRemaining = stopNumber !== undefined && !isVisited;
  const { fill, text } = TONE_COLORS[isVisited ? 'success' : 'neutral'];
  const backgroundColor = isRemaining ? categoryFills[stop.category] : colors[fill];

  return (
    <View>
      <View style={!isRemaining && styles.dimmed}>
        <CaseThumbnail caseSummary={stop} size={STOP_THUMBNAIL_SIZE} />
      </View>
      <View style={[styles.marker, { backgroundColor, borderColor: colors.surface }]}>
        {isRemaining ? (
          <Text variant="captionLabel" color="onFill" allowFontScaling={false}>
            {stopNumber}
          </Text>
        ) : (
          <Icon name={isVisited ? 'checkmark' : 'remove'} size={15} color={text} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  dimmed: { opacity: 0.5 },
  marker: {
    position: 'absolute',
    top: -7,
    left: -7,
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: MARKER_SIZE / 2,
    borderWidth: 2,
  },
});
