import * as Location from 'expo-location';

import type { LocationProvider } from '@/models/dependencies';
import type { LocationPermission, Position } from '@/models/geo';

function toPermission(response: Location.LocationPermissionResponse): LocationPermission {
  if (!response.granted) {
    return response.status === Location.PermissionStatus.UNDETERMINED ? 'undetermined' : 'denied';
  }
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

export const expoLocation: LocationProvider = {
  getPermission: async () => toPermission(await Location.getForegroundPermissionsAsync()),
  requestPermission: async () => toPermission(await Location.requestForegroundPermissionsAsync()),
  getLastKnownPosition: async () => {
    const location = await Location.getLastKnownPositionAsync();
    return location && toPosition(location);
  },
  // Balanced accuracy relies on Wi-Fi and cell towers, which remote cases lack. High uses GPS.
  getCurrentPosition: async () =>
    toPosition(await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High })),
};
