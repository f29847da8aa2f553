import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import * as yup from 'yup';
import type { OdometerUnitChange, Vehicle, VehicleInput } from '@/api/schema.generated';
import type { ApiMutation } from '@/api/use-api-mutation';
import { FormContent } from '@/components/form/form-screen';
import { TextField } from '@/components/form/text-fields';
import { useAppForm } from '@/components/form/use-app-form';
import { BarcodeField } from '@/components/scanner/barcode-field';
import { VIN_FORMAT } from '@/components/scanner/barcode-formats';
import { longTextSchema } from '@/lib/field-schemas';
import { getDeviceCountryCode } from '@/lib/locale';
import { showSuccessToast } from '@/lib/toasts';
import { getDefaultOdometerUnit } from '@/lib/vehicles';
import { VehiclePreview } from './appearance-fields';
import { applyUnitChange, UnitChangeField } from './unit-change-field';
import { useOdometerCheck } from './use-odometer-check';
import { VehicleFields } from './vehicle-fields';
import { BLANK_VEHICLE, odometerSchema, vehicleSchema } from './vehicle-schema';

interface VehicleFormProps {
  /** Absent for a new vehicle. */
  vehicle?: Vehicle;
  hasStaffNote?: boolean;
  /** Selects a new vehicle's unit. Defaults to the device's region. */
  countryCode?: string;
  onSubmit: ApiMutation<VehicleInput, Vehicle>;
}

export function VehicleForm({
  vehicle,
  hasStaffNote,
  countryCode = getDeviceCountryCode(),
  onSubmit,
}: VehicleFormProps): ReactElement {
  const navigation = useNavigation();
  const confirmReading = useOdometerCheck();
  const form = useAppForm({
    schema: vehicleSchema
      .shape({
        // A booked, imported or transferred vehicle can have no reading, and stays editable.
        odometer: odometerSchema.when([], (_values, schema) =>
          vehicle?.odometer === null ? schema.optional() : schema,
        ),
        note: longTextSchema
          .nullable()
          .optional()
          .when([], (_values, schema) => (hasStaffNote ? schema : schema.strip())),
        odometerUnitChange: yup
          .string<OdometerUnitChange>()
          .when('odometerUnit', ([unit], schema) =>
            vehicle && unit !== vehicle.odometerUnit
              ? schema.required(
                  'Choose Relabel to keep the numbers, or Convert to recalculate them',
                )
              : schema,
          ),
      })
      .noUnknown(),
    defaultValues: {
      ...BLANK_VEHICLE,
      odometerUnit: getDefaultOdometerUnit(countryCode),
      ...vehicle,
      odometer: vehicle?.odometer ?? undefined,
    },
    serverValues:
      typeof vehicle?.odometer === 'number'
        ? { ...vehicle, odometer: vehicle.odometer }
        : undefined,
    confirmSubmission: (values) =>
      confirmReading(values.odometer, vehicle && applyUnitChange(vehicle, values)),
    onSubmit,
    onSuccess() {
      showSuccessToast('Vehicle saved');
      navigation.goBack();
    },
  });
  return (
    <FormContent form={form} submitLabel="Save vehicle">
      <VehiclePreview />
      <VehicleFields
        hasOdometer
        isAppearanceExpanded
        unitChangeField={vehicle && <UnitChangeField vehicle={vehicle} />}
      />
      <BarcodeField
        control={form.control}
        name="vin"
        label="VIN (optional)"
        hint="On the registration or the driver’s door frame"
        format={VIN_FORMAT}
        enterKeyHint="done"
        onSubmitEditing={form.submitForm}
      />
      {hasStaffNote && (
        <TextField
          control={form.control}
          name="note"
          label="Note (optional)"
          hint="Only staff see this."
          kind="multiline"
        />
      )}
    </FormContent>
  );
}
