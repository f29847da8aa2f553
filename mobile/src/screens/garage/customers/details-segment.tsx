import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { Customer } from '@/api/schema.generated';
import { Section } from '@/components/ui/section';
import { ContactCard } from './contact-card';

export function DetailsSegment({ customer }: { customer: Customer }): ReactElement {
  const navigation = useNavigation();
  return (
    <Section
      title="Contact"
      action={{
        label: 'Edit',
        accessibilityLabel: 'Edit details',
        onPress: () => navigation.navigate('EditCustomer', { customerId: customer.id }),
      }}
    >
      <ContactCard customer={customer} />
    </Section>
  );
}
