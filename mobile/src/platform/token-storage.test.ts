import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';
import { tokenStorage } from './token-storage';

jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: async (key, value) => void keychain.set(key, value),
    deleteItemAsync: async (key) => void keychain.delete(key),
  };
});

it('returns a value that this installation stored', async () => {
  await tokenStorage.setItem('session', 'token');

  expect(await tokenStorage.getItem('session')).toBe('token');
});

it('discards a keychain value after a reinstall', async () => {
  await tokenStorage.setItem('session', 'token');

  await AsyncStorage.clear();

  expect(await tokenStorage.getItem('session')).toBeNull();
});

it('keeps a keychain value after an update from 1.0.0', async () => {
  await SecureStore.setItemAsync('session', 'token');
  await AsyncStorage.setItem('baylight.cache.user.0', '[]');

  expect(await tokenStorage.getItem('session')).toBe('token');
});
