import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { QUEUE_DETAILS } from '@/constants/communityLabels';
import { radii, spacing } from '@/constants/theme';
import { type Tone, TONE_COLORS } from '@/constants/tones';
import { useTheme } from '@/hooks/common/useTheme';
import type { QueueId } from '@/models/moderation';

import { useTileStyle } from '../common/useTileStyle';

/** Two fit across the smallest phone. */
const MIN_TILE_WIDTH = 130;

interface QueueTileProps {
  queueId: QueueId;
  tone: Tone;
  /** Undefined until the counts have loaded. */
  itemCount: number | undefined;
  onPress: (queueId: QueueId) => void;
}

export function QueueTile({ queueId, tone, itemCount, onPress }: QueueTileProps): ReactElement {
  const { colors } = useTheme();
  const tileStyle = useTileStyle(MIN_TILE_WIDTH);
  const { title, subtitle, icon } = QUEUE_DETAILS[queueId];
  const { fill, text } = TONE_COLORS[tone];
  const countLabel = itemCount?.toLocaleString('en-US');

  return (
    <Touchable
      aria-label={countLabel ? `${title}, ${countLabel}` : title}
      onPress={() => onPress(queueId)}
      style={[styles.tile, tileStyle, { backgroundColor: colors.surface }]}
    >
      <View style={[styles.glyph, { backgroundColor: colors[fill] }]}>
        <Icon name={icon} color={text} />
      </View>
      <Text
        variant="display"
        color={itemCount ? 'text' : 'textSecondary'}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {countLabel ?? '–'}
      </Text>
      <Text variant="smallLabel">{title}</Text>
      <Text variant="caption" color="textSecondary">
        {subtitle}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { padding: spacing.lg - 2, borderRadius: radii.card },
  glyph: {
    alignSelf: 'flex-start',
    marginBottom: spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.thumbnail,
  },
});
