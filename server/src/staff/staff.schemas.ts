import { z } from 'zod';
import { STAFF_ROLES } from '../common/access/session.js';
import { idSchema } from '../common/schemas.js';

export const staffMemberSchema = z
  .object({
    id: idSchema,
    userId: idSchema,
    garageId: idSchema,
    name: z.string(),
    role: z.enum(STAFF_ROLES),
    locationIds: z.array(idSchema),
  })
  .meta({ id: 'StaffMember' });
