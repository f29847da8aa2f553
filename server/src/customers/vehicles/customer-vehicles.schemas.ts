import { z } from 'zod';
import { createPageQuerySchema } from '../../common/pagination.js';
import { allowBlank, idSchema, noteSchema } from '../../common/schemas.js';
import { searchWordsSchema } from '../../common/search-text.js';
import { vehicleInputSchema, vehicleUpdateSchema } from './vehicles.schemas.js';

const STAFF_FIELDS = { note: allowBlank(noteSchema).describe('Visible only to staff') };

export const customerVehicleQuerySchema = createPageQuerySchema(
  z.object({ isArchived: z.boolean(), plate: noteSchema, id: idSchema }),
).extend({
  search: searchWordsSchema.describe('Parts of a plate, VIN, make or model, in any order'),
  isArchived: z.stringbool().optional(),
  vehicleId: idSchema.optional(),
});
export type CustomerVehicleQuery = z.output<typeof customerVehicleQuerySchema>;

export const customerVehicleInputSchema = vehicleInputSchema
  .extend(STAFF_FIELDS)
  .meta({ id: 'CustomerVehicleInput' });
export type CustomerVehicleInput = z.output<typeof customerVehicleInputSchema>;

export const customerVehicleUpdateSchema = vehicleUpdateSchema
  .extend(STAFF_FIELDS)
  .meta({ id: 'CustomerVehicleUpdate' });
export type CustomerVehicleUpdate = z.output<typeof customerVehicleUpdateSchema>;
