import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useCustomers } from '@/api/customers';
import { CustomerRow } from '@/components/customers/customer-row';
import { GarageTabHeader } from '@/components/garage/garage-tab-header';
import { useImportAction } from '@/components/garage/use-import-action';
import { ActionBar } from '@/components/ui/action-bar';
import { Button } from '@/components/ui/button';
import { ListCard } from '@/components/ui/card';
import { Chips } from '@/components/ui/chips';
import { NO_MATCHES, PagedList } from '@/components/ui/paged-list';
import { Screen } from '@/components/ui/screen';
import { SearchField } from '@/components/ui/search-field';
import { useSearch } from '@/hooks/use-search';
import { startPhoneCall } from '@/platform/phone-call';

const FILTER_OPTIONS = [
  { value: false, label: 'All' },
  { value: true, label: 'Service due' },
];

const NO_SERVICE_DUE = {
  icon: 'oil-can',
  title: 'Nobody is due',
  message: 'Customers appear here two weeks before their next service.',
} as const;

const NO_CUSTOMERS = {
  icon: 'user-group',
  title: 'No customers yet',
  message: 'Add one here, or while you open a job card.',
} as const;

export function CustomersScreen(): ReactElement {
  const navigation = useNavigation();
  const { searchText, setSearchText, search } = useSearch();
  const [isServiceDue, setIsServiceDue] = useState(false);
  const query = useCustomers({ search, isServiceDue: String(isServiceDue) });
  const importAction = useImportAction('customers');
  const emptyListState = isServiceDue ? NO_SERVICE_DUE : { ...NO_CUSTOMERS, action: importAction };
  const header = (
    <GarageTabHeader title="Customers">
      <SearchField placeholder="Name, phone or plate" value={searchText} onChange={setSearchText} />
    </GarageTabHeader>
  );
  return (
    <Screen header={header}>
      <PagedList
        query={query}
        toolbar={
          <Chips
            label="Filter customers"
            options={FILTER_OPTIONS}
            value={isServiceDue}
            onChange={setIsServiceDue}
          />
        }
        emptyState={search ? NO_MATCHES : emptyListState}
        renderItem={(customer) => (
          <ListCard>
            <CustomerRow
              customer={customer}
              control={
                isServiceDue && (
                  <Button
                    label="Call"
                    accessibilityLabel={`Call ${customer.name}`}
                    variant="tinted"
                    isCompact
                    onPress={() => startPhoneCall(customer.phone)}
                  />
                )
              }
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
