import { z } from 'zod';
import {
  allowBlank,
  emailSchema,
  idSchema,
  nameSchema,
  phoneInputSchema,
} from '../../../common/schemas.js';

export const supplierInputSchema = z
  .object({ name: nameSchema, phone: allowBlank(phoneInputSchema), email: allowBlank(emailSchema) })
  .meta({ id: 'SupplierInput' });
export type SupplierInput = z.output<typeof supplierInputSchema>;

export const supplierUpdateSchema = supplierInputSchema
  .extend({ isArchived: z.boolean().describe('An archived supplier keeps its orders') })
  .partial()
  .meta({ id: 'SupplierUpdate' });
export type SupplierUpdate = z.output<typeof supplierUpdateSchema>;

export const supplierSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    phone: z.string().nullable(),
    email: z.string().nullable(),
  })
  .meta({ id: 'Supplier' });
export type Supplier = z.output<typeof supplierSchema>;
