import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

import type { KeyValueStorage } from '../types';

const OPTIONS: SecureStore.SecureStoreOptions = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

function getMarkerKey(key: string): string {
  return `secure-store-marker.${key}`;
}

/**
 * The iOS keychain survives an uninstall and AsyncStorage does not. A value counts only while its
 * marker is in AsyncStorage, so a fresh install starts signed out.
 */
export const secureStorage: KeyValueStorage = {
  async getItem(key) {
    const hasMarker = await AsyncStorage.getItem(getMarkerKey(key));
    return hasMarker ? SecureStore.getItemAsync(key, OPTIONS) : null;
  },
  async setItem(key, value) {
    await SecureStore.setItemAsync(key, value, OPTIONS);
    await AsyncStorage.setItem(getMarkerKey(key), 'true');
  },
  async removeItem(key) {
    await AsyncStorage.removeItem(getMarkerKey(key));
    await SecureStore.deleteItemAsync(key, OPTIONS);
  },
};
