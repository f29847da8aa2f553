import { type ReactElement, useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { useCreateCustomer, useCustomers } from '@/api/customers';
import { createCustomerSchema, CustomerFields } from '@/components/customers/customer-fields';
import { CustomerRow } from '@/components/customers/customer-row';
import { FormSheet } from '@/components/form/form-sheet';
import { useAppForm } from '@/components/form/use-app-form';
import { BottomSheet } from '@/components/ui/bottom-sheet';
import { Button } from '@/components/ui/button';
import { Column } from '@/components/ui/layout';
import { NO_MATCHES } from '@/components/ui/paged-list';
import { QueryState } from '@/components/ui/query-state';
import { SearchField } from '@/components/ui/search-field';
import { StateMessage } from '@/components/ui/state-message';
import { Text } from '@/components/ui/text';
import { useSearch } from '@/hooks/use-search';
import { useGarageCountryCode } from '@/hooks/use-selected-location';

interface CustomerPickerSheetProps {
  onSelect: (customerId: string) => void;
  onClose: () => void;
}

function NewCustomerSheet({ onSelect, onClose }: CustomerPickerSheetProps): ReactElement {
  const createCustomer = useCreateCustomer();
  const form = useAppForm({
    schema: createCustomerSchema(useGarageCountryCode()),
    defaultValues: { name: '', phone: '' },
    onSubmit: createCustomer,
    onSuccess: ({ id }) => onSelect(id),
  });
  return (
    <FormSheet title="New customer" form={form} submitLabel="Save customer" onClose={onClose}>
      <FormProvider {...form}>
        <CustomerFields onSelectExisting={onSelect} />
      </FormProvider>
    </FormSheet>
  );
}

function CustomerSearch({ onSelect }: Pick<CustomerPickerSheetProps, 'onSelect'>): ReactElement {
  const { searchText, setSearchText, search } = useSearch();
  const query = useCustomers({ search });
  return (
    <>
      <SearchField placeholder="Name, phone or plate" value={searchText} onChange={setSearchText} />
      <QueryState query={query} isInline>
        {(customers) => (
          <Column gap="none">
            {customers.length === 0 && <StateMessage {...NO_MATCHES} />}
            {customers.map((customer) => (
              <CustomerRow
                key={customer.id}
                customer={customer}
                onPress={() => onSelect(customer.id)}
              />
            ))}
          </Column>
        )}
      </QueryState>
      {query.hasNextPage && (
        <Text variant="caption" isCentered>
          Search to find more customers.
        </Text>
      )}
    </>
  );
}

export function CustomerPickerSheet({
  title = 'Whose job is this?',
  onSelect,
  onClose,
}: CustomerPickerSheetProps & { title?: string }): ReactElement {
  const [isCreating, setIsCreating] = useState(false);
  if (isCreating) {
    return <NewCustomerSheet onSelect={onSelect} onClose={onClose} />;
  }
  return (
    <BottomSheet
      title={title}
      onClose={onClose}
      footer={
        <Button
          label="New customer"
          icon="plus"
          variant="tinted"
          onPress={() => setIsCreating(true)}
        />
      }
    >
      <CustomerSearch onSelect={onSelect} />
    </BottomSheet>
  );
}
