import { z } from 'zod';
import { idSchema, instantSchema } from '../common/schemas.js';
import { stageSchema } from '../jobs/jobs.schemas.js';
import { deliverySchema } from '../notifications/notifications.schemas.js';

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

export const jobActivitySchema = z
  .object({ stageEvents: z.array(stageEventSchema), deliveries: z.array(deliverySchema) })
  .meta({ id: 'JobActivity' });
export type JobActivity = z.output<typeof jobActivitySchema>;
