import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '@/constants/theme';
import { TONE_COLORS } from '@/constants/tones';
import { useIsCompactScreen } from '@/hooks/common/useIsCompactScreen';
import { useTheme } from '@/hooks/common/useTheme';
import type { IconName } from '@/models/icon';

import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useTileStyle } from './useTileStyle';

/** Fits the longest label. */
const MIN_TILE_WIDTH = 66;

const VARIANT_COLORS = {
  primary: { fill: 'primary', text: 'onFill' },
  secondary: TONE_COLORS.info,
  success: TONE_COLORS.success,
} as const;

interface ActionTileProps {
  icon: IconName;
  label: string;
  /** Omit it for a tile that only shows a state. */
  onPress?: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  isDisabled?: boolean;
  isLoading?: boolean;
  /** Shows the Premium lock. The tile stays pressable, so that it can open the paywall. */
  isLocked?: boolean;
}

export function ActionTile({
  icon,
  label,
  onPress,
  variant = 'secondary',
  isDisabled = false,
  isLoading = false,
  isLocked = false,
}: ActionTileProps): ReactElement {
  const { colors } = useTheme();
  const tileStyle = useTileStyle(MIN_TILE_WIDTH);
  const isCompact = useIsCompactScreen();
  const { fill, text } = VARIANT_COLORS[variant];
  const style = [styles.tile, tileStyle, { backgroundColor: colors[fill] }];
  const content = (
    <>
      <View style={styles.icon}>
        {isLoading ? <Spinner color={text} /> : <Icon name={icon} color={text} />}
      </View>
      <Text
        variant="captionLabel"
        color={text}
        align="center"
        maxFontSizeMultiplier={1.5}
        style={isCompact && styles.compactLabel}
      >
        {label}
      </Text>
      {isLocked && (
        <View style={styles.lock}>
          <Icon name="lock-closed" size={11} color={text} />
        </View>
      )}
    </>
  );

  if (!onPress) return <View style={style}>{content}</View>;
  return (
    <Touchable
      aria-label={isLocked ? `${label}, needs Premium` : label}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={style}
    >
      {content}
    </Touchable>
  );
}

export function ActionTileRow({ children }: PropsWithChildren): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  tile: {
    alignItems: 'center',
    gap: 2,
    paddingVertical: spacing.sm + 2,
    borderRadius: radii.button,
  },
  icon: { height: 24, justifyContent: 'center' },
  compactLabel: { fontSize: 11, letterSpacing: -0.3 },
  lock: { position: 'absolute', top: 6, right: 7 },
});
