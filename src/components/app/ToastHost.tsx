import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import Animated, { FadeInUp, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { darkTheme, radii, spacing } from '@/constants/theme';
import { useStores } from '@/hooks/common/useRuntime';

import { IconButton } from '../common/IconButton';
import { LinkButton } from '../common/LinkButton';
import { SCREEN_HEADER_HEIGHT } from '../common/ScreenHeader';
import { Text } from '../common/Text';
import { ThemeProvider } from './ThemeProvider';

const TOAST_DURATION_MS = 5_000;
const ACTION_TOAST_DURATION_MS = 10_000;

/** Shows the current toast below the header, clear of the keyboard and the bottom controls. */
export function ToastHost(): ReactElement | null {
  const { toast, hideToast } = useStore(useStores().toast);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const durationMs = toast.action ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS;
    const timer = setTimeout(hideToast, durationMs);
    return () => clearTimeout(timer);
  }, [hideToast, toast]);

  if (!toast) return null;
  const { message, action } = toast;

  function runAction(): void {
    hideToast();
    action?.onPress();
  }

  return (
    <ThemeProvider theme={darkTheme}>
      <Animated.View
        testID="toast"
        entering={FadeInUp}
        exiting={FadeOut}
        style={[styles.toast, { top: insets.top + SCREEN_HEADER_HEIGHT }]}
      >
        <Text role="alert" variant="small" style={styles.message}>
          {message}
        </Text>
        {action && <LinkButton label={action.label} onPress={runAction} />}
        <IconButton icon="close" label="Dismiss" onPress={hideToast} />
      </Animated.View>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.xs,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: darkTheme.colors.border,
    backgroundColor: darkTheme.colors.track,
    boxShadow: `0 6px 20px ${darkTheme.colors.shadow}`,
  },
  message: { flex: 1, padding: spacing.lg },
});
