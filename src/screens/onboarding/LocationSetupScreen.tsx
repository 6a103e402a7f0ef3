import { useState, type ReactElement } from 'react';

import { Button } from '@/components/common/Button';
import { Text } from '@/components/common/Text';
import { OnboardingLayout } from '@/components/onboarding/OnboardingLayout';
import { SearchOverlay } from '@/components/search/SearchOverlay';
import { useStores } from '@/hooks/common/useRuntime';
import {
  isPermissionGranted,
  useRequestLocationPermission,
} from '@/hooks/location/useLocationPermission';
import type { Place } from '@/models/case';

export function LocationSetupScreen(): ReactElement {
  const { preferences } = useStores();
  const requestPermission = useRequestLocationPermission();
  const [isDeclined, setIsDeclined] = useState(false);
  const [isSearchOpen, setIsSearchOpen] = useState(false);

  function finishOnboarding(startPlace: Place | null): void {
    preferences.setState({ onboardingStep: 'done', startPlace });
  }

  function requestLocation(): void {
    requestPermission.mutate(undefined, {
      onSettled: (permission) =>
        isPermissionGranted(permission) ? finishOnboarding(null) : setIsDeclined(true),
    });
  }

  if (!isDeclined) {
    return (
      <OnboardingLayout scene="lonely_road" title="See what lurks nearby">
        <Text color="textSecondary" align="center">
          Your location shows the cases around you and lets you mark them Found. It’s read only
          while the app is open.
        </Text>
        <Button
          icon="navigate"
          label="Use my location"
          isLoading={requestPermission.isPending}
          onPress={requestLocation}
        />
        <Button variant="secondary" label="Not now" onPress={() => setIsDeclined(true)} />
      </OnboardingLayout>
    );
  }

  return (
    <>
      <OnboardingLayout scene="lighthouse" title="Pick a place to start">
        <Text color="textSecondary" align="center">
          Without your location, Map and Nearby start from a town that you choose. You can change it
          at any time.
        </Text>
        <Button icon="search" label="Search for a place" onPress={() => setIsSearchOpen(true)} />
        <Button
          variant="secondary"
          label="Browse the whole map"
          onPress={() => finishOnboarding(null)}
        />
      </OnboardingLayout>
      {isSearchOpen && (
        <SearchOverlay onSelectPlace={finishOnboarding} onClose={() => setIsSearchOpen(false)} />
      )}
    </>
  );
}
