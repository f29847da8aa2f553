import { type ReactElement, useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import * as yup from 'yup';
import { useCreateGarage } from '@/api/garages';
import { TabHeader } from '@/components/account/tab-header';
import { SwitchField } from '@/components/form/choice-fields';
import { FormContent } from '@/components/form/form-screen';
import { useAppForm } from '@/components/form/use-app-form';
import {
  BusinessNameField,
  businessSchema,
  CURRENCY_BY_COUNTRY_CODE,
  CurrencyAndTaxFields,
} from '@/components/garage/business-fields';
import { AddressFields } from '@/components/locations/address-fields';
import { locationSchema } from '@/components/locations/location-schema';
import { createDefaultPeriod } from '@/components/locations/opening-hours-field';
import { ScheduleFields } from '@/components/locations/schedule-fields';
import { JoinGarageRow } from '@/components/staff/join-garage-row';
import { ListCard } from '@/components/ui/card';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { usePreferences } from '@/hooks/use-preferences';
import { getDeviceCountryCode } from '@/lib/locale';
import {
  DEFAULT_SERVICE_SELECTION,
  listSelectedServices,
  StarterServiceFields,
  starterServicesSchema,
} from './starter-services';

const setupSchema = locationSchema
  .concat(businessSchema)
  .concat(starterServicesSchema)
  .shape({ hasSecondLocation: yup.boolean().required() });

export function GarageSetupScreen(): ReactElement {
  const createGarage = useCreateGarage();
  const [, updatePreferences] = usePreferences();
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
      serviceSelection: DEFAULT_SERVICE_SELECTION,
      hasSecondLocation: false,
    },
    onSubmit({ hasSecondLocation, ...values }) {
      const { name, currency, taxRatePct, labourRate, serviceSelection, ...location } = values;
      updatePreferences({ isLocationFormPending: hasSecondLocation });
      return createGarage({
        name,
        currency,
        taxRatePct,
        location: { ...location, name: location.address },
        services: listSelectedServices({ labourRate, serviceSelection }),
      });
    },
  });
  const { control, setValue } = form;

  const countryCode = useWatch({ control, name: 'countryCode' });
  useEffect(() => {
    setValue('currency', CURRENCY_BY_COUNTRY_CODE.get(countryCode) ?? 'USD');
  }, [countryCode, setValue]);

  return (
    <Screen header={<TabHeader title="Set up your garage" subtitle="It takes about a minute" />}>
      <FormContent form={form} submitLabel="Open my garage">
        <ListCard>
          <JoinGarageRow />
        </ListCard>
        <BusinessNameField />
        <Section title="First location">
          <AddressFields />
        </Section>
        <Section title="Prices">
          <CurrencyAndTaxFields />
          <StarterServiceFields />
        </Section>
        <ScheduleFields />
        <ListCard>
          <SwitchField
            control={control}
            name="hasSecondLocation"
            label="I have another location"
            hint="You’ll add it next. Add any others in Settings."
          />
        </ListCard>
      </FormContent>
    </Screen>
  );
}
