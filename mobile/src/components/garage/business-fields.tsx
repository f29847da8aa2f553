import { getCountryDataList } from 'countries-list';
import { currencies } from 'countries-list/currencies';
import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import * as yup from 'yup';
import { SelectField } from '@/components/form/choice-fields';
import { FieldRow } from '@/components/form/field-frame';
import { TextField } from '@/components/form/text-fields';
import { createNumberSchema, shortTextSchema } from '@/lib/field-schemas';

export const CURRENCY_BY_COUNTRY_CODE = new Map<string, string>(
  getCountryDataList().map((country) => [country.iso2, country.currency[0] ?? 'USD']),
);

const CURRENCY_DATA_BY_CODE = new Map(Object.entries(currencies));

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
  taxRatePct: createNumberSchema({ min: 0, max: 100, decimalCount: 3 }).required(
    'Enter the tax rate, or 0',
  ),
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
  return (
    <FieldRow>
      <SelectField
        control={control}
        name="currency"
        label="Currency"
        hint="Fixed after your first estimate."
        options={CURRENCY_OPTIONS}
      />
      <TextField
        control={control}
        name="taxRatePct"
        label="Tax rate"
        hint="Added to your prices."
        kind="decimal"
        unit="%"
      />
    </FieldRow>
  );
}
