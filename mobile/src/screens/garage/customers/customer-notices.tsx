import type { ReactElement } from 'react';
import { usePhoneConflicts } from '@/api/merges';
import type { Customer } from '@/api/schema.generated';
import { UnreachableBanner } from '@/components/customers/unreachable-banner';
import { Banner } from '@/components/ui/banner';
import { ListCard } from '@/components/ui/card';
import { colors } from '@/constants/theme';
import { PhoneConflictRow } from '../merges/phone-conflict-row';

/** Warns that the customer is archived, is unreachable or shares a phone number. */
export function CustomerNotices({ customer }: { customer: Customer }): ReactElement {
  const { data: conflicts = [] } = usePhoneConflicts(customer.id);
  return (
    <>
      {customer.isArchived && (
        <Banner
          icon="archive"
          color={colors.textMuted}
          message="Archived. A new job or booking restores this customer."
        />
      )}
      <UnreachableBanner reason={customer.unreachableReason} />
      {conflicts.length > 0 && (
        <ListCard>
          {conflicts.map((conflict) => (
            <PhoneConflictRow key={conflict.customerId} conflict={conflict} />
          ))}
        </ListCard>
      )}
    </>
  );
}
