import { getCountryDataList } from 'countries-list';
import { type ReactElement, useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import * as yup from 'yup';
import { useCreateGarage } from '@/api/garages';
import { TabHeader } from '@/components/account/tab-header';
import { SelectField } from '@/components/form/choice-fields';
import { FieldRow } from '@/components/form/field-frame';
import { FormContent } from '@/components/form/form-screen';
import { TextField } from '@/components/form/text-fields';
import { useAppForm } from '@/components/form/use-app-form';
import { AddressFields, ScheduleFields } from '@/components/locations/location-fields';
import { locationSchema } from '@/components/locations/location-schema';
import { createDefaultPeriod } from '@/components/locations/opening-hours-field';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { createNumberSchema, shortTextSchema } from '@/lib/field-schemas';
import { getDeviceCountryCode } from '@/lib/locale';

const CURRENCY_BY_COUNTRY_CODE = new Map<string, string>(
  getCountryDataList().map((country) => [country.iso2, country.currency[0] ?? 'USD']),
);

const CURRENCY_OPTIONS = [...new Set(CURRENCY_BY_COUNTRY_CODE.values())]
  .sort()
  .map((code) => ({ value: code, label: code }));

const setupSchema = locationSchema.shape({
  name: shortTextSchema.required('Enter the business name'),
  currency: yup.string().required(),
  taxRatePct: createNumberSchema({ min: 0, max: 100, decimalCount: 3 }).required(
    'Enter the tax rate, or 0',
  ),
});

export function GarageSetupScreen(): ReactElement {
  const createGarage = useCreateGarage();
  const form = useAppForm({
    schema: setupSchema,
    defaultValues: {
      name: '',
      address: '',
      town: '',
      postcode: '',
      phone: '',
      countryCode: getDeviceCountryCode() ?? 'US',
      slotMinutes: 60,
      bays: 2,
      hours: [1, 2, 3, 4, 5].map(createDefaultPeriod),
    },
    onSubmit: ({ name, currency, taxRatePct, ...location }) =>
      createGarage({
        name,
        currency,
        taxRatePct,
        location: { ...location, name: location.address },
      }),
  });
  const { control, setValue } = form;

  const countryCode = useWatch({ control, name: 'countryCode' });
  useEffect(() => {
    setValue('currency', CURRENCY_BY_COUNTRY_CODE.get(countryCode) ?? 'USD');
  }, [countryCode, setValue]);

  return (
    <Screen header={<TabHeader title="Set up your garage" subtitle="It takes about a minute" />}>
      <FormContent form={form} submitLabel="Open my garage">
        <TextField
          control={control}
          name="name"
          label="Business name"
          kind="name"
          autoComplete="organization"
        />
        <Section title="First location">
          <AddressFields />
        </Section>
        <Section title="Prices">
          <FieldRow>
            <SelectField
              control={control}
              name="currency"
              label="Currency"
              options={CURRENCY_OPTIONS}
            />
            <TextField
              control={control}
              name="taxRatePct"
              label="Tax rate"
              kind="decimal"
              unit="%"
            />
          </FieldRow>
        </Section>
        <ScheduleFields />
      </FormContent>
    </Screen>
  );
}
