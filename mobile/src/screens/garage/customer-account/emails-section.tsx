import type { ReactElement } from 'react';
import { useAccountEmails, useResendAccountEmail } from '@/api/account-emails';
import { DeliveryStatus } from '@/components/customers/delivery-status';
import { Section } from '@/components/ui/section';
import { Timeline } from '@/components/ui/timeline';
import { colors } from '@/constants/theme';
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
    id: delivery.id,
    color: colors.switchTrack,
    title: delivery.title,
    detail: delivery.recipientEmail,
    timeLabel: formatDayAndTime(delivery.createdAt, getDeviceTimeZone(), now),
    footer: <DeliveryStatus delivery={delivery} onResend={resendEmail} />,
  }));
  return (
    <Section title="Recent emails">
      <Timeline entries={entries} />
    </Section>
  );
}
