import * as SecureStore from 'expo-secure-store';

import type { TokenStore } from '@/models/dependencies';

const TOKEN_KEY = 'sessionToken';

export const secureTokenStore: TokenStore = {
  getToken: () => SecureStore.getItem(TOKEN_KEY),
  setToken: (token) =>
    SecureStore.setItem(TOKEN_KEY, token, {
      // Readable by a sync that outlasts the screen lock, and never restored to another phone.
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    }),
  deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY),
};
