import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useCurrentUser } from '@/hooks/account/useSession';
import { formatDate } from '@/utils/format';

import { ArtBanner } from '../common/ArtBanner';

/** The user's plan, or the way to the paywall. */
export function PremiumBanner(): ReactElement {
  const navigation = useNavigation();
  const user = useCurrentUser();
  const expiryDate = user?.premiumExpiresAt ? formatDate(user.premiumExpiresAt) : undefined;

  if (user?.isPremium) {
    return (
      <ArtBanner
        scene="mansion"
        title="Premium member"
        message={expiryDate ? `Active through ${expiryDate}.` : 'Your plan is active.'}
      />
    );
  }
  return (
    <ArtBanner
      scene="mansion"
      title="Go Premium"
      message={
        expiryDate
          ? `Your plan ended on ${expiryDate}. Your trips are still here.`
          : 'Longer trips, Auto-route and Surprise Me.'
      }
      onPress={() => navigation.navigate('Paywall', {})}
    />
  );
}
