import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useUnreadThreadCount } from '@/api/messages';
import { GarageTabScreen } from '@/components/garage/garage-tab-screen';
import { Segments } from '@/components/ui/segments';
import { useSelectedLocation } from '@/hooks/use-selected-location';
import { CustomerList } from './customer-list';
import { MessageInbox } from './message-inbox';
import { ServiceDueList } from './service-due-list';

type CustomersSegment = 'customers' | 'service_due' | 'messages';

export function CustomersScreen(): ReactElement {
  const navigation = useNavigation();
  const [segment, setSegment] = useState<CustomersSegment>('customers');
  const unreadThreadCount = useUnreadThreadCount(useSelectedLocation()?.id);
  const segments = (
    <Segments<CustomersSegment>
      options={[
        { value: 'customers', label: 'Customers' },
        { value: 'service_due', label: 'Service due' },
        { value: 'messages', label: 'Messages', count: unreadThreadCount },
      ]}
      value={segment}
      onChange={setSegment}
    />
  );
  const addAction = { label: 'Add customer', onPress: () => navigation.navigate('NewCustomer') };
  return (
    <GarageTabScreen
      title="Customers"
      segments={segments}
      addAction={segment === 'customers' ? addAction : undefined}
    >
      {segment === 'customers' && <CustomerList />}
      {segment === 'service_due' && <ServiceDueList />}
      {segment === 'messages' && <MessageInbox />}
    </GarageTabScreen>
  );
}
