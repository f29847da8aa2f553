import type { ReactElement } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import * as yup from 'yup';
import { SelectField } from '@/components/form/choice-fields';
import { FieldFrame } from '@/components/form/field-frame';
import { ListCard } from '@/components/ui/card';
import { SwitchRow } from '@/components/ui/switch-row';
import { IconTile } from '@/components/ui/tiles';
import { STAFF_ROLE_LABELS } from '@/constants/staff-roles';
import { useCurrentGarage } from '@/context/account-context';
import { localizeSpelling } from '@/lib/spelling';

const ROLES = ['mechanic', 'advisor', 'admin'] as const;
const ROLE_OPTIONS = ROLES.map((value) => ({ value, label: STAFF_ROLE_LABELS[value] }));

const ROLE_HINTS = {
  mechanic: 'Handles jobs, appointments, estimates, invoices and stock.',
  advisor: localizeSpelling(
    'Handles jobs, appointments, estimates, invoices and stock, and sees today’s takings.',
  ),
  admin: 'Full access at every location, including settings, staff, refunds and Insights.',
};

const RESTRICTED_MECHANIC_HINT =
  'Handles jobs, appointments and stock, and adds work at list prices.';

export const accessSchema = yup.object({
  role: yup.string().oneOf(ROLES).required(),
  locationIds: yup
    .array(yup.string().required())
    .required()
    .when('role', ([role], schema) =>
      role === 'admin' ? schema : schema.min(1, 'Choose at least one location'),
    ),
});
type AccessValues = yup.InferType<typeof accessSchema>;

function LocationsField(): ReactElement {
  const { locations } = useCurrentGarage();
  const { field, fieldState } = useController<AccessValues, 'locationIds'>({ name: 'locationIds' });

  function toggleLocation(locationId: string, isSelected: boolean): void {
    const otherIds = field.value.filter((id) => id !== locationId);
    field.onChange(isSelected ? [...otherIds, locationId] : otherIds);
  }

  return (
    <FieldFrame
      label="Works at"
      hint="They see jobs, appointments, invoices and stock for these locations only."
      errorMessage={fieldState.error?.message}
    >
      <ListCard>
        {locations.map(({ id, name, address, town }) => (
          <SwitchRow
            key={id}
            title={name}
            subtitle={`${address}, ${town}`}
            leading={<IconTile icon="location-dot" />}
            value={field.value.includes(id)}
            onChange={(isSelected) => toggleLocation(id, isSelected)}
          />
        ))}
      </ListCard>
    </FieldFrame>
  );
}

export function AccessFields(): ReactElement {
  const { locations, canMechanicsBill } = useCurrentGarage();
  const { control } = useFormContext<AccessValues>();
  const role = useWatch({ control, name: 'role' });
  return (
    <>
      <SelectField
        control={control}
        name="role"
        label="Role"
        options={ROLE_OPTIONS}
        hint={
          role === 'mechanic' && !canMechanicsBill ? RESTRICTED_MECHANIC_HINT : ROLE_HINTS[role]
        }
      />
      {role !== 'admin' && locations.length > 1 && <LocationsField />}
    </>
  );
}
