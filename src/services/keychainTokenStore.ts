import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

import type { TokenStore } from './tokenStore';

const service = 'com.pincite.app.token';

export const keychainTokenStore: TokenStore = {
  async getToken() {
    const credentials = await getGenericPassword({ service });
    return credentials ? credentials.password : null;
  },
  async setToken(token) {
    const accessible = ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;
    const result = await setGenericPassword('token', token, { service, accessible });
    if (!result) throw new Error(`The keychain refused the token for service ${service}`);
  },
  async clearToken() {
    await resetGenericPassword({ service });
  },
};
