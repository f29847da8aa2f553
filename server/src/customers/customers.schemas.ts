import { z } from 'zod';
import { createPageQuerySchema, DEFAULT_PAGE_SIZE } from '../common/pagination.js';
import {
  allowBlank,
  emailSchema,
  idSchema,
  nameSchema,
  noteSchema,
  phoneInputSchema,
} from '../common/schemas.js';
import { searchWordsSchema, transliterationSchema } from '../common/search-text.js';
import { unreachableReasonSchema } from '../notifications/notifications.schemas.js';
import { paymentTermsDaysSchema, taxIdSchema } from '../pricing/pricing-settings.schemas.js';
import { dueServiceSchema } from './reminders/reminders.schemas.js';
import { vehicleInputSchema, vehicleSchema } from './vehicles/vehicles.schemas.js';

export const customerInputSchema = z
  .object({
    name: nameSchema,
    phone: allowBlank(phoneInputSchema),
    alternatePhone: allowBlank(phoneInputSchema).describe('Links no account and receives no SMS'),
    email: allowBlank(emailSchema),
    address: allowBlank(nameSchema),
    note: allowBlank(noteSchema).describe('Visible only to staff'),
    isSmsRefused: z.boolean().optional(),
    isTaxExempt: z.boolean().optional(),
    taxId: allowBlank(taxIdSchema),
    paymentTermsDays: paymentTermsDaysSchema.nullable().optional(),
  })
  .meta({ id: 'CustomerInput' });
export type CustomerInput = z.output<typeof customerInputSchema>;

export const customerUpdateSchema = customerInputSchema.partial().meta({ id: 'CustomerUpdate' });
export type CustomerUpdate = z.output<typeof customerUpdateSchema>;

/** The customer and vehicle of a new job or booking: existing ones, or new ones to create. */
export const vehicleSelectionSchema = z.object({
  locationId: idSchema,
  customerId: idSchema.optional(),
  newCustomer: customerInputSchema.optional().describe('Created when customerId is absent'),
  vehicleId: idSchema.optional(),
  newVehicle: vehicleInputSchema
    .omit({ odometer: true })
    .optional()
    .describe('Created when vehicleId is absent'),
});
export type VehicleSelection = z.output<typeof vehicleSelectionSchema>;

export const customerQuerySchema = createPageQuerySchema(
  z.object({ searchText: noteSchema, id: idSchema }),
).extend({
  search: searchWordsSchema.describe('Parts of a name, phone number, plate or VIN, in any order'),
  isArchived: z
    .stringbool()
    .optional()
    .describe('When absent, only a search includes archived customers'),
  isServiceDue: z
    .stringbool()
    .optional()
    .describe('true keeps the customers with a due next-service reminder'),
});
export type CustomerQuery = z.output<typeof customerQuerySchema>;

const customerFieldsSchema = z.object({
  id: idSchema,
  garageId: idSchema,
  name: z.string(),
  phone: z.string().nullable(),
  alternatePhone: z.string().nullable(),
  email: z.string().nullable(),
  address: z.string().nullable(),
  note: z.string().nullable(),
  isArchived: z.boolean(),
  isSmsRefused: z.boolean(),
  isTaxExempt: z.boolean(),
  taxId: z.string().nullable(),
  paymentTermsDays: z.number().nullable().describe("Null applies the garage's terms"),
  isPhoneUnconfirmed: z.boolean(),
  linkedUserId: idSchema.nullable(),
});
export type CustomerFields = z.output<typeof customerFieldsSchema>;

const activeVehicleCountSchema = z.number().describe('Excludes archived vehicles');

export const customerSummarySchema = customerFieldsSchema
  .extend({
    transliteratedName: transliterationSchema,
    plates: z.array(z.string()).describe(`The first ${DEFAULT_PAGE_SIZE}`),
    vins: z.array(z.string()).describe(`The first ${DEFAULT_PAGE_SIZE}, by plate`),
    activeVehicleCount: activeVehicleCountSchema,
    dueServices: z
      .array(dueServiceSchema)
      .describe(`The ${DEFAULT_PAGE_SIZE} earliest, earliest first`),
  })
  .meta({ id: 'CustomerSummary' });
export type CustomerSummary = z.output<typeof customerSummarySchema>;

export const customerSchema = customerFieldsSchema
  .extend({
    unreachableReason: unreachableReasonSchema,
    vehicles: z.array(vehicleSchema).describe('The first page of /customers/{id}/vehicles'),
    vehicleCount: z.number(),
    activeVehicleCount: activeVehicleCountSchema,
  })
  .meta({ id: 'Customer' });
export type Customer = z.output<typeof customerSchema>;
