import type { z } from 'zod';
import { allowBlank, noteSchema } from '../../common/schemas.js';
import { vehicleInputSchema, vehicleUpdateSchema } from './vehicles.schemas.js';

const STAFF_FIELDS = { note: allowBlank(noteSchema).describe('Visible only to staff') };

export const customerVehicleInputSchema = vehicleInputSchema
  .extend(STAFF_FIELDS)
  .meta({ id: 'CustomerVehicleInput' });
export type CustomerVehicleInput = z.output<typeof customerVehicleInputSchema>;

export const customerVehicleUpdateSchema = vehicleUpdateSchema
  .extend(STAFF_FIELDS)
  .meta({ id: 'CustomerVehicleUpdate' });
export type CustomerVehicleUpdate = z.output<typeof customerVehicleUpdateSchema>;
