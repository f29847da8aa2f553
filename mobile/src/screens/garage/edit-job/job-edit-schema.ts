import * as yup from 'yup';
import type { Job, JobUpdate, OdometerUnit } from '@/api/schema.generated';
import { odometerSchema } from '@/components/vehicles/vehicle-schema';

export const jobEditSchema = yup.object({
  customerId: yup.string().required(),
  vehicleId: yup.string().required('Choose the vehicle that came in'),
  odometerIn: odometerSchema,
  odometerUnit: yup.string<OdometerUnit>().required(),
});
export type JobEditValues = yup.InferType<typeof jobEditSchema>;

/** Omits an unchanged `vehicleId`, so that the server assigns that vehicle to a new customer. */
export function createJobUpdate(job: Job, { vehicleId, ...values }: JobEditValues): JobUpdate {
  return vehicleId === job.vehicleId ? values : { ...values, vehicleId };
}
