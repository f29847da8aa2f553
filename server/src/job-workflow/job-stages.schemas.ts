import { z } from 'zod';
import { allowBlank, noteSchema } from '../common/schemas.js';
import { stageSchema } from '../jobs/jobs.schemas.js';

export const stageMoveInputSchema = z
  .object({
    stage: stageSchema,
    expectedStage: stageSchema,
    note: allowBlank(noteSchema).describe(
      'A message for the customer on a forward move. Otherwise required and internal.',
    ),
  })
  .meta({ id: 'StageMoveInput' });
export type StageMoveInput = z.output<typeof stageMoveInputSchema>;
