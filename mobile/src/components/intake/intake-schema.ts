import * as yup from 'yup';
import type { JobInput } from '@/api/schema.generated';
import { createCustomerSchema, type CustomerValues } from '@/components/customers/customer-fields';
import {
  BLANK_VEHICLE,
  vehicleSchema,
  type VehicleValues,
} from '@/components/vehicles/vehicle-schema';
import { UNSELECTED_VEHICLE_ID } from './default-vehicle';

const referencesSchema = yup.object({
  locationId: yup.string().required('Choose a location'),
  customerId: yup.string().nullable().defined(),
  vehicleId: yup
    .string()
    .nullable()
    .defined()
    .notOneOf([UNSELECTED_VEHICLE_ID], 'Choose the vehicle'),
});

/** The customer fields apply while `customerId` is null, and the vehicle fields while `vehicleId` is. */
export type IntakeValues = yup.InferType<typeof referencesSchema> & CustomerValues & VehicleValues;

type IntakeInput = Pick<
  JobInput,
  'locationId' | 'customerId' | 'newCustomer' | 'vehicleId' | 'newVehicle'
>;

export const BLANK_INTAKE: Partial<IntakeValues> = {
  ...BLANK_VEHICLE,
  customerId: null,
  vehicleId: null,
  name: '',
  phone: '',
};

/** Adds the location, customer and vehicle rules to `formSchema`, without a rule for `odometer`. */
export function createIntakeSchema<FormValues extends yup.AnyObject>(
  formSchema: yup.ObjectSchema<FormValues>,
  countryCode: string | undefined,
  newVehicleSchema: yup.AnyObjectSchema = vehicleSchema.omit(['odometer']),
): yup.Lazy<IntakeValues & FormValues> {
  return yup.lazy(({ customerId, vehicleId }: IntakeValues): yup.AnyObjectSchema =>
    yup.object({
      ...referencesSchema.fields,
      ...formSchema.fields,
      ...(!customerId && createCustomerSchema(countryCode).fields),
      ...(vehicleId === null && newVehicleSchema.fields),
    }),
  );
}

export function createIntakeInput(values: IntakeValues): IntakeInput {
  const { locationId, customerId, name, phone } = values;
  const { vehicleId, plate, make, model, year, vin, odometerUnit, bodyType, paintColor } = values;
  const newVehicle = { plate, make, model, year, vin, odometerUnit, bodyType, paintColor };
  return {
    locationId,
    ...(customerId ? { customerId } : { newCustomer: { name, phone } }),
    ...(vehicleId ? { vehicleId } : { newVehicle }),
  };
}
