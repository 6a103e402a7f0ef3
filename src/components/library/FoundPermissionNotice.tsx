import type { ReactElement } from 'react';

import { useEnableLocationAction } from '@/hooks/location/useEnableLocationAction';
import { useLocationPermission } from '@/hooks/location/useLocationPermission';

import { Notice } from '../common/Notice';

/** Explains why Mark Found is disabled. Renders nothing when it is enabled. */
export function FoundPermissionNotice(): ReactElement | null {
  const permission = useLocationPermission();
  const action = useEnableLocationAction();
  if (permission === undefined || permission === 'precise') return null;

  const message =
    permission === 'approximate'
      ? 'Mark Found needs your precise location. Turn on Precise Location for Lorepike in Settings.'
      : 'Mark Found needs your location, to check that you’re really here.';
  return <Notice icon="location-outline" message={message} action={action} />;
}
