import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import * as Location from 'expo-location';
import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';

import { createPhoneDependencies } from '@/createPhoneDependencies';
import { getPrecisePosition } from '@/services/location/position';

jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    getItem: jest.fn((key: string) => items.get(key) ?? null),
    setItem: (key: string, value: string) => items.set(key, value),
    deleteItemAsync: async (key: string) => items.delete(key),
  };
});

const API_URL = 'https://api.lorepike.test';

describe('location', () => {
  const { location } = createPhoneDependencies(API_URL);

  it.each([
    [{ granted: false, status: 'undetermined', canAskAgain: true }, 'undetermined'],
    [{ granted: false, status: 'denied', canAskAgain: true }, 'undetermined'],
    [{ granted: false, status: 'denied', canAskAgain: false }, 'denied'],
    [{ granted: true, ios: { accuracy: 'reduced' } }, 'approximate'],
    [{ granted: true, ios: { accuracy: 'full' } }, 'precise'],
    [{ granted: true, android: { accuracy: 'coarse' } }, 'approximate'],
    [{ granted: true, android: { accuracy: 'fine' } }, 'precise'],
  ])('maps the permission response %j to %s', async (response, expectedPermission) => {
    jest
      .mocked(Location.getForegroundPermissionsAsync)
      .mockResolvedValue(response as Location.LocationPermissionResponse);

    expect(await location.getPermission()).toBe(expectedPermission);
  });

  it.each([
    [12, 12],
    [null, Infinity],
  ])('maps a position with accuracy %p to accuracyM %p', async (accuracy, accuracyM) => {
    const coords = { latitude: 38.8, longitude: -82.1, accuracy };
    jest
      .mocked(Location.getCurrentPositionAsync)
      .mockResolvedValue({ coords, timestamp: 1000 } as Location.LocationObject);

    expect(await location.getCurrentPosition()).toMatchObject({ lat: 38.8, lng: -82.1, accuracyM });
  });

  it("takes a timestamp an hour behind the phone's clock as stale only on iOS", async () => {
    jest.mocked(Location.getCurrentPositionAsync).mockResolvedValue({
      coords: { accuracy: 12 },
      timestamp: Date.now() - 3_600_000,
    } as Location.LocationObject);

    const [{ status }] = await Promise.allSettled([getPrecisePosition(location)]);

    expect(status).toBe(Platform.select({ ios: 'rejected', android: 'fulfilled' }));
  });

  it('reads the position without Android’s location settings dialog', async () => {
    jest
      .mocked(Location.getCurrentPositionAsync)
      .mockResolvedValue({ coords: {} } as Location.LocationObject);

    await location.getCurrentPosition();

    expect(Location.getCurrentPositionAsync).toHaveBeenCalledWith(
      expect.objectContaining({ mayShowUserSettingsDialog: false }),
    );
  });
});

describe('network', () => {
  it('disables the reachability probe', () => {
    createPhoneDependencies(API_URL);

    expect(jest.mocked(NetInfo.configure).mock.lastCall?.[0].reachabilityShouldRun?.()).toBe(false);
  });

  it.each([
    [true, true],
    [false, false],
    [null, true],
  ])('reports isConnected %p as %p', (isConnected, expected) => {
    const listener = jest.fn();
    createPhoneDependencies(API_URL).network.subscribeToConnectivity(listener);

    jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0]({ isConnected } as NetInfoState);

    expect(listener).toHaveBeenLastCalledWith(expected);
  });
});

describe('tokenStore', () => {
  const { tokenStore } = createPhoneDependencies(API_URL);

  it('returns the stored token', () => {
    tokenStore.setToken('token-1');

    expect(tokenStore.getToken()).toBe('token-1');
  });

  it('returns null when SecureStore cannot decrypt the token', () => {
    jest.mocked(SecureStore.getItem).mockImplementationOnce(() => {
      throw new Error('Could not decrypt the value for key sessionToken');
    });

    expect(tokenStore.getToken()).toBeNull();
  });

  it('returns null after deletion', async () => {
    tokenStore.setToken('token-1');

    await tokenStore.deleteToken();

    expect(tokenStore.getToken()).toBeNull();
  });
});
