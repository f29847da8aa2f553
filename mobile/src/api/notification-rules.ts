import type { PresentedPush } from '@/platform/app-services';
import type { Notification } from './schema.generated';

/** True when `push` matches at least one of `notifications`, and every match is read. */
export function isPushRead(push: PresentedPush, notifications: Notification[]): boolean {
  // The server truncates a long `body` with an ellipsis.
  const textPrefix = push.body.replace(/…$/, '');
  const matches = notifications.filter(
    ({ refId, text }) =>
      (push.refId === null || push.refId === refId) && text.startsWith(textPrefix),
  );
  // Android's group summary has no `body`, and dismissing it would dismiss the whole group.
  return textPrefix !== '' && matches.length > 0 && matches.every(({ read }) => read);
}
