import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useCustomers } from '@/api/customers';
import { CustomerRow } from '@/components/customers/customer-row';
import { GarageTabHeader } from '@/components/garage/garage-tab-header';
import { ActionBar } from '@/components/ui/action-bar';
import { Button } from '@/components/ui/button';
import { ListCard } from '@/components/ui/card';
import { NO_MATCHES, PagedList } from '@/components/ui/paged-list';
import { Screen } from '@/components/ui/screen';
import { SearchField } from '@/components/ui/search-field';
import { useDebouncedValue } from '@/hooks/use-debounced-value';

const NO_CUSTOMERS = {
  icon: 'user-group',
  title: 'No customers yet',
  message: 'Add one here, or while you open a job card.',
};

export function CustomersScreen(): ReactElement {
  const navigation = useNavigation();
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim()) || undefined;
  const query = useCustomers({ search });
  const header = (
    <GarageTabHeader title="Customers">
      <SearchField placeholder="Name, phone or plate" value={searchText} onChange={setSearchText} />
    </GarageTabHeader>
  );
  return (
    <Screen header={header}>
      <PagedList
        query={query}
        emptyState={search ? NO_MATCHES : NO_CUSTOMERS}
        renderItem={(customer) => (
          <ListCard>
            <CustomerRow
              customer={customer}
              onPress={() => navigation.navigate('Customer', { customerId: customer.id })}
            />
          </ListCard>
        )}
      />
      <ActionBar>
        <Button
          label="Add customer"
          icon="plus"
          isFlexible
          onPress={() => navigation.navigate('NewCustomer')}
        />
      </ActionBar>
    </Screen>
  );
}
