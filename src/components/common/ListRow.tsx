import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type ColorName } from '@/constants/theme';
import type { IconName } from '@/models/icon';

import { Icon } from './Icon';
import { SplitRow } from './SplitRow';
import { Text } from './Text';
import { Touchable } from './Touchable';

const KIND_COLORS = {
  navigation: { icon: 'link', title: 'text' },
  action: { icon: 'link', title: 'link' },
  destructive: { icon: 'error', title: 'error' },
} as const satisfies Record<string, Record<string, ColorName>>;

export interface ListRowProps {
  title: string;
  onPress: () => void;
  icon?: IconName;
  subtitle?: string;
  /** Secondary text at the trailing edge. */
  value?: string;
  /** A "navigation" row opens another screen and shows a chevron. */
  kind?: keyof typeof KIND_COLORS;
  isDisabled?: boolean;
}

export function ListRow({
  title,
  onPress,
  icon,
  subtitle,
  value,
  kind = 'navigation',
  isDisabled,
}: ListRowProps): ReactElement {
  return (
    <Touchable
      aria-label={[title, subtitle, value].filter(Boolean).join(', ')}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.row}
    >
      {icon && <Icon name={icon} color={KIND_COLORS[kind].icon} />}
      <View style={styles.text}>
        <SplitRow>
          <Text variant="label" color={KIND_COLORS[kind].title}>
            {title}
          </Text>
          {value !== undefined && (
            <Text variant="small" color="textSecondary">
              {value}
            </Text>
          )}
        </SplitRow>
        {subtitle !== undefined && (
          <Text variant="small" color="textSecondary">
            {subtitle}
          </Text>
        )}
      </View>
      {kind === 'navigation' && <Icon name="chevron-forward" size={18} color="textSecondary" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
});
