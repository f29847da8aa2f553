import { z } from 'zod';
import { calendarDateSchema } from '../../common/calendar.js';
import { createPageQuerySchema } from '../../common/pagination.js';
import { allowBlank, createTextSchema, idSchema, noteSchema } from '../../common/schemas.js';
import {
  type OdometerUnit,
  odometerSchema,
  odometerUnitSchema,
} from '../../customers/vehicles/vehicles.schemas.js';
import { priceSchema } from '../../pricing/pricing.schemas.js';

export const importedServiceQuerySchema = createPageQuerySchema(
  z.object({ date: calendarDateSchema, id: idSchema }),
).extend({
  search: createTextSchema(200).optional().describe('Words of description or documentNumber'),
});
export type ImportedServiceQuery = z.output<typeof importedServiceQuerySchema>;

export const importedServiceSchema = z
  .object({
    id: idSchema,
    date: z.string(),
    odometer: z.number().nullable(),
    odometerUnit: odometerUnitSchema,
    description: z.string(),
    total: z.number().nullable(),
    currency: z.string(),
    documentNumber: z.string().nullable().describe("The previous system's job or invoice number"),
    nextDueDate: z.string().nullable(),
  })
  .meta({ id: 'ImportedService' });
export type ImportedService = z.output<typeof importedServiceSchema>;

export const importedServiceUpdateSchema = z
  .object({
    date: calendarDateSchema.describe('Today or earlier'),
    description: noteSchema.min(1),
    odometer: odometerSchema.nullable().describe("In the entry's odometerUnit"),
    total: priceSchema.nullable(),
    documentNumber: allowBlank(createTextSchema(200)),
    nextDueDate: calendarDateSchema.nullable(),
  })
  .partial()
  .meta({ id: 'ImportedServiceUpdate' });
export type ImportedServiceUpdate = z.output<typeof importedServiceUpdateSchema>;

export type NewImportedService = Partial<Omit<ImportedService, 'id' | 'currency'>> & {
  vehicleId: string;
};

/** A garage's vehicle row, which a row of the file can identify. */
export interface ImportTarget {
  id: string;
  plateKey: string;
  vin: string | null;
  odometerUnit: OdometerUnit;
  previousVehicleId: string | null;
}
