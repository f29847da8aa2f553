import type { ComponentType, ReactElement } from 'react';
import { useCustomerAccount } from '@/api/customer-accounts';
import { useCustomer } from '@/api/customers';
import type { CustomerAccount } from '@/api/schema.generated';
import { QueryState } from '@/components/ui/query-state';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';

export interface AccountFormProps {
  customerId: string;
  account: CustomerAccount;
}

interface AccountFormScreenProps {
  title: string;
  customerId: string;
  Form: ComponentType<AccountFormProps>;
}

/** Loads the account of `customerId` for `Form`. */
export function AccountFormScreen({
  title,
  customerId,
  Form,
}: AccountFormScreenProps): ReactElement {
  const { data: customer } = useCustomer(customerId);
  return (
    <Screen header={<ScreenHeader title={title} subtitle={customer?.name} />}>
      <QueryState query={useCustomerAccount(customerId)} shape="form">
        {(account) => <Form customerId={customerId} account={account} />}
      </QueryState>
    </Screen>
  );
}
