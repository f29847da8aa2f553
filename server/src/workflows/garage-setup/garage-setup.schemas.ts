import { z } from 'zod';
import { serviceInputSchema } from '../../catalog/services/services.schemas.js';
import { garageFieldsSchema } from '../../garages/garages.schemas.js';
import { locationInputSchema } from '../../garages/locations/locations.schemas.js';

export const garageInputSchema = garageFieldsSchema
  .extend({
    location: locationInputSchema,
    services: z.array(serviceInputSchema).max(50).optional(),
  })
  .meta({ id: 'GarageInput' });
export type GarageInput = z.output<typeof garageInputSchema>;
