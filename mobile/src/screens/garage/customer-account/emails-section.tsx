import type { ReactElement } from 'react';
import { useAccountEmails, useResendAccountEmail } from '@/api/account-emails';
import { createDeliveryEntry } from '@/components/customers/delivery-entry';
import { Section } from '@/components/ui/section';
import { Timeline } from '@/components/ui/timeline';
import { useCurrentTime } from '@/hooks/use-current-time';
import { formatDayAndTime } from '@/lib/dates';
import { getDeviceTimeZone } from '@/lib/locale';

export function EmailsSection({ customerId }: { customerId: string }): ReactElement | null {
  const now = useCurrentTime();
  const deliveries = useAccountEmails(customerId).data?.deliveries ?? [];
  const resendEmail = useResendAccountEmail(customerId);
  if (deliveries.length === 0) {
    return null;
  }
  const entries = deliveries.map((delivery) => ({
    ...createDeliveryEntry(delivery, resendEmail),
    timeLabel: formatDayAndTime(delivery.createdAt, getDeviceTimeZone(), now),
  }));
  return (
    <Section title="Recent emails">
      <Timeline entries={entries} />
    </Section>
  );
}
