import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, spacing } from '@/constants/theme';
import type { IconName } from '@/models/icon';

import { Icon } from '../common/Icon';
import { Spinner } from '../common/Spinner';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { STOP_THUMBNAIL_SIZE } from './StopThumbnail';

interface ItineraryRowProps {
  icon: IconName;
  title: string;
  /** Without it, the row is a prompt to add something. */
  subtitle?: string;
  isLoading?: boolean;
  onPress: () => void;
}

/** A row of the itinerary that is not a stop. Its icon lines up with the stop markers. */
export function ItineraryRow({
  icon,
  title,
  subtitle,
  isLoading,
  onPress,
}: ItineraryRowProps): ReactElement {
  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      <View style={styles.icon}>{isLoading ? <Spinner /> : <Icon name={icon} color="link" />}</View>
      <View style={styles.details}>
        <Text
          variant={subtitle ? 'label' : 'smallLabel'}
          color={subtitle ? 'text' : 'link'}
          numberOfLines={2}
        >
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="small" color="textSecondary">
            {subtitle}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm + 2,
  },
  icon: { width: STOP_THUMBNAIL_SIZE, alignItems: 'center' },
  details: { flex: 1, gap: 2 },
});
