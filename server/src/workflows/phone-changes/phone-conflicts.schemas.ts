import { z } from 'zod';
import { createPageQuerySchema } from '../../common/pagination.js';
import { idSchema } from '../../common/schemas.js';

export const phoneConflictQuerySchema = createPageQuerySchema(idSchema).extend({
  customerId: idSchema.optional().describe('Matches either customer of a conflict'),
});
export type PhoneConflictQuery = z.output<typeof phoneConflictQuerySchema>;

export const phoneConflictSchema = z
  .object({
    phone: z.string(),
    customerId: idSchema.describe('The customer whose account has confirmed phone'),
    customerName: z.string(),
    otherCustomerId: idSchema.describe('The customer that already had phone'),
    otherCustomerName: z.string(),
    hasDifferentAccounts: z.boolean().describe('True prevents a merge'),
  })
  .meta({ id: 'PhoneConflict' });
export type PhoneConflict = z.output<typeof phoneConflictSchema>;
