import { z } from 'zod';
import { idSchema } from '../../common/schemas.js';
import { odometerSchema, odometerUnitSchema } from '../../customers/vehicles/vehicles.schemas.js';
import { jobUpdateSchema } from '../../jobs/jobs.schemas.js';

export const jobEditSchema = jobUpdateSchema
  .extend({
    customerId: idSchema,
    vehicleId: idSchema.describe(
      "A vehicle of the job's customer. With a new customerId, it defaults to the same vehicle.",
    ),
    shouldMoveDeposits: z
      .boolean()
      .describe(
        "Required with a new customerId if the job has deposits. False leaves them as the previous customer's credit.",
      ),
    odometerIn: odometerSchema,
    odometerUnit: odometerUnitSchema.describe(
      "Relabels odometerIn. With a new vehicleId, it defaults to that vehicle's unit.",
    ),
  })
  .partial()
  .meta({ id: 'JobUpdate' });
export type JobEdit = z.output<typeof jobEditSchema>;
