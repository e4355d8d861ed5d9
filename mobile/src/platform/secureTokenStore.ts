import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';
import type { TokenStore } from '../api/TokenStore';

const TOKEN_KEY = 'stayfob.token';

/**
 * The iOS keychain outlives an uninstall and AsyncStorage does not, so a token is valid only while
 * this marker exists. Otherwise a reinstalled app would still hold the room key.
 */
const INSTALLATION_MARKER_KEY = 'stayfob.hasToken';

const KEYCHAIN_OPTIONS: SecureStore.SecureStoreOptions = {
  keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
};

export const secureTokenStore: TokenStore = {
  async getToken() {
    if (await AsyncStorage.getItem(INSTALLATION_MARKER_KEY)) {
      return SecureStore.getItemAsync(TOKEN_KEY, KEYCHAIN_OPTIONS);
    }
    await SecureStore.deleteItemAsync(TOKEN_KEY, KEYCHAIN_OPTIONS);
    return null;
  },
  async setToken(token) {
    await SecureStore.setItemAsync(TOKEN_KEY, token, KEYCHAIN_OPTIONS);
    await AsyncStorage.setItem(INSTALLATION_MARKER_KEY, 'true');
  },
  async deleteToken() {
    await Promise.all([
      AsyncStorage.removeItem(INSTALLATION_MARKER_KEY),
      SecureStore.deleteItemAsync(TOKEN_KEY, KEYCHAIN_OPTIONS),
    ]);
  },
};
