import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import * as yup from 'yup';
import type { ServiceInput } from '@/api/schema.generated';
import { SwitchField } from '@/components/form/choice-fields';
import { TextField } from '@/components/form/text-fields';
import { ListCard } from '@/components/ui/card';
import { createMoneySchema } from '@/lib/field-schemas';
import { formatCount } from '@/lib/text';

const STARTER_SERVICES = [
  { name: 'Oil change', defaultLabourHours: 0.5 },
  { name: 'Full service', defaultLabourHours: 2.5 },
  { name: 'Brake service', defaultLabourHours: 1.5 },
  { name: 'Diagnostics', defaultLabourHours: 1 },
  { name: 'Wheel alignment', defaultLabourHours: 1 },
];

export const DEFAULT_SERVICE_SELECTION = STARTER_SERVICES.map(() => true);

export interface StarterServicesValues {
  labourRate?: number;
  /** One flag per entry of `STARTER_SERVICES`. */
  serviceSelection: boolean[];
}

export function createStarterServicesSchema(
  currency: string,
): yup.ObjectSchema<StarterServicesValues> {
  return yup.object({
    labourRate: createMoneySchema(currency),
    serviceSelection: yup.array(yup.boolean().required()).required(),
  });
}

/** Without `labourRate` the services would have no price, so none is returned. */
export function listSelectedServices({
  labourRate,
  serviceSelection,
}: StarterServicesValues): ServiceInput[] {
  if (labourRate === undefined) {
    return [];
  }
  const services = STARTER_SERVICES.filter((_service, index) => serviceSelection[index]);
  return services.map((service) => ({ ...service, labourRate }));
}

export function StarterServiceFields(): ReactElement {
  const { control } = useFormContext<StarterServicesValues & { currency: string }>();
  const [labourRate, currency] = useWatch({ control, name: ['labourRate', 'currency'] });
  return (
    <>
      <TextField
        control={control}
        name="labourRate"
        label="Hourly rate (optional)"
        kind="money"
        unit={currency}
        hint="Enter it to start with a few common services. You can change them in Settings."
      />
      {Boolean(labourRate) && (
        <ListCard>
          {STARTER_SERVICES.map(({ name, defaultLabourHours }, index) => (
            <SwitchField
              key={name}
              control={control}
              name={`serviceSelection.${index}`}
              label={name}
              hint={formatCount(defaultLabourHours, 'hour')}
            />
          ))}
        </ListCard>
      )}
    </>
  );
}
