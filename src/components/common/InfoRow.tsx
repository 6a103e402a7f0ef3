import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { spacing, type ColorName } from '@/constants/theme';
import type { IconName } from '@/models/icon';

import { Icon } from './Icon';
import { Text } from './Text';

export interface InfoRowProps {
  icon: IconName;
  iconColor: ColorName;
  title: string;
  description?: string;
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** An icon beside a titled paragraph. */
export function InfoRow({
  icon,
  iconColor,
  title,
  description,
  children,
  style,
}: InfoRowProps): ReactElement {
  return (
    <View style={[styles.row, style]}>
      <Icon name={icon} color={iconColor} />
      <View style={styles.content}>
        <Text variant="label">{title}</Text>
        {Boolean(description) && (
          <Text variant="small" color="textSecondary">
            {description}
          </Text>
        )}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  content: { flex: 1, gap: spacing.xs },
});
