import { z } from 'zod';
import { idSchema, instantSchema, noteSchema } from '../../common/schemas.js';
import { stageSchema } from '../../jobs/jobs.schemas.js';
import { deliverySchema } from '../../notifications/notifications.schemas.js';

const stageEventSchema = z
  .object({
    id: idSchema,
    stage: stageSchema,
    at: instantSchema,
    byUserId: idSchema.nullable(),
    byName: z.string(),
    note: z.string().nullable(),
    isNoteInternal: z.boolean(),
  })
  .meta({ id: 'StageEvent' });

export const jobNoteInputSchema = z.object({ text: noteSchema });
export type JobNoteInput = z.output<typeof jobNoteInputSchema>;

export const jobNoteSchema = z
  .object({ id: idSchema, text: z.string(), byName: z.string(), at: instantSchema })
  .meta({ id: 'JobNote' });
export type JobNote = z.output<typeof jobNoteSchema>;

export const jobActivitySchema = z
  .object({
    stageEvents: z.array(stageEventSchema),
    notes: z.array(jobNoteSchema),
    deliveries: z.array(deliverySchema),
  })
  .meta({ id: 'JobActivity' });
export type JobActivity = z.output<typeof jobActivitySchema>;
