import type { ReactElement } from 'react';
import { type FieldPath, useFormContext } from 'react-hook-form';
import { SwitchField } from '@/components/form/choice-fields';
import { BusinessNameField, CurrencyAndTaxFields } from '@/components/garage/business-fields';
import { AddressFields } from '@/components/locations/address-fields';
import { ScheduleFields } from '@/components/locations/schedule-fields';
import { JoinGarageRow } from '@/components/staff/join-garage-row';
import { ListCard } from '@/components/ui/card';
import type { SetupValues } from './setup-schema';
import { StarterServiceFields } from './starter-services';

export interface SetupStep {
  title: string;
  fieldNames: FieldPath<SetupValues>[];
  Fields: () => ReactElement;
}

function GarageFields(): ReactElement {
  return (
    <>
      <ListCard>
        <JoinGarageRow />
      </ListCard>
      <BusinessNameField />
      <AddressFields />
    </>
  );
}

function PriceFields(): ReactElement {
  const { control } = useFormContext<SetupValues>();
  return (
    <>
      <CurrencyAndTaxFields />
      <StarterServiceFields />
      <ListCard>
        <SwitchField
          control={control}
          name="hasSecondLocation"
          label="I have another location"
          hint="You’ll add it next. Add any others in Settings."
        />
      </ListCard>
    </>
  );
}

export const SETUP_STEPS: [SetupStep, ...SetupStep[]] = [
  {
    title: 'Set up your garage',
    fieldNames: ['name', 'countryCode', 'address', 'town', 'postcode', 'lat', 'lng', 'phone'],
    Fields: GarageFields,
  },
  {
    title: 'When you’re open',
    fieldNames: ['hours', 'slotMinutes', 'bays'],
    Fields: ScheduleFields,
  },
  {
    title: 'What you charge',
    fieldNames: ['currency', 'taxName', 'taxRatePct', 'labourRate'],
    Fields: PriceFields,
  },
];

/** Returns the first step that has one of `fieldNames`. */
export function findStep(fieldNames: FieldPath<SetupValues>[]): SetupStep | undefined {
  return SETUP_STEPS.find((step) => step.fieldNames.some((name) => fieldNames.includes(name)));
}
