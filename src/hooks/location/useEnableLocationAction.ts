import { Linking } from 'react-native';

import type { Action } from '@/models/action';

import { useLocationPermission, useRequestLocationPermission } from './useLocationPermission';

/** The system prompt while it can still be shown, and the Settings app after that. */
export function useEnableLocationAction(): Action {
  const permission = useLocationPermission();
  const requestPermission = useRequestLocationPermission();
  return permission === 'undetermined'
    ? { label: 'Allow location', onPress: () => requestPermission.mutate() }
    : { label: 'Open Settings', onPress: () => void Linking.openSettings() };
}
