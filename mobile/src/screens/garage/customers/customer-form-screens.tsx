import { StackActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import * as yup from 'yup';
import { useCreateCustomer, useCustomer, useUpdateCustomer } from '@/api/customers';
import type { Customer, CustomerInput } from '@/api/schema.generated';
import type { ApiMutation } from '@/api/use-api-mutation';
import { createCustomerSchema, CustomerFields } from '@/components/customers/customer-fields';
import { SwitchField } from '@/components/form/choice-fields';
import { FormContent } from '@/components/form/form-screen';
import { MoreFields } from '@/components/form/more-fields';
import { TextField } from '@/components/form/text-fields';
import { useAppForm } from '@/components/form/use-app-form';
import { ListCard } from '@/components/ui/card';
import { QueryState } from '@/components/ui/query-state';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { useGarageCountryCode } from '@/hooks/use-selected-location';
import {
  createOptionalPhoneSchema,
  emailSchema,
  longTextSchema,
  shortTextSchema,
} from '@/lib/field-schemas';
import { formatPhone } from '@/lib/phone';
import { showSuccessToast } from '@/lib/toasts';
import { BillingFields, billingSchema, describeBilling } from './billing-fields';

interface CustomerFormProps {
  /** Absent for a new customer. */
  customer?: Customer;
  onSubmit: ApiMutation<CustomerInput, Customer>;
}

function CustomerForm({ customer, onSubmit }: CustomerFormProps): ReactElement {
  const navigation = useNavigation();
  const countryCode = useGarageCountryCode();

  /** Returns to Customer detail if it is in the stack, and otherwise replaces this screen with it. */
  function openCustomer(customerId: string): void {
    navigation.dispatch(StackActions.popTo('Customer', { customerId }));
  }

  const defaultValues = {
    name: customer?.name ?? '',
    phone: formatPhone(customer?.phone ?? '', countryCode),
    email: customer?.email ?? '',
    address: customer?.address ?? '',
    alternatePhone: formatPhone(customer?.alternatePhone ?? '', countryCode),
    note: customer?.note ?? '',
    isTaxExempt: customer?.isTaxExempt ?? false,
    taxId: customer?.taxId ?? '',
    paymentTermsDays: customer?.paymentTermsDays ?? null,
    isSmsEnabled: !customer?.isSmsRefused,
  };
  const form = useAppForm({
    schema: createCustomerSchema(countryCode)
      .concat(billingSchema)
      .shape({
        email: emailSchema,
        address: shortTextSchema,
        alternatePhone: createOptionalPhoneSchema(countryCode),
        note: longTextSchema,
        isSmsEnabled: yup.boolean().required(),
      }),
    defaultValues,
    serverValues: customer && defaultValues,
    onSubmit: ({ isSmsEnabled, ...values }) => onSubmit({ ...values, isSmsRefused: !isSmsEnabled }),
    onSuccess({ id }) {
      showSuccessToast('Customer saved');
      openCustomer(id);
    },
  });
  const { control } = form;
  return (
    <FormContent form={form} submitLabel="Save customer">
      <CustomerFields customer={customer} onSelectExisting={openCustomer} />
      <TextField control={control} name="email" label="Email (optional)" kind="email" />
      <TextField control={control} name="address" label="Address (optional)" kind="name" />
      <ListCard>
        <SwitchField control={control} name="isSmsEnabled" label="Send updates by SMS" />
      </ListCard>
      <MoreFields
        summary="Other phone, note, tax, payment terms"
        fieldNames={['alternatePhone', 'note', 'taxId', 'paymentTermsDays']}
        isInitiallyExpanded={Boolean(
          customer && (customer.alternatePhone ?? customer.note ?? describeBilling(customer)),
        )}
      >
        <TextField
          control={control}
          name="alternatePhone"
          label="Other phone (optional)"
          hint="For calls and search. It gets no texts."
          kind="phone"
        />
        <TextField
          control={control}
          name="note"
          label="Note (optional)"
          hint="Only staff see this."
          kind="multiline"
        />
        <BillingFields />
      </MoreFields>
    </FormContent>
  );
}

export function NewCustomerScreen(): ReactElement {
  const createCustomer = useCreateCustomer();
  return (
    <Screen header={<ScreenHeader title="Add a customer" />}>
      <CustomerForm onSubmit={createCustomer} />
    </Screen>
  );
}

export function EditCustomerScreen({
  route,
}: StaticScreenProps<{ customerId: string }>): ReactElement {
  const query = useCustomer(route.params.customerId);
  const updateCustomer = useUpdateCustomer(route.params.customerId);
  return (
    <Screen header={<ScreenHeader title="Edit customer" />}>
      <QueryState query={query} shape="form">
        {(customer) => <CustomerForm customer={customer} onSubmit={updateCustomer} />}
      </QueryState>
    </Screen>
  );
}
