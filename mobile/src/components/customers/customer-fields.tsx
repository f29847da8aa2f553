import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import * as yup from 'yup';
import { useCustomers } from '@/api/customers';
import type { Customer } from '@/api/schema.generated';
import { FieldFrame } from '@/components/form/field-frame';
import { TextField } from '@/components/form/text-fields';
import { ListCard } from '@/components/ui/card';
import { useGarageCountryCode } from '@/hooks/use-selected-location';
import { createOptionalPhoneSchema, shortTextSchema } from '@/lib/field-schemas';
import { parsePhone } from '@/lib/phone';
import { CustomerRow } from './customer-row';

const PHONE_CHANGE_HINT =
  'Links sent to the old number stop working, and only staff will see earlier messages.';
const NO_PHONE_HINT = 'Optional. Without a number, they get no updates.';

export interface CustomerValues {
  name: string;
  phone: string;
}

export function createCustomerSchema(
  countryCode: string | undefined,
): yup.ObjectSchema<CustomerValues> {
  return yup.object({
    name: shortTextSchema.required('Enter the customer’s name'),
    phone: createOptionalPhoneSchema(countryCode),
  });
}

interface CustomerFieldsProps {
  /** The customer being edited, who is excluded from the phone match. */
  customer?: Customer;
  onSelectExisting: (customerId: string) => void;
}

/** The name and phone fields. Renders the existing customer whose phone matches the input. */
export function CustomerFields({ customer, onSelectExisting }: CustomerFieldsProps): ReactElement {
  const { control } = useFormContext<CustomerValues>();
  const phoneText = useWatch({ control, name: 'phone' }).trim();
  const phone = parsePhone(phoneText, useGarageCountryCode());
  const { data: matches } = useCustomers({ search: phone }, { enabled: phone !== undefined });
  const existingCustomer = matches?.find(
    (match) => match.phone === phone && match.id !== customer?.id,
  );
  const isPhoneChanged = customer?.phone && (phone ? phone !== customer.phone : phoneText === '');
  const defaultHint = phoneText === '' ? NO_PHONE_HINT : undefined;
  return (
    <>
      <TextField control={control} name="name" label="Name" kind="name" />
      <TextField
        control={control}
        name="phone"
        label="Mobile phone"
        kind="phone"
        hint={isPhoneChanged ? PHONE_CHANGE_HINT : defaultHint}
      />
      {existingCustomer && (
        <FieldFrame label="You already have this customer">
          <ListCard>
            <CustomerRow
              customer={existingCustomer}
              onPress={() => onSelectExisting(existingCustomer.id)}
            />
          </ListCard>
        </FieldFrame>
      )}
    </>
  );
}
