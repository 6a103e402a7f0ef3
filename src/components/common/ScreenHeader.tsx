import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MIN_TOUCH_SIZE, spacing } from '@/constants/theme';

import { RoundButton } from './RoundButton';
import { Text } from './Text';

/** Without the top safe-area inset. */
export const SCREEN_HEADER_HEIGHT = MIN_TOUCH_SIZE + 2 * spacing.sm;

export interface ScreenHeaderProps {
  title?: string;
  /** Shows Close in place of Back, for a screen that slides up. */
  isModal?: boolean;
  /** `RoundButton`s at the trailing edge. */
  actions?: ReactNode;
  /** Defaults to going back one screen. */
  onBack?: () => void;
}

export function ScreenHeader({ title, isModal, actions, onBack }: ScreenHeaderProps): ReactElement {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.header, { marginTop: insets.top }]}>
      <RoundButton
        icon={isModal ? 'close' : 'chevron-back'}
        label={isModal ? 'Close' : 'Back'}
        onPress={onBack ?? navigation.goBack}
      />
      {title !== undefined && (
        <Text
          role="heading"
          variant="section"
          align="center"
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
          style={styles.title}
        >
          {title}
        </Text>
      )}
      <View style={styles.actions}>{actions}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    height: SCREEN_HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    pointerEvents: 'box-none',
  },
  title: { flex: 1 },
  actions: { minWidth: MIN_TOUCH_SIZE, flexDirection: 'row', gap: spacing.sm },
});
