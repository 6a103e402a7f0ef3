import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AccountSection } from '@/components/account/AccountSection';
import { ProfileHeader } from '@/components/account/ProfileHeader';
import { SessionExpiredNotice } from '@/components/account/SessionExpiredNotice';
import { SignInCard } from '@/components/account/SignInCard';
import { AchievementsSummary } from '@/components/achievements/AchievementsSummary';
import { ScrollBody } from '@/components/common/ScrollBody';
import { ModerationLink } from '@/components/moderation/ModerationLink';
import { SubmissionsSummary } from '@/components/submissions/SubmissionsSummary';
import { PremiumBanner } from '@/components/premium/PremiumBanner';
import { useCurrentUser, useHasActiveSession } from '@/hooks/account/useSession';

export function ProfileScreen(): ReactElement {
  const insets = useSafeAreaInsets();
  const user = useCurrentUser();
  const hasActiveSession = useHasActiveSession();
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <ScrollBody key={user?.id}>
        <ProfileHeader user={user} />
        {user ? (
          <>
            {!hasActiveSession && <SessionExpiredNotice />}
            {user.role === 'moderator' && <ModerationLink />}
            <PremiumBanner />
            <AchievementsSummary />
            <SubmissionsSummary />
            <AccountSection user={user} />
          </>
        ) : (
          <>
            <SignInCard />
            <PremiumBanner />
          </>
        )}
      </ScrollBody>
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
