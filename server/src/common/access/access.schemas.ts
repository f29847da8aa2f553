import { z } from 'zod';
import { idSchema } from '../schemas.js';
import { STAFF_ROLES } from './session.js';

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
