import type { ReactElement, ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { ChipsField } from '@/components/form/choice-fields';
import { FieldRow } from '@/components/form/field-frame';
import { TextField } from '@/components/form/text-fields';
import { AppearanceFields, CollapsibleAppearanceFields } from './appearance-fields';
import type { VehicleValues } from './vehicle-schema';

export const UNIT_OPTIONS = [
  { value: 'km', label: 'km' },
  { value: 'mi', label: 'miles' },
];

interface VehicleFieldsProps {
  hasOdometer: boolean;
  isAppearanceExpanded?: boolean;
  plateWarning?: ReactElement;
  modelSuggestions?: ReactElement;
  /** Rendered below the unit. */
  unitChangeField?: ReactNode;
}

/** The plate, year, make and model. */
export function VehicleIdentityFields({
  plateWarning,
}: Pick<VehicleFieldsProps, 'plateWarning'>): ReactElement {
  const { control } = useFormContext<VehicleValues>();
  return (
    <>
      <FieldRow>
        <TextField
          control={control}
          name="plate"
          label="Plate"
          placeholder="e.g. AB123"
          kind="code"
        />
        <TextField
          control={control}
          name="year"
          label="Year"
          placeholder="e.g. 2020"
          kind="integer"
          maxLength={4}
        />
      </FieldRow>
      {plateWarning}
      <FieldRow>
        <TextField control={control} name="make" label="Make" placeholder="e.g. Ford" kind="name" />
        <TextField
          control={control}
          name="model"
          label="Model"
          placeholder="e.g. Focus"
          kind="name"
        />
      </FieldRow>
    </>
  );
}

export function VehicleFields({
  hasOdometer,
  isAppearanceExpanded,
  plateWarning,
  modelSuggestions,
  unitChangeField,
}: VehicleFieldsProps): ReactElement {
  const { control } = useFormContext<VehicleValues>();
  return (
    <>
      <VehicleIdentityFields plateWarning={plateWarning} />
      {modelSuggestions}
      <FieldRow>
        {hasOdometer && (
          <TextField control={control} name="odometer" label="Odometer" kind="integer" />
        )}
        <ChipsField
          control={control}
          name="odometerUnit"
          label={hasOdometer ? 'Unit' : 'Odometer unit'}
          options={UNIT_OPTIONS}
        />
      </FieldRow>
      {unitChangeField}
      {isAppearanceExpanded ? <AppearanceFields /> : <CollapsibleAppearanceFields />}
    </>
  );
}
