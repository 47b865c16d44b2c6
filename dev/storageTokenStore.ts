import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import type { TokenStore } from '../src/services/tokenStore';

const storage = createAsyncStorage('pincite-dev-token');
const TOKEN_KEY = 'token';

/** Stands in for the keychain, which the browser preview lacks. */
export const storageTokenStore: TokenStore = {
  getToken: () => storage.getItem(TOKEN_KEY),
  setToken: (token) => storage.setItem(TOKEN_KEY, token),
  clearToken: () => storage.removeItem(TOKEN_KEY),
};
