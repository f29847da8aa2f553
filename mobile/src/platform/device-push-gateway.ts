import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { waitWithTimeout } from '@/lib/timeouts';
import type { PresentedPush, PushGateway, PushListener } from './app-services';

/** Equals `defaultChannel` in app.json. */
const ANDROID_CHANNEL_ID = 'updates';
const PERMISSION_REQUESTED_KEY = 'baylight.push-permission-requested';
/** Without a connection to APNs, iOS reports neither a token nor an error. */
const TOKEN_TIMEOUT_MS = 15_000;

/** Shows the system prompt once per installation. Returns whether the permission is granted. */
async function requestPermissionOnce(): Promise<boolean> {
  const permission = await Notifications.getPermissionsAsync();
  // Android 13 reports `denied` before the first prompt, so `status` alone is not sufficient.
  const wasRequested = (await AsyncStorage.getItem(PERMISSION_REQUESTED_KEY)) !== null;
  if (wasRequested && permission.status !== Notifications.PermissionStatus.UNDETERMINED) {
    return permission.granted;
  }
  await AsyncStorage.setItem(PERMISSION_REQUESTED_KEY, 'true');
  return (await Notifications.requestPermissionsAsync()).granted;
}

async function registerDevice(): Promise<string | null> {
  if (Platform.OS === 'android') {
    // Android 13 shows the permission prompt only after a channel exists.
    await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
      name: 'Repair updates',
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
  if (!(await requestPermissionOnce())) {
    return null;
  }
  const token = await waitWithTimeout(Notifications.getDevicePushTokenAsync(), TOKEN_TIMEOUT_MS);
  return String(token.data);
}

function addTapListener(listener: PushListener): () => void {
  function handleResponse(response: Notifications.NotificationResponse | null): void {
    const refId = response?.notification.request.content.data?.refId;
    if (typeof refId === 'string') {
      Notifications.clearLastNotificationResponse();
      listener({ refId });
    }
  }

  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });
  handleResponse(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}

function setBadgeCount(count: number): void {
  // Android derives its badge from the notification tray, and a count of 0 would clear the tray.
  if (Platform.OS === 'ios') {
    // The call can reject without the badge permission, and then the icon has no badge to update.
    Notifications.setBadgeCountAsync(count).catch(() => undefined);
  }
}

async function listPresentedPushes(): Promise<PresentedPush[]> {
  const notifications = await Notifications.getPresentedNotificationsAsync();
  return notifications.map(({ request: { identifier, content } }) => ({
    id: identifier,
    body: content.body ?? '',
    refId: typeof content.data?.refId === 'string' ? content.data.refId : null,
  }));
}

export const devicePushGateway: PushGateway = {
  register: registerDevice,
  onReceive: addTapListener,
  setBadgeCount,
  listPresentedPushes,
  dismissPush: Notifications.dismissNotificationAsync,
};
