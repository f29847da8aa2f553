import { z } from 'zod';
import {
  allowBlank,
  createTextSchema,
  idSchema,
  instantSchema,
  noteSchema,
} from '../../common/schemas.js';

export const SIGNATURE_SIZE = { width: 1000, height: 600 };

const fuelLevelSchema = z
  .enum(['empty', 'quarter', 'half', 'three_quarters', 'full'])
  .meta({ id: 'FuelLevel' });

const conditionSchema = z.object({
  fuelLevel: fuelLevelSchema.nullable(),
  damageNote: z.string().nullable(),
  photoIds: z
    .array(idSchema)
    .max(100)
    .describe('The job photos with isExistingDamage, oldest first'),
});
export type VehicleCondition = z.output<typeof conditionSchema>;

export const checkInUpdateSchema = z
  .object({
    fuelLevel: fuelLevelSchema.nullish(),
    keyTag: allowBlank(createTextSchema(40)),
    damageNote: allowBlank(noteSchema),
    comebackOfJobId: idSchema.nullish().describe('An earlier, delivered job of the same vehicle'),
  })
  .meta({ id: 'CheckInUpdate' });
export type CheckInUpdate = z.output<typeof checkInUpdateSchema>;

export const signatureInputSchema = conditionSchema
  .extend({
    damageNote: noteSchema.nullable(),
    path: z
      .string()
      .max(100_000)
      .regex(
        /^(M\d{1,3} \d{1,3}(L\d{1,3} \d{1,3}){2,}Z)+$/,
        'Expected closed polygons, such as M0 0L9 0L9 9Z',
      )
      .describe(
        `A filled SVG path in a ${SIGNATURE_SIZE.width} x ${SIGNATURE_SIZE.height} view box`,
      ),
  })
  .meta({
    id: 'SignatureInput',
    description: 'The outline, and the condition that the signer saw',
  });
export type SignatureInput = z.output<typeof signatureInputSchema>;

const signatureSchema = conditionSchema
  .extend({ path: z.string(), signedAt: instantSchema })
  .meta({ id: 'Signature' });
export type Signature = z.output<typeof signatureSchema>;

export const checkInSchema = conditionSchema
  .extend({
    keyTag: z.string().nullable(),
    signature: signatureSchema.nullable(),
    hasUnsignedChanges: z.boolean().describe('The condition differs from that in signature'),
    comebackOf: z.object({ id: idSchema, number: z.string() }).nullable(),
  })
  .meta({ id: 'CheckIn' });
export type CheckIn = z.output<typeof checkInSchema>;
