import { NavigationContainer, type LinkingOptions } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { Portal } from 'react-native-paper';
import { useStore } from 'zustand';

import { AchievementCelebration } from '@/components/achievements/AchievementCelebration';
import { BackgroundSync } from '@/components/app/BackgroundSync';
import { OfflineFrame } from '@/components/app/OfflineFrame';
import { ToastHost } from '@/components/app/ToastHost';
import { AccessibilityLayer } from '@/components/common/AccessibilityLayer';
import { useStores } from '@/hooks/common/useRuntime';
import { useTheme } from '@/hooks/common/useTheme';
import type { RootStackParamList } from '@/models/navigation';
import { APP_LINK_PREFIX } from '@/utils/links';
import { createNavigationTheme } from '@/utils/themeAdapters';

import { RootNavigator } from './RootNavigator';

const LINKING: LinkingOptions<RootStackParamList> = {
  prefixes: [APP_LINK_PREFIX],
  config: { initialRouteName: 'Tabs', screens: { CaseDetail: 'cases/:caseId' } },
};

/** The screens, with the layers that lie above all of them. */
export function AppShell(): ReactElement {
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const isOnboarded = useStore(useStores().preferences, (state) => state.onboardingStep === 'done');
  return (
    <NavigationContainer theme={navigationTheme} linking={{ ...LINKING, enabled: isOnboarded }}>
      <OfflineFrame>
        <Portal.Host>
          <AccessibilityLayer>
            <RootNavigator />
          </AccessibilityLayer>
          <AchievementCelebration />
        </Portal.Host>
        <ToastHost />
      </OfflineFrame>
      <BackgroundSync />
    </NavigationContainer>
  );
}
