import * as Location from 'expo-location';
import { Platform } from 'react-native';

import type { LocationProvider } from '@/models/dependencies';
import type { LocationPermission, Position } from '@/models/geo';

const POSITION_OPTIONS: Location.LocationOptions = {
  // Balanced accuracy relies on Wi-Fi and cell towers, which remote cases lack. High uses GPS.
  accuracy: Location.Accuracy.High,
  // Closing Android's dialog foregrounds the app, which reads the position and would reopen it.
  mayShowUserSettingsDialog: false,
};

function toPermission(response: Location.LocationPermissionResponse): LocationPermission {
  // Android shows its prompt again after a first refusal.
  if (!response.granted) return response.canAskAgain ? 'undetermined' : 'denied';
  const isApproximate =
    response.ios?.accuracy === 'reduced' || response.android?.accuracy === 'coarse';
  return isApproximate ? 'approximate' : 'precise';
}

function toPosition({ coords, timestamp }: Location.LocationObject): Position {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyM: coords.accuracy ?? Infinity,
    timestampMs: timestamp,
  };
}

async function getCurrentPosition(): Promise<Position> {
  const position = toPosition(await Location.getCurrentPositionAsync(POSITION_OPTIONS));
  // Android limits the age to 2 s, but may date the fix by the satellites' clock, not the phone's.
  return Platform.OS === 'android' ? { ...position, timestampMs: Date.now() } : position;
}

export const expoLocation: LocationProvider = {
  getPermission: async () => toPermission(await Location.getForegroundPermissionsAsync()),
  requestPermission: async () => toPermission(await Location.requestForegroundPermissionsAsync()),
  getLastKnownPosition: async () => {
    const location = await Location.getLastKnownPositionAsync();
    return location && toPosition(location);
  },
  getCurrentPosition,
};
