import { z } from 'zod';
import { staffMemberSchema } from '../../common/access/access.schemas.js';
import { idSchema, instantSchema, nameSchema, phoneInputSchema } from '../../common/schemas.js';

export const userSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    email: z.string(),
    phone: z.string(),
    isPhoneConfirmed: z.boolean(),
    role: z.enum(['owner', 'garage']),
    smsOptIn: z.boolean(),
    isSmsBlocked: z.boolean().describe('Whether the confirmed phone replied STOP'),
    createdAt: instantSchema,
    staff: staffMemberSchema.nullable(),
  })
  .meta({ id: 'User' });
export type User = z.output<typeof userSchema>;

export const profileUpdateSchema = z
  .object({ name: nameSchema, phone: phoneInputSchema, smsOptIn: z.boolean() })
  .partial()
  .meta({ id: 'ProfileUpdate' });
export type ProfileUpdate = z.output<typeof profileUpdateSchema>;
