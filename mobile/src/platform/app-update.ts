import Constants from 'expo-constants';
import { openURL } from 'expo-linking';
import { Platform } from 'react-native';

/** Opens the store listing that app.json names, or by default the platform's store. */
export async function startAppUpdate(): Promise<void> {
  const { ios, android } = Constants.expoConfig ?? {};
  await openURL(
    Platform.OS === 'ios'
      ? (ios?.appStoreUrl ?? 'https://apps.apple.com')
      : (android?.playStoreUrl ??
          `https://play.google.com/store/apps/details?id=${android?.package}`),
  );
}
