import { z } from 'zod';
import { createTextSchema, emailSchema, idSchema, instantSchema } from '../../common/schemas.js';
import { staffAccessSchema } from '../staff/staff.schemas.js';

export const staffInviteInputSchema = staffAccessSchema
  .extend({ email: emailSchema, locationIds: staffAccessSchema.shape.locationIds.default([]) })
  .meta({ id: 'StaffInviteInput' });
export type StaffInviteInput = z.output<typeof staffInviteInputSchema>;

export const staffInviteSchema = staffAccessSchema
  .extend({
    id: idSchema,
    email: z.string(),
    expiresAt: instantSchema,
    sendStatus: z.enum(['pending', 'sent', 'failed']).describe('The status of the latest email'),
  })
  .meta({ id: 'StaffInvite' });
export type StaffInvite = z.output<typeof staffInviteSchema>;

export const inviteCodeInputSchema = z
  .object({ code: createTextSchema(40).min(1).describe('Case, spaces and dashes are ignored') })
  .meta({ id: 'InviteCodeInput' });
export type InviteCodeInput = z.output<typeof inviteCodeInputSchema>;
