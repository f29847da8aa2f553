import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { Customer } from '@/api/schema.generated';
import { ListCard } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { ListRow } from '@/components/ui/list-row';
import { IconTile } from '@/components/ui/tiles';
import { formatPhone } from '@/lib/phone';
import { startPhoneCall } from '@/platform/phone-call';
import { describeBilling } from './billing-fields';

function describeUpdateChannel({
  linkedUserId,
  isSmsRefused,
  isPhoneUnconfirmed,
  unreachableReason,
}: Customer): string {
  if (isPhoneUnconfirmed) {
    return 'Number not confirmed';
  }
  if (linkedUserId) {
    return 'Follows jobs in the app';
  }
  if (unreachableReason === 'landline') {
    return 'Landline';
  }
  if (unreachableReason === 'sms_blocked') {
    return 'Replied STOP';
  }
  if (unreachableReason === 'sms_failed') {
    return 'Last text failed';
  }
  return isSmsRefused ? 'Does not want SMS' : 'Gets updates by SMS';
}

export function ContactCard({ customer }: { customer: Customer }): ReactElement {
  const navigation = useNavigation();
  const { id: customerId, phone, alternatePhone, email, address, note } = customer;
  const billingDetails = describeBilling(customer);
  return (
    <ListCard>
      {phone === null ? (
        <ListRow
          title="Add a mobile number"
          leading={<IconTile icon="mobile-screen" />}
          onPress={() => navigation.navigate('EditCustomer', { customerId })}
        />
      ) : (
        <ListRow
          title={formatPhone(phone)}
          subtitle={describeUpdateChannel(customer)}
          leading={<IconTile icon="mobile-screen" />}
          control={<IconButton icon="phone" label="Call" onPress={() => startPhoneCall(phone)} />}
        />
      )}
      {alternatePhone !== null && (
        <ListRow
          title={formatPhone(alternatePhone)}
          subtitle="Other phone, for calls only"
          leading={<IconTile icon="phone" />}
          control={
            <IconButton
              icon="phone"
              label="Call other phone"
              onPress={() => startPhoneCall(alternatePhone)}
            />
          }
        />
      )}
      {email !== null && <ListRow title={email} leading={<IconTile icon="envelope" />} />}
      {address !== null && <ListRow title={address} leading={<IconTile icon="location-dot" />} />}
      {billingDetails !== '' && (
        <ListRow
          title="Billing"
          subtitle={billingDetails}
          leading={<IconTile icon="file-invoice" />}
        />
      )}
      {note !== null && (
        <ListRow
          title={note}
          subtitle="Only staff see this note"
          leading={<IconTile icon="note-sticky" />}
        />
      )}
    </ListCard>
  );
}
