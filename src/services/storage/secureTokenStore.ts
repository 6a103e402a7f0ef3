import * as SecureStore from 'expo-secure-store';

import type { TokenStore } from '@/models/dependencies';

const TOKEN_KEY = 'sessionToken';

function getToken(): string | null {
  try {
    return SecureStore.getItem(TOKEN_KEY);
  } catch {
    // This runs at launch. After a Keystore or keychain error the user signs in again.
    return null;
  }
}

export const secureTokenStore: TokenStore = {
  getToken,
  setToken: (token) =>
    SecureStore.setItem(TOKEN_KEY, token, {
      // Readable by a sync that outlasts the screen lock, and never restored to another phone.
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    }),
  deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY),
};
