import type { ReactElement } from 'react';
import type { CustomerJob } from '@/api/schema.generated';
import { IconButton } from '@/components/ui/icon-button';
import { startPhoneCall } from '@/platform/phone-call';

export function MessagesButton({
  job,
  onPress,
}: {
  job: CustomerJob;
  onPress: () => void;
}): ReactElement {
  return (
    <IconButton
      icon="message-circle"
      label="Messages"
      unreadCount={job.unreadMessageCount.customer}
      onPress={onPress}
    />
  );
}

/** Renders nothing when `phone` is null. */
export function CallIconButton({ phone }: { phone: string | null }): ReactElement | null {
  if (phone === null) {
    return null;
  }
  return <IconButton icon="phone" label="Call the garage" onPress={() => startPhoneCall(phone)} />;
}
