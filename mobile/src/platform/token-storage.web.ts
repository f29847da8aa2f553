import AsyncStorage from '@react-native-async-storage/async-storage';
import type { TokenStorage } from './app-services';

/** A browser has no keychain. AsyncStorage uses the origin's localStorage. */
export const tokenStorage: TokenStorage = AsyncStorage;
