import { z } from 'zod';
import { idSchema } from '../../common/schemas.js';
import { customerInputSchema } from '../../customers/customers.schemas.js';

export const vehicleTransferInputSchema = z
  .object({
    newCustomerId: idSchema.optional().describe('The buyer'),
    newCustomer: customerInputSchema.optional().describe('Created when newCustomerId is absent'),
  })
  .meta({ id: 'VehicleTransferInput' });
export type VehicleTransferInput = z.output<typeof vehicleTransferInputSchema>;
