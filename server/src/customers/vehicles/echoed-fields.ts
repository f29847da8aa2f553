import { vehicleSchema } from './vehicles.schemas.js';

/** App 1.0.0 sends the whole vehicle back with each edit. */
export const ECHOED_VEHICLE_FIELDS = Object.keys(vehicleSchema.shape);
