import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useCustomer } from '@/api/customers';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { Section } from '@/components/ui/section';
import { CustomerPicker } from './customer-picker';

export function SelectDuplicateScreen({
  route,
}: StaticScreenProps<{ customerId: string }>): ReactElement {
  const { customerId } = route.params;
  const navigation = useNavigation();
  const { data: customer } = useCustomer(customerId);
  return (
    <Screen header={<ScreenHeader title="Merge customers" subtitle={customer?.name} />}>
      <CustomerPicker
        excludedCustomerId={customerId}
        header={
          <Section
            title="Which one is the same person?"
            subtitle="You’ll see what changes before you merge."
          />
        }
        emptyMessage="There is nobody to merge this customer with."
        onSelect={({ id }) =>
          navigation.navigate('MergeCustomers', { customerId, duplicateId: id })
        }
      />
    </Screen>
  );
}
