import { z } from 'zod';
import { idSchema } from '../../common/schemas.js';
import { customerSchema } from '../../customers/customers.schemas.js';

export const customerMergeInputSchema = z.object({
  duplicateCustomerId: idSchema.describe('The customer that the merge deletes'),
});
export type CustomerMergeInput = z.output<typeof customerMergeInputSchema>;

export const vehicleMergeInputSchema = z.object({
  duplicateVehicleId: idSchema.describe('The vehicle of the same customer that the merge deletes'),
});
export type VehicleMergeInput = z.output<typeof vehicleMergeInputSchema>;

const mergeSourceSchema = customerSchema
  .pick({ id: true, name: true, phone: true })
  .extend({ vehicleCount: z.number(), jobCount: z.number() })
  .meta({ id: 'MergeSource' });
export type MergeSource = z.output<typeof mergeSourceSchema>;

export const mergePreviewSchema = z
  .object({
    customer: mergeSourceSchema,
    duplicate: mergeSourceSchema,
    result: customerSchema.pick({
      phone: true,
      alternatePhone: true,
      isSmsRefused: true,
      isTaxExempt: true,
    }),
    mergedPlates: z.array(z.string()).describe('The vehicles that both customers have'),
    accessGrant: z
      .object({
        accountName: z.string(),
        isPhoneConfirmed: z.boolean(),
        source: mergeSourceSchema,
      })
      .nullable()
      .describe('The account of one customer, which gains the records of the other, `source`'),
    revokedPhone: z.string().nullable().describe('The number whose tracking links stop working'),
    hasDifferentAccounts: z.boolean().describe('True prevents the merge'),
  })
  .meta({ id: 'MergePreview' });
export type MergePreview = z.output<typeof mergePreviewSchema>;
