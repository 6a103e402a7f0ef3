import type { StoreApi } from 'zustand';

import type { Coordinates, LocationPermission } from '@/models/geo';

export const NETWORK_MODES = ['online', 'offline', 'hanging'] as const;

type NetworkMode = (typeof NETWORK_MODES)[number];

export const PURCHASE_OUTCOMES = ['paid', 'canceled', 'failed'] as const;

/** What a developer or a test controls about a simulated phone. */
export interface DeviceConditions {
  position: Coordinates;
  /** When false, a position request never settles. */
  hasPositionFix: boolean;
  permission: LocationPermission;
  /** What the user chooses when the app asks while `permission` is undetermined. */
  permissionResponse: LocationPermission;
  network: NetworkMode;
  /** How the store's payment sheet ends. */
  purchaseOutcome: (typeof PURCHASE_OUTCOMES)[number];
  /** The end of the store account's plan, in ISO 8601. Null if it never had one. */
  subscriptionExpiresAt: string | null;
}

export type ConditionsStore = StoreApi<DeviceConditions>;

export const POSITION_PRESETS = {
  'Point Pleasant, WV': { lat: 38.8445, lng: -82.1371 },
  'Salem, MA': { lat: 42.5195, lng: -70.8967 },
  'New Orleans, LA': { lat: 29.9575, lng: -90.063 },
  'Roswell, NM': { lat: 33.3943, lng: -104.523 },
  'San Francisco, CA': { lat: 37.7749, lng: -122.4194 },
  'Adak, AK': { lat: 51.88, lng: -176.6581 },
} satisfies Record<string, Coordinates>;

export const DEFAULT_CONDITIONS: DeviceConditions = {
  position: POSITION_PRESETS['Point Pleasant, WV'],
  hasPositionFix: true,
  permission: 'undetermined',
  permissionResponse: 'precise',
  network: 'online',
  purchaseOutcome: 'paid',
  subscriptionExpiresAt: null,
};
