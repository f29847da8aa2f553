import { z } from 'zod';
import { mediaSchema } from '../../common/media/media.schemas.js';
import { allowBlank, idSchema, instantSchema, nameSchema } from '../../common/schemas.js';

export const jobPhotoUpdateSchema = z
  .object({
    caption: allowBlank(nameSchema),
    isShared: z.boolean().optional().describe('Whether the customer sees it; initially false'),
    inspectionItemName: nameSchema
      .optional()
      .describe(
        'The customer then sees the photo exactly when they see that item, whatever isShared is',
      ),
  })
  .meta({ id: 'JobPhotoUpdate' });
export type JobPhotoUpdate = z.output<typeof jobPhotoUpdateSchema>;

export const jobPhotoInputSchema = jobPhotoUpdateSchema
  .extend({
    mediaId: idSchema.describe('Media that the caller uploaded'),
    isExistingDamage: z.boolean().optional().describe("Adds the photo to the job's check-in"),
  })
  .meta({ id: 'JobPhotoInput' });
export type JobPhotoInput = z.output<typeof jobPhotoInputSchema>;

export const jobPhotoSchema = z
  .object({
    id: idSchema,
    media: mediaSchema,
    caption: z.string().nullable(),
    isShared: z.boolean(),
    inspectionItemName: z.string().nullable(),
    createdAt: instantSchema,
  })
  .meta({ id: 'JobPhoto' });
export type JobPhoto = z.output<typeof jobPhotoSchema>;
