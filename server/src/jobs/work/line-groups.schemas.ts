import { z } from 'zod';
import { idSchema, instantSchema, nameSchema } from '../../common/schemas.js';
import { responseChannelSchema } from '../estimates/estimates.schemas.js';
import { lineStatusSchema } from './line-items.schemas.js';

export const lineGroupInputSchema = z
  .object({
    title: nameSchema,
    isOptional: z.boolean().optional().describe('The customer may approve an estimate without it'),
  })
  .meta({ id: 'LineGroupInput' });
export type LineGroupInput = z.output<typeof lineGroupInputSchema>;

export const lineGroupUpdateSchema = lineGroupInputSchema
  .extend({
    mechanicId: idSchema.nullable().describe("Null leaves the work to the job's mechanic"),
  })
  .partial()
  .meta({ id: 'LineGroupUpdate' });
export type LineGroupUpdate = z.output<typeof lineGroupUpdateSchema>;

export const lineGroupSchema = z
  .object({
    id: idSchema,
    title: z.string(),
    isOptional: z.boolean(),
    mechanicId: idSchema.nullable(),
    mechanicName: z.string().nullable(),
    status: lineStatusSchema.describe('The first of draft, sent, approved, declined that it has'),
    subtotal: z.number().describe('Without declined lines, unless the whole group is declined'),
    approval: z
      .object({ at: instantSchema, channel: responseChannelSchema })
      .nullable()
      .describe("The newest approval of the group's work"),
  })
  .meta({ id: 'LineGroup' });
export type LineGroup = z.output<typeof lineGroupSchema>;

export const unapprovedWorkSchema = z
  .object({
    id: idSchema.describe("A group's ID, or the ID of an increased line without a group"),
    title: z.string(),
    status: lineStatusSchema.describe('draft or sent'),
    isIncrease: z.boolean().describe('It adds to work that is approved'),
    additionalSubtotal: z.number(),
  })
  .meta({ id: 'UnapprovedWork' });
export type UnapprovedWork = z.output<typeof unapprovedWorkSchema>;
