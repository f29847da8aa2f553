import { z } from 'zod';
import { allowBlank, noteSchema } from '../../common/schemas.js';
import { nextServiceInputSchema } from '../../customers/reminders/reminders.schemas.js';
import { odometerSchema } from '../../customers/vehicles/vehicles.schemas.js';
import { stageSchema } from '../../jobs/jobs.schemas.js';
import { stockConfirmationSchema } from '../../jobs/work/line-items.schemas.js';

export const stageMoveInputSchema = stockConfirmationSchema
  .extend({
    stage: stageSchema,
    expectedStage: stageSchema,
    note: allowBlank(noteSchema).describe(
      'A message for the customer on a forward move. Otherwise required and internal.',
    ),
    odometer: odometerSchema.optional().describe('On delivery. Defaults to odometerIn.'),
    nextService: nextServiceInputSchema.nullish().describe('On delivery. Null sets no reminder.'),
    shouldUseRemainingParts: z
      .boolean()
      .optional()
      .describe('On delivery: deducts the approved parts'),
    shouldReturnUsedParts: z
      .boolean()
      .optional()
      .describe('On cancellation: restocks the used parts'),
  })
  .meta({ id: 'StageMoveInput' });
export type StageMoveInput = z.output<typeof stageMoveInputSchema>;
