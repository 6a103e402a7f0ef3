import type { KeyValueStorage, TokenStore } from '@/models/dependencies';

/** Keeps the token and the preview's own settings out of `getAllKeys`. */
const KEY_PREFIX = 'app/';
const TOKEN_KEY = 'sessionToken';

export const browserStorage: KeyValueStorage = {
  getString: (key) => localStorage.getItem(KEY_PREFIX + key) ?? undefined,
  set: (key, value) => localStorage.setItem(KEY_PREFIX + key, value),
  remove: (key) => localStorage.removeItem(KEY_PREFIX + key),
  getAllKeys: () =>
    Object.keys(localStorage)
      .filter((key) => key.startsWith(KEY_PREFIX))
      .map((key) => key.slice(KEY_PREFIX.length)),
};

export const browserTokenStore: TokenStore = {
  getToken: () => localStorage.getItem(TOKEN_KEY),
  setToken: (token) => localStorage.setItem(TOKEN_KEY, token),
  deleteToken: async () => localStorage.removeItem(TOKEN_KEY),
};
