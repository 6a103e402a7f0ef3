import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { radii, spacing, type Theme } from '@/constants/theme';
import { useStyles } from '@/hooks/common/useTheme';

interface PhotoCounterProps {
  index: number;
  photoCount: number;
  style?: StyleProp<ViewStyle>;
}

export function PhotoCounter({ index, photoCount, style }: PhotoCounterProps): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <View style={[styles.counter, style]}>
      <Icon name="images" size={13} color="onFill" />
      <Text variant="captionLabel" color="onFill">
        {photoCount === 1 ? '1 photo' : `${index + 1} of ${photoCount}`}
      </Text>
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    counter: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 6,
      paddingHorizontal: spacing.md,
      paddingVertical: 6,
      borderRadius: radii.pill,
      backgroundColor: colors.night,
      pointerEvents: 'none',
    },
  });
