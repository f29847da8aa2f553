import { z } from 'zod';
import { createPageQuerySchema } from '../../common/pagination.js';
import { createTextSchema, idSchema } from '../../common/schemas.js';
import { jobReminderSchema } from '../../customers/reminders/reminders.schemas.js';
import { jobSummarySchema } from '../../jobs/jobs.schemas.js';
import { declinedGroupSchema } from '../../jobs/work/work-suggestions.schemas.js';

export const vehicleJobQuerySchema = createPageQuerySchema(z.int32()).extend({
  search: createTextSchema(200)
    .optional()
    .describe('Words of the job number, the complaint or the work that is not declined'),
});
export type VehicleJobQuery = z.output<typeof vehicleJobQuerySchema>;

export const vehicleJobSchema = jobSummarySchema
  .extend({ description: z.string().describe('The approved work, or else the complaint') })
  .meta({ id: 'VehicleJob' });
export type VehicleJob = z.output<typeof vehicleJobSchema>;

export const recommendedWorkSchema = z
  .object({
    declinedGroups: z
      .array(declinedGroupSchema.extend({ jobId: idSchema }))
      .describe('At current prices, newest first'),
    reminders: z
      .array(jobReminderSchema.extend({ isDue: z.boolean() }))
      .describe("The open ones, in the vehicle's unit"),
  })
  .meta({ id: 'RecommendedWork' });
export type RecommendedWork = z.output<typeof recommendedWorkSchema>;
