import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import * as yup from 'yup';
import type { Customer } from '@/api/schema.generated';
import { SwitchField } from '@/components/form/choice-fields';
import { TextField } from '@/components/form/text-fields';
import { formatPaymentTerms, paymentTermsDaysSchema } from '@/components/garage/payment-terms';
import { taxIdSchema } from '@/components/garage/tax-fields';
import { ListCard } from '@/components/ui/card';
import { useCanBill, useCurrentGarage } from '@/context/account-context';
import { joinDetails } from '@/lib/text';

export const billingSchema = yup.object({
  isTaxExempt: yup.boolean().required(),
  taxId: taxIdSchema,
  paymentTermsDays: paymentTermsDaysSchema.nullable().default(null),
});

/** Returns an empty string for a customer with the default settings. */
export function describeBilling({ isTaxExempt, taxId, paymentTermsDays }: Customer): string {
  return joinDetails(
    isTaxExempt && 'Tax exempt',
    taxId && `Tax ID ${taxId}`,
    paymentTermsDays !== null && `Invoices ${formatPaymentTerms(paymentTermsDays)}`,
  );
}

export function BillingFields(): ReactElement {
  const { control } = useFormContext<yup.InferType<typeof billingSchema>>();
  const canBill = useCanBill();
  const garageTerms = formatPaymentTerms(useCurrentGarage().paymentTermsDays);
  return (
    <>
      {canBill && (
        <TextField
          control={control}
          name="paymentTermsDays"
          label="Payment due after (optional)"
          hint={`Leave it empty for your usual terms: ${garageTerms}.`}
          kind="integer"
          unit="days"
        />
      )}
      <TextField
        control={control}
        name="taxId"
        label="Tax ID (optional)"
        hint="Printed on their invoices."
        kind="code"
      />
      {canBill && (
        <ListCard>
          <SwitchField
            control={control}
            name="isTaxExempt"
            label="Tax exempt"
            hint="They pay your prices without tax."
          />
        </ListCard>
      )}
    </>
  );
}
