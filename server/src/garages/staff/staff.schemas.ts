import { z } from 'zod';
import { staffMemberSchema } from '../../common/access/access.schemas.js';
import { STAFF_ROLES } from '../../common/access/session.js';
import { idSchema } from '../../common/schemas.js';

export const staffListItemSchema = staffMemberSchema
  .extend({ email: z.string().optional().describe('Sent to admins only') })
  .meta({ id: 'StaffListItem' });
export type StaffListItem = z.output<typeof staffListItemSchema>;

export const staffAccessSchema = z.object({
  role: z.enum(STAFF_ROLES),
  locationIds: z.array(idSchema).describe('Unused for an admin, who has every location'),
});
export type StaffAccess = z.output<typeof staffAccessSchema>;

export const staffUpdateSchema = staffAccessSchema.partial().meta({ id: 'StaffUpdate' });
export type StaffUpdate = z.output<typeof staffUpdateSchema>;
