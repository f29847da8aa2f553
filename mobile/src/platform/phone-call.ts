import { openURL } from 'expo-linking';

export async function startPhoneCall(phone: string): Promise<void> {
  await openURL(`tel:${phone}`);
}
