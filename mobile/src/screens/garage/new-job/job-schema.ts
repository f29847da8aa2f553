import * as yup from 'yup';
import type { JobInput } from '@/api/schema.generated';
import { createCustomerSchema, type CustomerValues } from '@/components/customers/customer-fields';
import {
  odometerSchema,
  vehicleSchema,
  type VehicleValues,
} from '@/components/vehicles/vehicle-schema';
import { longTextSchema } from '@/lib/field-schemas';

const jobFieldsSchema = yup.object({
  locationId: yup.string().required('Choose a location'),
  customerId: yup.string().nullable().defined(),
  vehicleId: yup.string().nullable().defined(),
  mechanicId: yup.string().nullable().defined(),
  odometer: odometerSchema,
  complaint: longTextSchema.required('Describe what the customer reported'),
});

/** The customer fields apply while `customerId` is null, and the vehicle fields while `vehicleId` is. */
export type JobValues = yup.InferType<typeof jobFieldsSchema> & CustomerValues & VehicleValues;

export function createJobSchema(countryCode: string | undefined): yup.Lazy<JobValues> {
  return yup.lazy(({ customerId, vehicleId }: JobValues): yup.AnyObjectSchema =>
    yup.object({
      ...jobFieldsSchema.fields,
      ...(!customerId && createCustomerSchema(countryCode).fields),
      ...(!vehicleId && vehicleSchema.fields),
    }),
  );
}

export function createJobInput(values: JobValues): JobInput {
  const { locationId, mechanicId, complaint, customerId, name, phone } = values;
  const { vehicleId, plate, make, model, year, odometerUnit } = values;
  return {
    locationId,
    mechanicId,
    complaint,
    odometerIn: values.odometer,
    ...(customerId ? { customerId } : { newCustomer: { name, phone } }),
    ...(vehicleId ? { vehicleId } : { newVehicle: { plate, make, model, year, odometerUnit } }),
  };
}
