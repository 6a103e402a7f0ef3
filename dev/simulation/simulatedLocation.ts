import type { LocationProvider } from '@/models/dependencies';
import type { Position } from '@/models/geo';

import type { ConditionsStore } from './deviceConditions';

const ACCURACY_M = { precise: 10, approximate: 3000 };

export function createSimulatedLocation(conditions: ConditionsStore): LocationProvider {
  function readPosition(): Position | null {
    const { position, hasPositionFix, permission } = conditions.getState();
    if (permission === 'undetermined' || permission === 'denied') {
      throw new Error(`Cannot read the position while permission is "${permission}"`);
    }
    if (!hasPositionFix) return null;
    const { lat, lng } = position;
    return { lat, lng, accuracyM: ACCURACY_M[permission], timestampMs: Date.now() };
  }

  return {
    getPermission: async () => conditions.getState().permission,
    requestPermission: async () => {
      const { permission, permissionResponse } = conditions.getState();
      if (permission !== 'undetermined') return permission;
      conditions.setState({ permission: permissionResponse });
      return permissionResponse;
    },
    getLastKnownPosition: async () => readPosition(),
    getCurrentPosition: async () => readPosition() ?? new Promise<never>(() => {}),
  };
}
