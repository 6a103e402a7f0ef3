import type { ReactElement } from 'react';

import { Button } from '@/components/common/Button';
import { InfoRow } from '@/components/common/InfoRow';
import { LegalLinks } from '@/components/onboarding/LegalLinks';
import { OnboardingLayout } from '@/components/onboarding/OnboardingLayout';
import { SAFETY_NOTICES } from '@/constants/documents/safety';
import { useStores } from '@/hooks/common/useRuntime';

export function DisclaimerScreen(): ReactElement {
  const { preferences } = useStores();
  return (
    <OnboardingLayout scene="desert_beam" title="Before you hit the road">
      {SAFETY_NOTICES.map((notice) => (
        <InfoRow key={notice.title} {...notice} />
      ))}
      <Button label="Accept" onPress={() => preferences.setState({ onboardingStep: 'location' })} />
      <LegalLinks />
    </OnboardingLayout>
  );
}
