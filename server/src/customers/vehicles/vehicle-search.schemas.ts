import { z } from 'zod';
import { createPageQuerySchema } from '../../common/pagination.js';
import { createTextSchema, idSchema } from '../../common/schemas.js';
import { MAX_SEARCH_TEXT_LENGTH, searchWordsSchema } from '../../common/search-text.js';
import { vehicleInputSchema, vehicleSummarySchema } from './vehicles.schemas.js';

export const vehicleSearchSchema = createPageQuerySchema(
  z.object({ searchText: createTextSchema(MAX_SEARCH_TEXT_LENGTH), id: idSchema }),
).extend({
  search: searchWordsSchema.describe('Part of a plate or VIN'),
  plate: vehicleInputSchema.shape.plate
    .optional()
    .describe('A whole plate, compared by letters and digits'),
});
export type VehicleSearch = z.output<typeof vehicleSearchSchema>;

export const vehicleMatchSchema = z
  .object({
    id: idSchema,
    vehicle: vehicleSummarySchema,
    customerId: idSchema,
    customerName: z.string(),
    isArchived: z.boolean().describe('The vehicle or its customer is archived'),
  })
  .meta({ id: 'VehicleMatch' });
export type VehicleMatch = z.output<typeof vehicleMatchSchema>;

export const vehicleModelSchema = z
  .object({ make: z.string(), model: z.string() })
  .meta({ id: 'VehicleModel' });
export type VehicleModel = z.output<typeof vehicleModelSchema>;
