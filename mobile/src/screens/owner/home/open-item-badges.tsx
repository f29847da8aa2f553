import type { ReactElement } from 'react';
import type { CustomerJobSummary } from '@/api/schema.generated';
import { UnreadMessagesBadge } from '@/components/messages/unread-messages-badge';
import { Badge } from '@/components/ui/badge';
import { Row } from '@/components/ui/layout';
import { colors } from '@/constants/theme';
import { formatMoney } from '@/lib/money';

function getBalance({ invoice }: CustomerJobSummary): number {
  return invoice?.balance ?? 0;
}

/** True when `job` has an unpaid balance or a message that the customer has not read. */
export function hasOpenItems(job: CustomerJobSummary): boolean {
  return getBalance(job) > 0 || job.unreadMessageCount.customer > 0;
}

export function OpenItemBadges({ job }: { job: CustomerJobSummary }): ReactElement | null {
  const balance = getBalance(job);
  if (!hasOpenItems(job)) {
    return null;
  }
  return (
    <Row gap="sm" isWrapping>
      {balance > 0 && (
        <Badge
          label={`${formatMoney(balance, job.currency)} to pay`}
          icon="file-invoice"
          color={colors.warning}
        />
      )}
      <UnreadMessagesBadge unreadCount={job.unreadMessageCount.customer} />
    </Row>
  );
}
