import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '@/constants/theme';
import { TONE_COLORS, type Tone } from '@/constants/tones';
import { useTheme } from '@/hooks/common/useTheme';
import type { Action } from '@/models/action';
import type { IconName } from '@/models/icon';

import { Icon } from './Icon';
import { LinkButton } from './LinkButton';
import { Text } from './Text';

interface NoticeProps {
  icon: IconName;
  message: string;
  title?: string;
  tone?: Tone;
  action?: Action;
}

/** An inline explanation, with the action that resolves it. */
export function Notice({ icon, message, title, tone = 'info', action }: NoticeProps): ReactElement {
  const { colors } = useTheme();
  const { fill, text } = TONE_COLORS[tone];
  return (
    <View style={[styles.notice, { backgroundColor: colors[fill] }]}>
      <Icon name={icon} size={20} color={text} />
      <View style={styles.content}>
        {title !== undefined && <Text variant="smallLabel">{title}</Text>}
        <Text variant="small">{message}</Text>
        {action && <LinkButton {...action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.button,
  },
  content: { flex: 1, alignItems: 'flex-start', gap: spacing.xs },
});
