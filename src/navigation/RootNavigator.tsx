import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useSessionKey } from '@/hooks/account/useSession';
import { useDeferredCaseLink } from '@/hooks/cases/useDeferredCaseLink';
import { useStores } from '@/hooks/common/useRuntime';
import type { RootStackParamList } from '@/models/navigation';
import { AchievementsScreen } from '@/screens/account/AchievementsScreen';
import { SignInScreen } from '@/screens/account/SignInScreen';
import { BlockedUsersScreen } from '@/screens/comments/BlockedUsersScreen';
import { CommentsScreen } from '@/screens/comments/CommentsScreen';
import { CaseDetailScreen } from '@/screens/discover/CaseDetailScreen';
import { DownloadsScreen } from '@/screens/downloads/DownloadsScreen';
import { CaseReviewScreen } from '@/screens/moderation/CaseReviewScreen';
import { CompleteDraftScreen } from '@/screens/moderation/CompleteDraftScreen';
import { EditCaseScreen } from '@/screens/moderation/EditCaseScreen';
import { ModerationQueueScreen } from '@/screens/moderation/ModerationQueueScreen';
import { ModerationScreen } from '@/screens/moderation/ModerationScreen';
import { ReportCaseScreen } from '@/screens/moderation/ReportCaseScreen';
import { DisclaimerScreen } from '@/screens/onboarding/DisclaimerScreen';
import { LocationSetupScreen } from '@/screens/onboarding/LocationSetupScreen';
import { PaywallScreen } from '@/screens/premium/PaywallScreen';
import { DocumentScreen } from '@/screens/settings/DocumentScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import { EditSubmissionScreen } from '@/screens/submissions/EditSubmissionScreen';
import { SubmissionsScreen } from '@/screens/submissions/SubmissionsScreen';
import { SubmitCaseScreen } from '@/screens/submissions/SubmitCaseScreen';
import { AddStopScreen } from '@/screens/trips/AddStopScreen';
import { SurpriseScreen } from '@/screens/trips/SurpriseScreen';
import { TripDetailScreen } from '@/screens/trips/TripDetailScreen';

import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

/** From iOS 26 a sideways drag anywhere goes back by default, also on a map, slider or form. */
const EDGE_SWIPE_ONLY = { fullScreenGestureEnabled: false };

/** Not `presentation: 'modal'`: on iOS that would cover toasts and dialogs. */
const MODAL_OPTIONS = { animation: 'slide_from_bottom', ...EDGE_SWIPE_ONLY } as const;

export function RootNavigator(): ReactElement {
  const onboardingStep = useStore(useStores().preferences, (state) => state.onboardingStep);
  const sessionKey = useSessionKey();
  useDeferredCaseLink(onboardingStep === 'done');
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {onboardingStep === 'disclaimer' && (
        <Stack.Screen name="Disclaimer" component={DisclaimerScreen} />
      )}
      {onboardingStep === 'location' && (
        <Stack.Screen name="LocationSetup" component={LocationSetupScreen} />
      )}
      {onboardingStep === 'done' && (
        <>
          <Stack.Screen name="Tabs" component={TabNavigator} options={{ animation: 'fade' }} />
          <Stack.Group navigationKey={sessionKey}>
            <Stack.Screen name="CaseDetail" component={CaseDetailScreen} />
            <Stack.Screen name="Comments" component={CommentsScreen} />
            <Stack.Screen name="BlockedUsers" component={BlockedUsersScreen} />
            <Stack.Screen name="Submissions" component={SubmissionsScreen} />
            <Stack.Screen name="Moderation" component={ModerationScreen} />
            <Stack.Screen name="ModerationQueue" component={ModerationQueueScreen} />
            <Stack.Screen name="CaseReview" component={CaseReviewScreen} />
            <Stack.Screen
              name="TripDetail"
              component={TripDetailScreen}
              options={EDGE_SWIPE_ONLY}
            />
            <Stack.Screen name="Achievements" component={AchievementsScreen} />
            <Stack.Screen name="Settings" component={SettingsScreen} />
            <Stack.Screen name="Downloads" component={DownloadsScreen} />
            <Stack.Group screenOptions={MODAL_OPTIONS}>
              <Stack.Screen name="SubmitCase" component={SubmitCaseScreen} />
              <Stack.Screen name="EditSubmission" component={EditSubmissionScreen} />
              <Stack.Screen name="EditCase" component={EditCaseScreen} />
              <Stack.Screen name="CompleteDraft" component={CompleteDraftScreen} />
              <Stack.Screen name="ReportCase" component={ReportCaseScreen} />
              <Stack.Screen name="AddStop" component={AddStopScreen} />
              <Stack.Screen name="Surprise" component={SurpriseScreen} />
              <Stack.Screen name="Paywall" component={PaywallScreen} />
            </Stack.Group>
          </Stack.Group>
          <Stack.Screen name="SignIn" component={SignInScreen} options={MODAL_OPTIONS} />
        </>
      )}
      <Stack.Screen name="Document" component={DocumentScreen} />
    </Stack.Navigator>
  );
}
