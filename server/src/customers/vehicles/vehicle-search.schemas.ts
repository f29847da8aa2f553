import { z } from 'zod';
import { createPageQuerySchema } from '../../common/pagination.js';
import { createTextSchema, idSchema } from '../../common/schemas.js';
import { MAX_SEARCH_TEXT_LENGTH, searchSchema } from '../../common/search-text.js';
import { vehicleSummarySchema } from './vehicles.schemas.js';

export const vehicleSearchSchema = createPageQuerySchema(
  z.object({ searchText: createTextSchema(MAX_SEARCH_TEXT_LENGTH), id: idSchema }),
).extend({ search: searchSchema.describe('Part of a plate') });
export type VehicleSearch = z.output<typeof vehicleSearchSchema>;

export const vehicleMatchSchema = z
  .object({
    id: idSchema,
    vehicle: vehicleSummarySchema,
    customerId: idSchema,
    customerName: z.string(),
  })
  .meta({ id: 'VehicleMatch' });
export type VehicleMatch = z.output<typeof vehicleMatchSchema>;
