import { useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsOnline } from '@/hooks/common/useIsOnline';
import { useAnnouncement } from '@/hooks/common/useScreenReader';

import { Badge } from '../common/Badge';

const BANNER_HEIGHT = 24;
const BANNER_LABEL = 'Offline · showing what’s on this phone';

/** Shows the offline banner, and adds its height to the top inset so that it covers nothing. */
export function OfflineFrame({ children }: PropsWithChildren): ReactElement {
  const isOnline = useIsOnline();
  const insets = useSafeAreaInsets();
  const contentInsets = useMemo(
    () => (isOnline ? insets : { ...insets, top: insets.top + BANNER_HEIGHT }),
    [insets, isOnline],
  );
  useAnnouncement(isOnline ? undefined : BANNER_LABEL);
  return (
    <>
      <SafeAreaInsetsContext value={contentInsets}>{children}</SafeAreaInsetsContext>
      {!isOnline && (
        <View role="status" style={[styles.banner, { top: insets.top }]}>
          <Badge tone="warning" icon="cloud-offline" label={BANNER_LABEL} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  banner: { position: 'absolute', alignSelf: 'center', pointerEvents: 'none' },
});
