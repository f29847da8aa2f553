import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import type { Customer } from '@/api/schema.generated';
import { useArchiveMenuItems } from '@/components/customers/use-archive-menu-items';
import { IconButton } from '@/components/ui/icon-button';
import { MenuSheet } from '@/components/ui/menu-sheet';
import { useIsAdmin } from '@/context/account-context';
import { startPhoneCall } from '@/platform/phone-call';

export function CustomerHeaderActions({ customer }: { customer: Customer }): ReactElement {
  const navigation = useNavigation();
  const isAdmin = useIsAdmin();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const archiveMenuItems = useArchiveMenuItems(customer);
  const phone = customer.phone ?? customer.alternatePhone;
  return (
    <>
      {phone !== null && (
        <IconButton icon="phone" label="Call customer" onPress={() => startPhoneCall(phone)} />
      )}
      <IconButton icon="more-horizontal" label="More actions" onPress={() => setIsMenuOpen(true)} />
      {isMenuOpen && (
        <MenuSheet
          title={customer.name}
          items={[
            {
              title: 'New quote',
              icon: 'file-invoice-dollar',
              onPress: () => navigation.navigate('NewQuote', { customerId: customer.id }),
            },
            {
              title: 'Edit customer',
              icon: 'pen',
              onPress: () => navigation.navigate('EditCustomer', { customerId: customer.id }),
            },
            isAdmin && {
              title: 'Merge with a duplicate',
              icon: 'code-merge',
              onPress: () => navigation.navigate('SelectDuplicate', { customerId: customer.id }),
            },
            ...archiveMenuItems,
          ]}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </>
  );
}
