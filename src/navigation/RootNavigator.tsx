import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useStores } from '@/hooks/common/useRuntime';
import type { RootStackParamList } from '@/models/navigation';
import { AchievementsScreen } from '@/screens/account/AchievementsScreen';
import { SignInScreen } from '@/screens/account/SignInScreen';
import { CaseDetailScreen } from '@/screens/discover/CaseDetailScreen';
import { DisclaimerScreen } from '@/screens/onboarding/DisclaimerScreen';
import { LocationSetupScreen } from '@/screens/onboarding/LocationSetupScreen';
import { DocumentScreen } from '@/screens/settings/DocumentScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';

import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator(): ReactElement {
  const onboardingStep = useStore(useStores().preferences, (state) => state.onboardingStep);
  return (
    // "lastUnhandled" holds a deep link until onboarding is done and its screen exists.
    <Stack.Navigator
      UNSTABLE_routeNamesChangeBehavior="lastUnhandled"
      screenOptions={{ headerShown: false }}
    >
      {onboardingStep === 'disclaimer' && (
        <Stack.Screen name="Disclaimer" component={DisclaimerScreen} />
      )}
      {onboardingStep === 'location' && (
        <Stack.Screen name="LocationSetup" component={LocationSetupScreen} />
      )}
      {onboardingStep === 'done' && (
        <>
          <Stack.Screen name="Tabs" component={TabNavigator} options={{ animation: 'fade' }} />
          <Stack.Screen name="CaseDetail" component={CaseDetailScreen} />
          <Stack.Screen name="Achievements" component={AchievementsScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          {/* Not `presentation: 'modal'`: on iOS that would cover toasts and dialogs. */}
          <Stack.Group screenOptions={{ animation: 'slide_from_bottom' }}>
            <Stack.Screen name="SignIn" component={SignInScreen} />
          </Stack.Group>
        </>
      )}
      <Stack.Screen name="Document" component={DocumentScreen} />
    </Stack.Navigator>
  );
}
