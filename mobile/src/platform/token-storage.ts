import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';
import type { TokenStorage } from './app-services';

/** Keeps AsyncStorage non-empty from the first write until the app is uninstalled. */
const INSTALLATION_KEY = 'baylight.installed';

export const tokenStorage: TokenStorage = {
  async getItem(key) {
    // Uninstalling empties AsyncStorage, but not the iOS keychain.
    const isNewInstallation = (await AsyncStorage.getAllKeys()).length === 0;
    if (isNewInstallation) {
      await SecureStore.deleteItemAsync(key);
    }
    return SecureStore.getItemAsync(key);
  },

  async setItem(key, value) {
    await Promise.all([
      SecureStore.setItemAsync(key, value),
      AsyncStorage.setItem(INSTALLATION_KEY, 'true'),
    ]);
  },

  removeItem: SecureStore.deleteItemAsync,
};
