import { getCountryDataList } from 'countries-list';
import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import * as yup from 'yup';
import { SelectField, SwitchField } from '@/components/form/choice-fields';
import { TextField } from '@/components/form/text-fields';
import { ListCard } from '@/components/ui/card';
import { shortTextSchema } from '@/lib/field-schemas';
import { CURRENCY_DATA_BY_CODE } from '@/lib/money';
import { TaxFields, taxNameSchema, taxRateSchema } from './tax-fields';

export const CURRENCY_BY_COUNTRY_CODE = new Map<string, string>(
  getCountryDataList().map((country) => [country.iso2, country.currency[0] ?? 'USD']),
);

export const CURRENCY_OPTIONS = [...new Set(CURRENCY_BY_COUNTRY_CODE.values())]
  .sort()
  .map((code) => ({
    value: code,
    label: code,
    description: CURRENCY_DATA_BY_CODE.get(code)?.name,
  }));

export const businessSchema = yup.object({
  name: shortTextSchema.required('Enter the business name'),
  currency: yup.string().required(),
  taxName: taxNameSchema,
  taxRatePct: taxRateSchema,
  isTaxInclusive: yup.boolean().required(),
});
type BusinessValues = yup.InferType<typeof businessSchema>;

export function BusinessNameField(): ReactElement {
  const { control } = useFormContext<BusinessValues>();
  return (
    <TextField
      control={control}
      name="name"
      label="Business name"
      kind="name"
      autoComplete="organization"
    />
  );
}

export function CurrencyAndTaxFields(): ReactElement {
  const { control } = useFormContext<BusinessValues>();
  const isTaxInclusive = useWatch({ control, name: 'isTaxInclusive' });
  return (
    <>
      <SelectField
        control={control}
        name="currency"
        label="Currency"
        hint="Fixed after your first estimate."
        options={CURRENCY_OPTIONS}
      />
      <TaxFields control={control} namePath="taxName" ratePath="taxRatePct" />
      <ListCard>
        <SwitchField
          control={control}
          name="isTaxInclusive"
          label="Prices include tax"
          hint={
            isTaxInclusive
              ? 'Customers pay the prices that you type.'
              : 'Off: tax is added to your prices.'
          }
        />
      </ListCard>
    </>
  );
}
