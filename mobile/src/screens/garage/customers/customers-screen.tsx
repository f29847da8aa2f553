import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useFollowUpCount } from '@/api/follow-ups';
import { useUnreadThreadCount } from '@/api/messages';
import { GarageTabScreen } from '@/components/garage/garage-tab-screen';
import { Segments } from '@/components/ui/segments';
import { useSelectedLocation } from '@/hooks/use-selected-location';
import { FollowUpList } from '../follow-ups/follow-up-list';
import { formatCountLabel } from '../follow-ups/follow-up-messages';
import { CustomerList } from './customer-list';
import { MessageInbox } from './message-inbox';

type CustomersSegment = 'customers' | 'follow-ups' | 'messages';

export type CustomersParams = { segment?: CustomersSegment } | undefined;

export function CustomersScreen({
  navigation: tabNavigation,
  route,
}: BottomTabScreenProps<{ Customers: CustomersParams }, 'Customers'>): ReactElement {
  const navigation = useNavigation();
  const { segment = 'customers' } = route.params ?? {};
  const locationId = useSelectedLocation()?.id;
  const unreadThreadCount = useUnreadThreadCount(locationId);
  const { data: followUpCount } = useFollowUpCount(locationId);
  const segments = (
    <Segments<CustomersSegment>
      options={[
        { value: 'customers', label: 'Customers' },
        { value: 'follow-ups', label: formatCountLabel('Follow-ups', followUpCount) },
        { value: 'messages', label: 'Messages', count: unreadThreadCount },
      ]}
      value={segment}
      onChange={(value) => tabNavigation.setParams({ segment: value })}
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
      {segment === 'follow-ups' && <FollowUpList />}
      {segment === 'messages' && <MessageInbox />}
    </GarageTabScreen>
  );
}
