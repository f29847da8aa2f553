import type { PushGateway } from './app-services';

/** A browser has no APNs or FCM token, so its user gets in-app notifications and SMS only. */
export const devicePushGateway: PushGateway = {
  register: async () => null,
  onReceive: () => () => undefined,
  setBadgeCount: () => undefined,
  listPresentedPushes: async () => [],
  dismissPush: async () => undefined,
};
